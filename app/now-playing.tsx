export { NowPlayingScreen as default } from '@/screens/player/NowPlayingScreen';
