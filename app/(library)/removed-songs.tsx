export { RemovedSongsScreen as default } from '@/screens/settings/RemovedSongsScreen';
