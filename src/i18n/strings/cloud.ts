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
  },
});
