import { Tabs } from 'expo-router/js-tabs';

/** `LibraryLayout` draws the tab bar, so that it stays visible on the detail pages. */
export function TabsLayout() {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
