import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, motion, radii, shadows, sizes, spacing } from '@/theme';
import { TABS, tabReselections } from './tabs';

export const BAR_MARGIN = spacing.md;
const BORDER_WIDTH = 1;
const PADDING = spacing.xs;
/** Below this width the labels shrink and the corners tighten, so that "Morceaux" fits. */
const MIN_REGULAR_TAB_WIDTH = 52;

export function TabBar() {
  const { translate } = useTranslation();
  const pathname = usePathname();
  const { width: windowWidth } = useWindowDimensions();
  const tabWidth = (windowWidth - 2 * (BAR_MARGIN + BORDER_WIDTH + PADDING)) / TABS.length;
  const isNarrow = tabWidth < MIN_REGULAR_TAB_WIDTH;

  // A detail page has no tab of its own, so the tab that opened it stays selected.
  const visibleIndex = TABS.findIndex((tab) => tab.path === pathname);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(0, visibleIndex));
  if (visibleIndex !== -1 && visibleIndex !== selectedIndex) setSelectedIndex(visibleIndex);

  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * tabWidth, motion.spring) }],
  }));

  function openTab(path: string): void {
    if (path === pathname) tabReselections.emitEvent();
    else if (visibleIndex === -1) router.dismissTo(path);
    else router.navigate(path);
  }

  return (
    <View role="tablist" style={[styles.bar, isNarrow && styles.narrowBar]}>
      <Animated.View
        style={[
          styles.indicator,
          isNarrow && styles.narrowIndicator,
          { width: tabWidth },
          indicatorStyle,
        ]}
      />
      {TABS.map(({ name, path, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'text' : 'textTertiary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={translate(`library.tabs.${name}`)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={translate(`library.tabs.${name}`)}
            hasHaptics
            onPress={() => openTab(path)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={isNarrow && styles.narrowLabel}
            >
              {translate(`library.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: PADDING,
    borderRadius: radii.capsule,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  indicator: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.cover,
    backgroundColor: colors.violetFill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  narrowBar: { borderRadius: radii.card },
  narrowIndicator: { borderRadius: radii.tile },
  narrowLabel: { fontSize: 9, letterSpacing: -0.1 },
});
