import { useCallback, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, spacing } from '@/theme';
import type { SheetContent, SheetEntry } from './sheet-store';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

function SheetHeader({ header, title, subtitle, accessory }: SheetContent) {
  return (
    <View style={styles.header}>
      {header}
      {title !== undefined && (
        <View style={styles.titleBlock}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {accessory}
          </View>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
      )}
    </View>
  );
}

interface SheetPanelProps {
  entry: SheetEntry;
  /** Whether this is the topmost open sheet of the focused screen. */
  isActive: boolean;
  onExited: (key: number) => void;
}

export function SheetPanel({ entry, isActive, onExited }: SheetPanelProps) {
  const { key, content, isOpen } = entry;
  const { onClose, footer, isScrollable = true, children } = content;
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const { backdropStyle, panelStyle, createDragGesture, handlePanelLayout } = useSheetMotion({
    isOpen,
    onDismiss: onClose,
    onExited: useCallback(() => onExited(key), [key, onExited]),
  });

  // With large text, a pinned header and footer would leave no room for the body.
  const isFramePinned = !useIsLargeText() || !isScrollable;
  const headerView = <SheetHeader {...content} />;
  const footerView = footer !== undefined && <View style={styles.footer}>{footer}</View>;

  useBackButton(isActive, onClose);
  useAnnouncement(isActive ? content.title : null);
  // A new title is the next step of a sequence, which is read from its top.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [content.title]);

  return (
    <View
      aria-hidden={!isActive}
      aria-modal={isActive}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.exiting]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={translate('ui.dismissSheet')}
          onPress={onClose}
          style={styles.expanded}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.layout, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          onLayout={handlePanelLayout}
          style={[
            styles.panel,
            !isScrollable && styles.expanded,
            { paddingBottom: insets.bottom + spacing.md },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={createDragGesture()}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {isFramePinned && headerView}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              ref={scrollView}
              keyboardShouldPersistTaps="handled"
              scrollEnabled={isOverflowing}
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={styles.scrollView}
            >
              <GestureDetector gesture={createDragGesture().enabled(!isOverflowing)}>
                <View collapsable={false}>
                  {!isFramePinned && headerView}
                  <View style={styles.body}>{children}</View>
                  {!isFramePinned && footerView}
                </View>
              </GestureDetector>
            </ScrollView>
          ) : (
            <View style={styles.expanded}>{children}</View>
          )}
          {isFramePinned && footerView}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  exiting: { pointerEvents: 'none' },
  expanded: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  layout: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.page },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.selectedSurface,
  },
  titleBlock: { gap: spacing.xs, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  body: { paddingHorizontal: spacing.page },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
});
