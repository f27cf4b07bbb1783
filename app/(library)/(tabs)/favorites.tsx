export { FavoritesScreen as default } from '@/screens/library/FavoritesScreen';
