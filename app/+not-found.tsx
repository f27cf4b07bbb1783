import { OpenLinkScreen } from '@/screens/links/OpenLinkScreen';

export default function NotFoundRoute() {
  return <OpenLinkScreen path="" />;
}
