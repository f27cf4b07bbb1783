import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, REDUCED_MAX_FONT_SCALE, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { colors, radii, spacing } from '@/theme';

const BAR_FADE_OFFSETS = [16, 120];
const TITLE_FADE_OFFSETS = [150, 210];

interface DetailPageProps {
  title: string;
  scrollOffset: SharedValue<number>;
  /** Drawn behind the list. It scrolls with the list, and stays still on an overscroll. */
  background: ReactNode;
  onShowActions: () => void;
  children: ReactNode;
}

/** An album, artist or playlist page, whose top bar becomes opaque as the list scrolls under it. */
export function DetailPage({
  title,
  scrollOffset,
  background,
  onShowActions,
  children,
}: DetailPageProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.page}>
      <Animated.View style={[styles.decoration, backgroundStyle]}>{background}</Animated.View>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View style={[styles.decoration, styles.barBackground, barStyle]} />
        <View style={styles.buttonBackground}>
          <IconButton icon="chevron-back" label={translate('common.back')} onPress={closeScreen} />
        </View>
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </Animated.View>
        <View style={styles.buttonBackground}>
          <IconButton
            icon="ellipsis-horizontal"
            label={translate('ui.moreActions')}
            onPress={onShowActions}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  decoration: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  barBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  buttonBackground: { borderRadius: radii.capsule, backgroundColor: colors.lightScrim },
  title: { flex: 1 },
});
