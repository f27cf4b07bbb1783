export { PlaylistsScreen as default } from '@/screens/library/PlaylistsScreen';
