export { EqualizerScreen as default } from '@/screens/equalizer/EqualizerScreen';
