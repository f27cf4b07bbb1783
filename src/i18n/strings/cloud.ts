import { defineStrings } from '../define-strings';

export const cloud = defineStrings({
  en: {
    card: {
      checking: 'Checking the cloud drive…',
      systemDrive: 'In iCloud Drive, on all your devices. Music files sync; playlists don’t.',
      notChosen:
        'Choose a folder that your own sync app keeps up to date. Music files sync; playlists don’t.',
      chosenDirectory:
        'In “%{name}”, which your sync app keeps up to date. Music files sync; playlists don’t.',
      revoked: 'Clarino can no longer open your synced folder. Tap to choose it again.',
    },
    problem: {
      signedOut: {
        title: 'Signed out of the cloud drive',
        message: 'Nothing was deleted. Sign in again in system settings, and your songs come back.',
      },
      revoked: {
        title: 'Can’t open your synced folder',
        message: 'Nothing was deleted. Choose the folder again, and your songs come back.',
      },
      unreadable: {
        title: 'The cloud drive isn’t responding',
        message: 'Nothing was deleted. Your songs come back as soon as it does.',
      },
      checkAgain: 'Check again',
    },
    banner: {
      switchPaused: 'Moving your music is paused.',
      switchCopied: 'Your music is copied. The originals are still there.',
      review: 'Review',
    },
    directory: {
      label: 'Synced folder',
      choose: 'Choose folder',
      description: 'Clarino plays the music where it is. Your sync app does the syncing.',
      failed: 'That folder couldn’t be opened. Choose another one.',
    },
    download: {
      action: 'Download',
      retry: 'Retry download',
      collection: { one: 'Download %{count} song', other: 'Download %{count} songs' },
      progress: 'Downloaded %{completed} of %{total}',
      percent: 'Downloading… %{percent}',
      completed: { one: '%{count} song downloaded', other: '%{count} songs downloaded' },
      failed: {
        one: '%{count} song couldn’t be downloaded.',
        other: '%{count} songs couldn’t be downloaded.',
      },
      offline: 'You’re offline. Go online to download.',
      insufficientSpace: 'Not enough space to download. Free up %{size} and try again.',
    },
    page: {
      location: 'Where your music lives',
      locationFooter: 'New imports go here. Songs in both places stay in your library.',
      usage: 'Your music',
      local: 'On this device',
      downloaded: 'In the cloud and on this device',
      cloudOnly: 'In the cloud only',
      downloadAll: 'Download everything',
      moveRemaining: {
        local: 'Move cloud songs to this device',
        cloud: 'Move this device’s songs to the cloud',
      },
    },
    switch: {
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
  },
  fr: {
    card: {
      checking: 'Vérification du cloud…',
      systemDrive:
        'Dans iCloud Drive, sur tous vos appareils. Les morceaux sont synchronisés, pas les playlists.',
      notChosen:
        'Choisissez un dossier tenu à jour par votre app de synchronisation. Les morceaux sont synchronisés, pas les playlists.',
      chosenDirectory:
        'Dans «\u00a0%{name}\u00a0», tenu à jour par votre app de synchronisation. Les morceaux sont synchronisés, pas les playlists.',
      revoked: 'Clarino n’a plus accès à votre dossier synchronisé. Touchez pour le rechoisir.',
    },
    problem: {
      signedOut: {
        title: 'Déconnecté du cloud',
        message:
          'Rien n’est supprimé. Reconnectez-vous dans les réglages du système pour retrouver vos morceaux.',
      },
      revoked: {
        title: 'Dossier synchronisé inaccessible',
        message:
          'Rien n’est supprimé. Choisissez à nouveau le dossier pour retrouver vos morceaux.',
      },
      unreadable: {
        title: 'Le cloud ne répond pas',
        message: 'Rien n’est supprimé. Vos morceaux reviendront avec lui.',
      },
      checkAgain: 'Vérifier à nouveau',
    },
    banner: {
      switchPaused: 'Le transfert est en pause.',
      switchCopied: 'Copie terminée. Les originaux sont toujours là.',
      review: 'Voir',
    },
    directory: {
      label: 'Dossier synchronisé',
      choose: 'Choisir le dossier',
      description: 'Clarino lit la musique sur place. C’est votre app qui la synchronise.',
      failed: 'Impossible d’ouvrir ce dossier. Choisissez-en un autre.',
    },
    download: {
      action: 'Télécharger',
      retry: 'Relancer le téléchargement',
      collection: { one: 'Télécharger %{count} morceau', other: 'Télécharger %{count} morceaux' },
      progress: 'Téléchargés\u00a0: %{completed} sur %{total}',
      percent: '%{percent} téléchargés',
      completed: { one: '%{count} morceau téléchargé', other: '%{count} morceaux téléchargés' },
      failed: {
        one: '%{count} morceau n’a pas pu être téléchargé.',
        other: '%{count} morceaux n’ont pas pu être téléchargés.',
      },
      offline: 'Vous êtes hors ligne. Connectez-vous pour télécharger.',
      insufficientSpace: 'Espace insuffisant pour télécharger. Libérez %{size} et réessayez.',
    },
    page: {
      location: 'Emplacement de la musique',
      locationFooter:
        'Les imports arrivent ici. Les morceaux des deux emplacements restent dans la bibliothèque.',
      usage: 'Votre musique',
      local: 'Sur cet appareil',
      downloaded: 'Dans le cloud et sur cet appareil',
      cloudOnly: 'Dans le cloud seulement',
      downloadAll: 'Tout télécharger',
      moveRemaining: {
        local: 'Transférer les morceaux du cloud sur cet appareil',
        cloud: 'Transférer les morceaux de cet appareil dans le cloud',
      },
    },
    switch: {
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
          cloud:
            'Chaque copie est vérifiée. Les originaux (%{size}) sont toujours sur cet appareil.',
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
  },
});
