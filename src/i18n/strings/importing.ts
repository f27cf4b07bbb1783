import { defineStrings } from '../define-strings';

export const importing = defineStrings({
  en: {
    import: 'Import',
    title: 'Import music',
    subtitle: 'Clarino makes its own copy. Your originals aren’t changed.',
    files: 'Choose files',
    filesDescription: 'One song or many',
    directory: 'Choose a folder',
    directoryDescription: 'With its subfolders and covers',
    preparing: 'Preparing the import…',
    progress: 'Imported %{processed} of %{total}',
    cancelling: 'Stopping the import…',
    added: { one: '%{count} song added', other: '%{count} songs added' },
    nothingAdded: 'No songs added',
    noFiles: 'There were no music files in your selection.',
    restored: {
      one: 'That includes %{count} song you had removed.',
      other: 'That includes %{count} songs you had removed.',
    },
    skipped: { one: '%{count} file was skipped.', other: '%{count} files were skipped.' },
    moreFiles: 'and %{count} more',
    uninstallNotice: 'Keep your originals. Imported copies are deleted if you uninstall Clarino.',
    reasons: {
      notAudio: 'Not a music file',
      unsupportedFormat: 'Format can’t be played',
      alreadyPresent: 'Already in your library',
      copyFailed: 'Couldn’t be copied',
      tooDeep: 'Too many nested folders',
    },
    outcomes: {
      cancelled: { title: 'Import stopped', message: 'Import again to add the rest.' },
      insufficientSpace: {
        title: 'Not enough space',
        message: 'Free up at least %{count} MB, then import again.',
      },
      storageUnavailable: {
        title: 'Storage unavailable',
        message: 'Check Storage in Settings, then import again.',
      },
      failed: {
        title: 'Import didn’t finish',
        message: 'Your originals are untouched. Try importing again.',
      },
    },
  },
  fr: {
    import: 'Importer',
    title: 'Importer de la musique',
    subtitle: 'Clarino en fait une copie. Vos originaux ne sont pas modifiés.',
    files: 'Choisir des fichiers',
    filesDescription: 'Un ou plusieurs morceaux',
    directory: 'Choisir un dossier',
    directoryDescription: 'Avec ses sous-dossiers et pochettes',
    preparing: 'Préparation de l’import…',
    progress: 'Import : %{processed} sur %{total}',
    cancelling: 'Arrêt de l’import…',
    added: { one: '%{count} morceau ajouté', other: '%{count} morceaux ajoutés' },
    nothingAdded: 'Aucun morceau ajouté',
    noFiles: 'Votre sélection ne contenait aucun fichier audio.',
    restored: {
      one: 'Dont %{count} morceau que vous aviez retiré.',
      other: 'Dont %{count} morceaux que vous aviez retirés.',
    },
    skipped: { one: '%{count} fichier a été ignoré.', other: '%{count} fichiers ont été ignorés.' },
    moreFiles: 'et %{count} de plus',
    uninstallNotice:
      'Gardez vos originaux. Les copies importées sont supprimées si vous désinstallez Clarino.',
    reasons: {
      notAudio: 'Pas un fichier audio',
      unsupportedFormat: 'Format non pris en charge',
      alreadyPresent: 'Déjà dans la bibliothèque',
      copyFailed: 'Copie impossible',
      tooDeep: 'Trop de dossiers imbriqués',
    },
    outcomes: {
      cancelled: { title: 'Import arrêté', message: 'Relancez l’import pour ajouter le reste.' },
      insufficientSpace: {
        title: 'Espace insuffisant',
        message: 'Libérez au moins %{count} Mo, puis relancez l’import.',
      },
      storageUnavailable: {
        title: 'Stockage indisponible',
        message: 'Vérifiez le stockage dans les Réglages, puis relancez l’import.',
      },
      failed: {
        title: 'L’import n’a pas abouti',
        message: 'Vos originaux sont intacts. Relancez l’import.',
      },
    },
  },
});
