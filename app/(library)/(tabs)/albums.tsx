export { AlbumsScreen as default } from '@/screens/library/AlbumsScreen';
