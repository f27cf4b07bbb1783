import { defineStrings } from '../define-strings';

export const artistInfo = defineStrings({
  en: {
    loading: 'Looking up this artist',
    unavailable: 'No artist info available',
    more: 'More',
    less: 'Less',
    wrongArtist: 'Wrong artist?',
    noOtherMatch: 'No other artist with this name was found.',
    attribution: { discogs: 'Data provided by Discogs.', spotify: 'Open in Spotify' },
    noBiography: {
      discogs: 'Discogs has no biography for this artist yet.',
      spotify: 'Spotify provides photos and covers, but no biographies.',
    },
    addToken: 'Add a Discogs token to get photos',
    openSources: 'Set up sources',
    failure: {
      offline: 'You’re offline. Connect to look this up.',
      notFound: 'No artist with this exact name was found.',
      network: 'The source couldn’t be reached. Check your connection.',
      timeout: 'The source took too long to answer.',
      unauthorized: 'The source refused access. Check your token or credentials.',
      rateLimited: 'Too many requests for now. Try again in a minute.',
      unavailable: 'The source isn’t working right now. Try again later.',
    },
    clearCache: 'Clear artist cache',
    clearCacheTitle: 'Clear the artist cache?',
    clearCacheMessage:
      'This removes %{size} of biographies, photos and downloaded covers, and your “Wrong artist?” choices. Your music and its own artwork stay.',
    clearCacheConfirm: 'Clear cache',
    cacheCleared: 'Artist cache cleared',
    cacheEmpty: 'Empty',
    sources: {
      title: 'Artist info sources',
      introduction:
        'When you open an artist’s page, Clarino sends that name, and the titles of albums that have no cover, to the sources below. Your keys stay in this phone’s secure storage.',
      discogs: 'Biographies work without an account. A free personal token adds photos and covers.',
      spotify:
        'Photos and covers, no biographies. Spotify is used only once you enter the credentials of your own developer app.',
      discogsLink: 'Get a Discogs token',
      spotifyLink: 'Open the Spotify dashboard',
      discogsToken: 'Personal token (optional)',
      spotifyClientId: 'Client ID',
      spotifyClientSecret: 'Client secret',
      invalidCredential: 'Use only the letters and digits that the site shows.',
      missingCredential: 'Enter both the client ID and the client secret.',
      testConnection: 'Test connection',
      connected: 'The connection works.',
      loadFailed: 'Your saved keys couldn’t be read.',
      // The Discogs API terms prescribe this wording.
      discogsNotice:
        'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ‘Discogs’ is a trademark of Zink Media, LLC.',
    },
  },
  fr: {
    loading: 'Recherche de l’artiste',
    unavailable: 'Aucune info sur l’artiste',
    more: 'Plus',
    less: 'Moins',
    wrongArtist: 'Mauvais artiste\u00a0?',
    noOtherMatch: 'Aucun autre artiste ne porte ce nom.',
    attribution: { discogs: 'Fourni par Discogs.', spotify: 'Ouvrir dans Spotify' },
    noBiography: {
      discogs: 'Discogs n’a pas encore de biographie pour cet artiste.',
      spotify: 'Spotify fournit des photos et des pochettes, mais pas de biographies.',
    },
    addToken: 'Ajouter un jeton Discogs pour les photos',
    openSources: 'Configurer les sources',
    failure: {
      offline: 'Vous êtes hors ligne. Connectez-vous pour lancer la recherche.',
      notFound: 'Aucun artiste ne porte exactement ce nom.',
      network: 'La source est injoignable. Vérifiez votre connexion.',
      timeout: 'La source a mis trop de temps à répondre.',
      unauthorized: 'La source a refusé l’accès. Vérifiez votre jeton ou vos identifiants.',
      rateLimited: 'Trop de demandes pour le moment. Réessayez dans une minute.',
      unavailable: 'La source ne fonctionne pas pour le moment. Réessayez plus tard.',
    },
    clearCache: 'Vider le cache des artistes',
    clearCacheTitle: 'Vider le cache des artistes\u00a0?',
    clearCacheMessage:
      'Cela supprime %{size} de biographies, de photos et de pochettes téléchargées, ainsi que vos choix «\u00a0Mauvais artiste\u00a0?\u00a0». Votre musique et ses propres pochettes sont conservées.',
    clearCacheConfirm: 'Vider le cache',
    cacheCleared: 'Cache des artistes vidé',
    cacheEmpty: 'Vide',
    sources: {
      title: 'Sources d’infos',
      introduction:
        'Quand vous ouvrez la page d’un artiste, Clarino envoie son nom, et le titre de ses albums sans pochette, aux sources ci-dessous. Vos clés restent dans le stockage sécurisé du téléphone.',
      discogs:
        'Les biographies fonctionnent sans compte. Un jeton personnel gratuit ajoute les photos et les pochettes.',
      spotify:
        'Photos et pochettes, sans biographies. Spotify n’est utilisé qu’avec les identifiants de votre propre application de développeur.',
      discogsLink: 'Obtenir un jeton Discogs',
      spotifyLink: 'Ouvrir le tableau de bord Spotify',
      discogsToken: 'Jeton personnel (facultatif)',
      spotifyClientId: 'ID client',
      spotifyClientSecret: 'Secret client',
      invalidCredential: 'Utilisez seulement les lettres et les chiffres affichés par le site.',
      missingCredential: 'Saisissez l’ID client et le secret client.',
      testConnection: 'Tester la connexion',
      connected: 'La connexion fonctionne.',
      loadFailed: 'Vos clés enregistrées sont illisibles.',
      discogsNotice:
        'Cette application utilise l’API de Discogs, sans être affiliée à Discogs ni parrainée ou approuvée par Discogs. «\u00a0Discogs\u00a0» est une marque de Zink Media, LLC.',
    },
  },
});
