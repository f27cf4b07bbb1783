import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ImportResultSheet } from '@/components/importing/ImportResultSheet';
import { PlayerBar } from '@/components/player/PlayerBar';
import { BackgroundFade } from '@/components/ui';
import { spacing } from '@/theme';
import { BAR_MARGIN, TabBar } from './TabBar';
import { BAR_GAP, useTabBarOffset } from './useBottomBarsHeight';

const FADE_OPACITIES = [0, 0.92, 1, 1];

/** The tabs and their detail pages, under the floating player bar and tab bar. */
export function LibraryLayout() {
  const tabBarOffset = useTabBarOffset();
  return (
    <View style={styles.layout}>
      <Stack screenOptions={{ headerShown: false }} />
      <View style={[styles.bars, { paddingBottom: tabBarOffset }]}>
        <BackgroundFade opacities={FADE_OPACITIES} />
        <PlayerBar />
        <TabBar />
      </View>
      <ImportResultSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: BAR_GAP,
    paddingTop: spacing.lg,
    paddingHorizontal: BAR_MARGIN,
    pointerEvents: 'box-none',
  },
});
