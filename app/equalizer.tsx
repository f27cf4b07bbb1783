export { EqualizerScreen as default } from '@/screens/EqualizerScreen';
