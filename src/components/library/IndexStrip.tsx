import { useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { Text, playHaptic } from '@/components/ui';
import type { ListSection } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, shadows, sizes, spacing } from '@/theme';
import { INDEX_LETTERS, findSectionAt, selectVisibleLetters } from './index-letters';

const MIN_LETTER_HEIGHT = 13;
const MAX_LETTER_HEIGHT = 16;
const PREVIEW_SIZE = 64;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface IndexStripProps {
  sections: ListSection[];
  /** The height at the bottom of the list that other views cover. */
  bottomOffset: number;
  onSelect: (rowIndex: number) => void;
}

/** The A–Z strip at the edge of a list. Touching or dragging over it selects a section. */
export function IndexStrip({ sections, bottomOffset, onSelect }: IndexStripProps) {
  const { translate } = useTranslation();
  const [height, setHeight] = useState(INDEX_LETTERS.length * MAX_LETTER_HEIGHT);
  const [selectedLetter, setSelectedLetter] = useState<string | null>(null);
  const [isTouching, setIsTouching] = useState(false);

  function selectSection(section: ListSection | undefined): void {
    if (!section || (isTouching && section.letter === selectedLetter)) return;
    playHaptic('selection');
    setSelectedLetter(section.letter);
    onSelect(section.startIndex);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectSection(findSectionAt(sections, nativeEvent.locationY / height));
    setIsTouching(true);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const sectionIndex = Math.max(
      0,
      sections.findIndex(({ letter }) => letter === selectedLetter),
    );
    selectSection(sections[sectionIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)]);
  }

  return (
    <View style={[styles.frame, { bottom: bottomOffset }]}>
      <View
        accessible
        role="slider"
        aria-label={translate('library.indexStrip')}
        aria-valuetext={selectedLetter ?? sections[0]?.letter}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsTouching(false)}
        onResponderTerminate={() => setIsTouching(false)}
        style={styles.strip}
      >
        {selectVisibleLetters(Math.floor(height / MIN_LETTER_HEIGHT)).map((letter) => (
          <Text
            key={letter}
            variant="micro"
            color={isTouching && letter === selectedLetter ? 'violetText' : 'textTertiary'}
            allowFontScaling={false}
            selectable={false}
          >
            {letter}
          </Text>
        ))}
      </View>
      {isTouching && (
        <View aria-hidden style={styles.preview}>
          <Text variant="display" allowFontScaling={false}>
            {selectedLetter}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  strip: {
    flex: 1,
    width: sizes.indexStrip,
    paddingLeft: spacing.xs,
    maxHeight: INDEX_LETTERS.length * MAX_LETTER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-around',
    overflow: 'hidden',
    // Keeps `locationY` relative to the strip instead of to a letter.
    pointerEvents: 'box-only',
  },
  preview: {
    position: 'absolute',
    right: PREVIEW_SIZE,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.violet,
    boxShadow: shadows.floating,
  },
});
