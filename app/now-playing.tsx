export { NowPlayingScreen as default } from '@/screens/NowPlayingScreen';
