export { QueueScreen as default } from '@/screens/player/QueueScreen';
