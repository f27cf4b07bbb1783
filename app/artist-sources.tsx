export { ArtistSourcesScreen as default } from '@/screens/artist-sources/ArtistSourcesScreen';
