import { defineStrings } from '../define-strings';

export const ui = defineStrings({
  en: {
    clearSearch: 'Clear search',
    currentSong: 'Current song',
    dismissSheet: 'Dismiss',
    linkFailed: 'Couldn’t open %{url}',
    loading: 'Loading',
    moreActions: 'More actions',
    moveDown: 'Move down',
    moveUp: 'Move up',
    nameRequired: 'Enter a name.',
    percent: '%{count}%',
    discardName: {
      title: 'Discard this name?',
      message: '“%{name}” hasn’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    loadFailed: {
      title: 'This didn’t load',
      message: 'Your library couldn’t be read just now. Your music is safe.',
    },
    crash: {
      title: 'This screen stopped working',
      message: 'Your library is safe, and any music keeps playing.',
    },
    databaseUnreadable: {
      title: 'Your library can’t be opened',
      message:
        'Your music files and playlists haven’t been changed. Free up some space or restart your phone, then try again.',
    },
    databaseTooNew: {
      title: 'Update Clarino',
      message:
        'Your library was saved by a newer version of Clarino. It hasn’t been changed, and it will open once you update the app.',
    },
  },
  fr: {
    clearSearch: 'Effacer la recherche',
    currentSong: 'Morceau en cours',
    dismissSheet: 'Fermer le panneau',
    linkFailed: 'Impossible d’ouvrir %{url}',
    loading: 'Chargement',
    moreActions: 'Plus d’actions',
    moveDown: 'Descendre',
    moveUp: 'Monter',
    nameRequired: 'Saisissez un nom.',
    percent: '%{count} %',
    discardName: {
      title: 'Abandonner ce nom ?',
      message: '« %{name} » n’a pas été enregistré.',
      confirm: 'Abandonner',
      cancel: 'Continuer la saisie',
    },
    loadFailed: {
      title: 'Chargement impossible',
      message: 'Votre bibliothèque n’a pas pu être lue. Votre musique est intacte.',
    },
    crash: {
      title: 'Cet écran ne répond plus',
      message: 'Votre bibliothèque est intacte, et la lecture en cours continue.',
    },
    databaseUnreadable: {
      title: 'Votre bibliothèque ne s’ouvre pas',
      message:
        'Vos fichiers et vos playlists n’ont pas été modifiés. Libérez de l’espace ou redémarrez votre téléphone, puis réessayez.',
    },
    databaseTooNew: {
      title: 'Mettez Clarino à jour',
      message:
        'Votre bibliothèque a été enregistrée par une version plus récente de Clarino. Elle est intacte et s’ouvrira après la mise à jour.',
    },
  },
});
