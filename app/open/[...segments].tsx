import { useLocalSearchParams } from 'expo-router';
import { OpenLinkScreen } from '@/screens/links/OpenLinkScreen';

export default function OpenLinkRoute() {
  const { segments } = useLocalSearchParams<{ segments: string[] }>();
  return <OpenLinkScreen path={segments.join('/')} />;
}
