import { defineStrings } from '../define-strings';

export const settings = defineStrings({
  en: {
    firstRun: {
      title: 'Your music,\nexactly as recorded.',
      message: 'No account, no ads, no tracking.\nWhere should Clarino keep your music?',
      next: 'Next',
    },
    sections: { sound: 'Sound', library: 'Library', general: 'General' },
    language: 'Language',
    systemLanguage: 'System',
    rescan: 'Rescan library',
    storage: {
      label: 'Storage',
      local: 'This device only',
      localDescription: 'Always there, even offline.',
      cloud: 'Cloud drive (syncs)',
      cloudSignedOut: 'Sign in to the cloud drive in system settings',
    },
    removeLibraryOnly: {
      label: 'Remove from library only',
      whenOn: 'Removing a song keeps its file. Turn this off to delete the file too.',
      whenOff: 'Removing a song also deletes its file, after you confirm twice.',
    },
    removedSongs: {
      title: 'Removed songs',
      explanation: 'These songs are hidden from your library. Their files haven’t been deleted.',
      restore: 'Restore',
      restoreSong: 'Restore %{title}',
      restoreAll: 'Restore all',
      restored: { one: '%{count} song restored', other: '%{count} songs restored' },
      emptyTitle: 'Nothing removed',
      emptyMessage: 'Songs that you remove from your library wait here, ready to be restored.',
    },
    about: {
      title: 'About',
      version: 'Version %{version}',
      tagline: 'Free and open source, under the MIT License.',
      privacyTitle: 'Privacy',
      privacy:
        'No account, no ads, no tracking. Clarino only goes online to look up the artists whose pages you open.',
      sourcesTitle: 'Artist information',
      licenses: 'Open-source licenses',
      ffmpegNotice:
        'Clarino decodes audio with libraries from the FFmpeg project, under the GNU Lesser General Public License. Their source code is at ffmpeg.org.',
    },
  },
  fr: {
    firstRun: {
      title: 'Votre musique,\ntelle qu’enregistrée.',
      message: 'Sans compte, sans pub, sans suivi.\nOù Clarino doit-il garder votre musique ?',
      next: 'Suivant',
    },
    sections: { sound: 'Son', library: 'Bibliothèque', general: 'Général' },
    language: 'Langue',
    systemLanguage: 'Système',
    rescan: 'Actualiser la bibliothèque',
    storage: {
      label: 'Stockage',
      local: 'Cet appareil',
      localDescription: 'Toujours là, même hors ligne.',
      cloud: 'Cloud (synchronisé)',
      cloudSignedOut: 'Connectez-vous au cloud dans les réglages du système',
    },
    removeLibraryOnly: {
      label: 'Retirer de la bibliothèque seulement',
      whenOn:
        'Retirer un morceau conserve son fichier. Désactivez ce réglage pour supprimer aussi le fichier.',
      whenOff: 'Retirer un morceau supprime aussi son fichier, après deux confirmations.',
    },
    removedSongs: {
      title: 'Morceaux retirés',
      explanation:
        'Ces morceaux sont masqués dans votre bibliothèque. Leurs fichiers n’ont pas été supprimés.',
      restore: 'Restaurer',
      restoreSong: 'Restaurer %{title}',
      restoreAll: 'Tout restaurer',
      restored: { one: '%{count} morceau restauré', other: '%{count} morceaux restaurés' },
      emptyTitle: 'Aucun morceau retiré',
      emptyMessage: 'Les morceaux retirés de votre bibliothèque attendent ici d’être restaurés.',
    },
    about: {
      title: 'À propos',
      version: 'Version %{version}',
      tagline: 'Gratuit et open source, sous licence MIT.',
      privacyTitle: 'Confidentialité',
      privacy:
        'Sans compte, sans pub, sans suivi. Clarino ne se connecte que pour se renseigner sur les artistes dont vous ouvrez la page.',
      sourcesTitle: 'Informations sur les artistes',
      licenses: 'Licences open source',
      ffmpegNotice:
        'Clarino décode l’audio avec des bibliothèques du projet FFmpeg, sous licence publique générale limitée GNU. Leur code source est sur ffmpeg.org.',
    },
  },
});
