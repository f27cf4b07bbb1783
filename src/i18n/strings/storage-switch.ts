import { defineStrings } from '../define-strings';

export const storageSwitch = defineStrings({
  en: {
    review: {
      title: {
        local: 'Copy your music to this device?',
        cloud: 'Copy your music to the cloud drive?',
      },
      message:
        'Playlists, favorites and play counts are kept. Nothing is deleted unless you ask afterwards.',
      toCopy: 'To copy',
      toDownload: 'To download first',
      unavailableTitle: 'Switch to this device?',
      unavailable:
        'The cloud drive isn’t available, so its songs can’t be copied now. They come back when it does.',
      confirm: 'Copy and switch',
      copy: 'Copy',
      skip: 'Switch without copying',
    },
    estimating: 'Counting your songs…',
    cancelling: 'Stopping…',
    switched: {
      local: 'New music now stays on this device.',
      cloud: 'New music now goes to the cloud drive.',
    },
    nothingToMove: 'All your music is already here.',
    listFailed: 'Your music couldn’t be listed. Try again in a moment.',
    preparing: 'Getting ready…',
    progress: {
      copying: 'Copied %{completed} of %{total}',
      uploading: 'Uploaded %{completed} of %{total}',
      deleting: 'Deleted %{completed} of %{total}',
    },
    copying: {
      title: { local: 'Copying to this device', cloud: 'Copying to the cloud drive' },
      message:
        'Each copy is checked against its original. You can keep listening, and if Clarino closes, it carries on next time.',
    },
    uploading: {
      title: 'Waiting for the upload',
      message: 'The originals stay on this device until every copy has reached the cloud.',
    },
    deleting: {
      title: 'Deleting the originals',
      message: 'An original is deleted only after its copy has been checked once more.',
    },
    stop: 'Stop',
    interrupted: {
      title: 'Paused',
      offline: 'Some songs need downloading first. Clarino carries on when you’re back online.',
      driveUnavailable:
        'The cloud drive isn’t available. Nothing is lost, and Clarino carries on when it’s back.',
      insufficientSpace: 'This device needs %{size} more space. Free some up, then try again.',
      failed: 'Something went wrong, but nothing is lost. Try again.',
    },
    copied: {
      title: { one: '%{count} song copied', other: '%{count} songs copied' },
      noneTitle: 'No songs copied',
      message: {
        local: 'Every copy is checked. The originals (%{size}) are still in the cloud drive.',
        cloud: 'Every copy is checked. The originals (%{size}) are still on this device.',
      },
      keep: 'Keep both',
      delete: 'Delete originals…',
    },
    confirmDeletion: {
      title: { one: 'Delete %{count} original?', other: 'Delete %{count} originals?' },
      local:
        'They’ll be deleted from your cloud drive, and disappear from all your other devices. The copies on this device stay. This can’t be undone.',
      systemDrive:
        'They’ll be deleted from this device once their copies have uploaded. The copies in your cloud drive stay. This can’t be undone.',
      chosenDirectory:
        'The copies in your synced folder stay. Clarino can’t tell whether your sync app has uploaded them, so check there first. This can’t be undone.',
      confirm: 'Delete originals',
    },
    deleted: {
      title: { one: '%{count} original deleted', other: '%{count} originals deleted' },
      noneTitle: 'No originals deleted',
      message: 'Your playlists, favorites and play counts are just as you left them.',
    },
    skipped: {
      one: '%{count} song stays where it was, and in your library',
      other: '%{count} songs stay where they were, and in your library',
    },
    reasons: {
      nameTaken: 'A different file has this name',
      downloadFailed: 'Couldn’t be downloaded',
      copyFailed: 'Couldn’t be copied',
      copyMissing: 'Has no copy',
      deleteFailed: 'Couldn’t be checked or deleted',
    },
  },
  fr: {
    review: {
      title: {
        local: 'Copier votre musique sur cet appareil\u00a0?',
        cloud: 'Copier votre musique dans le cloud\u00a0?',
      },
      message:
        'Playlists, favoris et écoutes sont conservés. Rien n’est supprimé sans votre accord.',
      toCopy: 'À copier',
      toDownload: 'À télécharger d’abord',
      unavailableTitle: 'Passer sur cet appareil\u00a0?',
      unavailable:
        'Le cloud est indisponible\u00a0: ses morceaux ne peuvent pas être copiés. Ils reviendront avec lui.',
      confirm: 'Copier et changer',
      copy: 'Copier',
      skip: 'Changer sans copier',
    },
    estimating: 'Décompte des morceaux…',
    cancelling: 'Arrêt…',
    switched: {
      local: 'Vos prochains imports resteront sur cet appareil.',
      cloud: 'Vos prochains imports iront dans le cloud.',
    },
    nothingToMove: 'Toute votre musique est déjà ici.',
    listFailed: 'Impossible de lister votre musique. Réessayez dans un instant.',
    preparing: 'Préparation…',
    progress: {
      copying: 'Copiés\u00a0: %{completed} sur %{total}',
      uploading: 'Envoyés\u00a0: %{completed} sur %{total}',
      deleting: 'Supprimés\u00a0: %{completed} sur %{total}',
    },
    copying: {
      title: { local: 'Copie sur cet appareil', cloud: 'Copie dans le cloud' },
      message:
        'Chaque copie est comparée à son original. Vous pouvez continuer d’écouter, et si Clarino se ferme, la copie reprendra.',
    },
    uploading: {
      title: 'En attente de l’envoi',
      message: 'Les originaux restent ici tant que toutes les copies ne sont pas dans le cloud.',
    },
    deleting: {
      title: 'Suppression des originaux',
      message: 'Un original n’est supprimé qu’après une nouvelle vérification de sa copie.',
    },
    stop: 'Arrêter',
    interrupted: {
      title: 'En pause',
      offline: 'Il reste des morceaux à télécharger. Clarino reprendra au retour du réseau.',
      driveUnavailable:
        'Le cloud est indisponible. Rien n’est perdu, et Clarino reprendra à son retour.',
      insufficientSpace: 'Il manque %{size} sur cet appareil. Libérez de l’espace et réessayez.',
      failed: 'Un problème est survenu, mais rien n’est perdu. Réessayez.',
    },
    copied: {
      title: { one: '%{count} morceau copié', other: '%{count} morceaux copiés' },
      noneTitle: 'Aucun morceau copié',
      message: {
        local: 'Chaque copie est vérifiée. Les originaux (%{size}) sont toujours dans le cloud.',
        cloud: 'Chaque copie est vérifiée. Les originaux (%{size}) sont toujours sur cet appareil.',
      },
      keep: 'Tout garder',
      delete: 'Supprimer les originaux…',
    },
    confirmDeletion: {
      title: {
        one: 'Supprimer %{count} original\u00a0?',
        other: 'Supprimer %{count} originaux\u00a0?',
      },
      local:
        'Ils seront supprimés de votre cloud et disparaîtront de tous vos autres appareils. Les copies sur cet appareil restent. Cette action est irréversible.',
      systemDrive:
        'Ils seront supprimés de cet appareil une fois leurs copies envoyées. Les copies dans votre cloud restent. Cette action est irréversible.',
      chosenDirectory:
        'Les copies de votre dossier synchronisé restent. Clarino ignore si votre app les a envoyées\u00a0: vérifiez-le d’abord. Cette action est irréversible.',
      confirm: 'Supprimer les originaux',
    },
    deleted: {
      title: { one: '%{count} original supprimé', other: '%{count} originaux supprimés' },
      noneTitle: 'Aucun original supprimé',
      message: 'Vos playlists, favoris et écoutes sont intacts.',
    },
    skipped: {
      one: '%{count} morceau reste à sa place, et dans la bibliothèque',
      other: '%{count} morceaux restent à leur place, et dans la bibliothèque',
    },
    reasons: {
      nameTaken: 'Un autre fichier porte ce nom',
      downloadFailed: 'Téléchargement impossible',
      copyFailed: 'Copie impossible',
      copyMissing: 'Aucune copie',
      deleteFailed: 'Vérification ou suppression impossible',
    },
  },
});
