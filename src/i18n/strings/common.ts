import { defineStrings } from '../define-strings';

export const common = defineStrings({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    remove: 'Remove',
    rename: 'Rename',
    retry: 'Try again',
    save: 'Save',
    undo: 'Undo',
    unknownArtist: 'Unknown Artist',
    unknownAlbum: 'Unknown Album',
    variousArtists: 'Various Artists',
    songCount: { one: '%{count} song', other: '%{count} songs' },
    albumCount: { one: '%{count} album', other: '%{count} albums' },
    size: {
      kilobytes: '%{value}\u00a0KB',
      megabytes: '%{value}\u00a0MB',
      gigabytes: '%{value}\u00a0GB',
    },
    saveFailed: 'That change couldn’t be saved. Free up some space and try again.',
    settingsUnreadable:
      'Your settings couldn’t be read. They’ve been kept, and Clarino is using the defaults.',
  },
  fr: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    delete: 'Supprimer',
    done: 'Terminé',
    remove: 'Retirer',
    rename: 'Renommer',
    retry: 'Réessayer',
    save: 'Enregistrer',
    undo: 'Annuler',
    unknownArtist: 'Artiste inconnu',
    unknownAlbum: 'Album inconnu',
    variousArtists: 'Artistes divers',
    songCount: { one: '%{count} morceau', other: '%{count} morceaux' },
    albumCount: { one: '%{count} album', other: '%{count} albums' },
    size: {
      kilobytes: '%{value}\u00a0Ko',
      megabytes: '%{value}\u00a0Mo',
      gigabytes: '%{value}\u00a0Go',
    },
    saveFailed: 'Cette modification n’a pas pu être enregistrée. Libérez de l’espace et réessayez.',
    settingsUnreadable:
      'Vos réglages sont illisibles. Ils sont conservés, et Clarino utilise les réglages par défaut.',
  },
});
