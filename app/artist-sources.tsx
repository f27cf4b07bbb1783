export { ArtistSourcesScreen as default } from '@/screens/ArtistSourcesScreen';
