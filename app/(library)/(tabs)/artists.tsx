export { ArtistsScreen as default } from '@/screens/library/ArtistsScreen';
