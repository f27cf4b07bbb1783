import { defineStrings } from '../define-strings';

export const library = defineStrings({
  en: {
    tabs: {
      songs: 'Songs',
      albums: 'Albums',
      artists: 'Artists',
      playlists: 'Playlists',
      favorites: 'Favorites',
      settings: 'Settings',
    },
    search: {
      songs: 'Search songs',
      albums: 'Search albums',
      artists: 'Search artists',
      playlists: 'Search playlists',
      favorites: 'Search favorites',
    },
    artistCount: { one: '%{count} artist', other: '%{count} artists' },
    disc: 'Disc %{number}',
    indexStrip: 'Jump to letter',
    play: 'Play',
    shuffle: 'Shuffle',
    duration: {
      seconds: '%{seconds} s',
      minutes: '%{minutes} min',
      hours: '%{hours} h %{minutes} min',
      days: '%{days} days',
    },
    scan: {
      listing: 'Looking for music…',
      progress: 'Indexed %{indexed} of %{total}',
      finished: 'Your library is up to date.',
      failed: 'The scan didn’t finish. Check your free space.',
    },
    empty: {
      title: 'No music yet',
      message: 'Bring in songs or whole folders. Your files are copied, never changed.',
    },
    noFavorites: {
      title: 'No favorites yet',
      message: 'Tap the heart while a song plays, or touch and hold any song.',
      action: 'Browse songs',
    },
    noResults: {
      title: 'No results',
      message: 'Nothing matches “%{search}”. Check the spelling or try fewer words.',
      action: 'Show everything',
    },
    missing: {
      album: 'Album not found',
      artist: 'Artist not found',
      playlist: 'Playlist not found',
      message: 'This is no longer in your library.',
      action: 'Back to library',
    },
    downloadState: {
      cloudOnly: 'In the cloud drive',
      downloading: 'Downloading',
      error: 'Download failed',
      unavailable: 'Not downloaded',
      offlineMessage: 'This song isn’t downloaded. Go online to play it.',
    },
    actions: {
      showFor: 'Actions for %{title}',
      playNext: 'Play next',
      addToQueue: 'Add to queue',
      addToPlaylist: 'Add to playlist',
      favorite: 'Favorite',
      unfavorite: 'Remove from favorites',
      goToArtist: 'Go to artist',
      goToAlbum: 'Go to album',
    },
    confirmations: {
      playNext: { one: 'Playing next', other: '%{count} songs playing next' },
      addToQueue: { one: 'Added to the queue', other: '%{count} songs added to the queue' },
      favorite: 'Added to favorites',
      unfavorite: 'Removed from favorites',
    },
    remove: {
      title: 'Remove “%{title}”?',
      keepsFile:
        'The song leaves your library, but its file is not deleted. You can restore it in Settings.',
      deletesFile: 'The song leaves your library and your playlists, and its file will be deleted.',
      confirm: 'Remove from library',
      continue: 'Remove and delete file',
      removed: '“%{title}” removed',
      deleteTitle: 'Delete the file for good?',
      deleteMessage: {
        local: '“%{path}” will be deleted from this device. This can’t be undone.',
        cloud:
          '“%{path}” will be deleted from your cloud drive, on all your devices. This can’t be undone.',
      },
      deleteConfirm: 'Delete file',
      deleted: '“%{title}” deleted',
      deleteFailed:
        'The file couldn’t be deleted. Check that its folder is available and try again.',
    },
  },
  fr: {
    tabs: {
      songs: 'Morceaux',
      albums: 'Albums',
      artists: 'Artistes',
      playlists: 'Playlists',
      favorites: 'Favoris',
      settings: 'Réglages',
    },
    search: {
      songs: 'Rechercher un morceau',
      albums: 'Rechercher un album',
      artists: 'Rechercher un artiste',
      playlists: 'Rechercher une playlist',
      favorites: 'Rechercher un favori',
    },
    artistCount: { one: '%{count} artiste', other: '%{count} artistes' },
    disc: 'Disque %{number}',
    indexStrip: 'Aller à une lettre',
    play: 'Lire',
    shuffle: 'Aléatoire',
    duration: {
      seconds: '%{seconds} s',
      minutes: '%{minutes} min',
      hours: '%{hours} h %{minutes} min',
      days: '%{days} jours',
    },
    scan: {
      listing: 'Recherche en cours…',
      progress: 'Indexation : %{indexed} sur %{total}',
      finished: 'Votre bibliothèque est à jour.',
      failed: 'L’analyse n’a pas abouti. Vérifiez l’espace libre.',
    },
    empty: {
      title: 'Pas encore de musique',
      message:
        'Importez des morceaux ou des dossiers entiers. Vos fichiers sont copiés, jamais modifiés.',
    },
    noFavorites: {
      title: 'Aucun favori',
      message: 'Touchez le cœur pendant la lecture, ou appuyez longuement sur un morceau.',
      action: 'Voir les morceaux',
    },
    noResults: {
      title: 'Aucun résultat',
      message: 'Rien ne correspond à « %{search} ». Vérifiez l’orthographe ou retirez des mots.',
      action: 'Tout afficher',
    },
    missing: {
      album: 'Album introuvable',
      artist: 'Artiste introuvable',
      playlist: 'Playlist introuvable',
      message: 'Cet élément n’est plus dans votre bibliothèque.',
      action: 'Retour à la bibliothèque',
    },
    downloadState: {
      cloudOnly: 'Dans le cloud',
      downloading: 'Téléchargement en cours',
      error: 'Échec du téléchargement',
      unavailable: 'Non téléchargé',
      offlineMessage: 'Ce morceau n’est pas téléchargé. Connectez-vous à Internet pour l’écouter.',
    },
    actions: {
      showFor: 'Actions pour %{title}',
      playNext: 'Lire ensuite',
      addToQueue: 'Ajouter à la file d’attente',
      addToPlaylist: 'Ajouter à une playlist',
      favorite: 'Ajouter aux favoris',
      unfavorite: 'Retirer des favoris',
      goToArtist: 'Voir l’artiste',
      goToAlbum: 'Voir l’album',
    },
    confirmations: {
      playNext: { one: 'Sera lu ensuite', other: '%{count} morceaux seront lus ensuite' },
      addToQueue: {
        one: 'Ajouté à la file d’attente',
        other: '%{count} morceaux ajoutés à la file d’attente',
      },
      favorite: 'Ajouté aux favoris',
      unfavorite: 'Retiré des favoris',
    },
    remove: {
      title: 'Retirer « %{title} » ?',
      keepsFile:
        'Le morceau quitte votre bibliothèque, mais son fichier n’est pas supprimé. Vous pourrez le restaurer dans les Réglages.',
      deletesFile:
        'Le morceau quitte votre bibliothèque et vos playlists, et son fichier sera supprimé.',
      confirm: 'Retirer de la bibliothèque',
      continue: 'Retirer et supprimer le fichier',
      removed: '« %{title} » a été retiré',
      deleteTitle: 'Supprimer le fichier ?',
      deleteMessage: {
        local: '« %{path} » sera supprimé de cet appareil. Cette action est irréversible.',
        cloud:
          '« %{path} » sera supprimé de votre cloud, sur tous vos appareils. Cette action est irréversible.',
      },
      deleteConfirm: 'Supprimer le fichier',
      deleted: '« %{title} » a été supprimé',
      deleteFailed:
        'Le fichier n’a pas pu être supprimé. Vérifiez que son dossier est accessible, puis réessayez.',
    },
  },
});
