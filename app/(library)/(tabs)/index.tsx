export { SongsScreen as default } from '@/screens/library/SongsScreen';
