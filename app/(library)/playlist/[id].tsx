export { PlaylistScreen as default } from '@/screens/playlist/PlaylistScreen';
