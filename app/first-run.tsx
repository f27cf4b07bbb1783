export { FirstRunScreen as default } from '@/screens/first-run/FirstRunScreen';
