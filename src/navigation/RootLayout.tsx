import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { DatabaseErrorScreen } from '@/screens/errors/DatabaseErrorScreen';
import { colors } from '@/theme';
import { fontSources } from '@/theme/fonts';
import { RootStack } from './RootStack';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.violet },
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const status = useStore(useServices().startup.store, (state) => state.status);
  // After a font error the system font is used.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isLoading = status === 'starting' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) void SplashScreen.hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        {status === 'ready' ? <RootStack /> : <DatabaseErrorScreen status={status} />}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
