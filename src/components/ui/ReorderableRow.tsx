import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, sizes, spacing } from '@/theme';
import { Icon } from './Icon';
import { SwipeToRemove } from './SwipeToRemove';
import { Touchable } from './Touchable';

interface ReorderableRowProps {
  label: string;
  isDragging: boolean;
  onDragStart: () => void;
  onRemove: () => void;
  onPress: (() => void) | undefined;
  onLongPress: (() => void) | undefined;
  onMoveUp: (() => void) | undefined;
  onMoveDown: (() => void) | undefined;
  children: ReactNode;
}

export function ReorderableRow({
  label,
  isDragging,
  onDragStart,
  onRemove,
  onPress,
  onLongPress,
  onMoveUp,
  onMoveDown,
  children,
}: ReorderableRowProps) {
  const { translate } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);
  const actions = [
    { name: 'moveUp', label: translate('ui.moveUp'), runAction: onMoveUp },
    { name: 'moveDown', label: translate('ui.moveDown'), runAction: onMoveDown },
    { name: 'remove', label: translate('common.remove'), runAction: onRemove },
    { name: 'showActions', label: translate('ui.moreActions'), runAction: onLongPress },
  ].filter((action) => action.runAction);

  return (
    <SwipeToRemove onSwipingChange={setIsSwiping} onRemove={onRemove}>
      {isDragging && <View style={styles.dragBackground} />}
      <View style={styles.row}>
        <Touchable
          feedback="highlight"
          aria-label={label}
          disabled={isSwiping}
          accessibilityActions={actions.map((action) => ({
            name: action.name,
            label: action.label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find((action) => action.name === nativeEvent.actionName)?.runAction?.()
          }
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {children}
        </Touchable>
        <Pressable
          aria-hidden
          testID={`drag-handle-${label}`}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" size={22} color="textTertiary" />
        </Pressable>
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: sizes.row },
  content: { flex: 1, justifyContent: 'center', paddingLeft: spacing.page },
  handle: {
    width: sizes.touchTarget + spacing.sm,
    paddingRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dragBackground: {
    ...StyleSheet.absoluteFill,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raisedSurface,
  },
});
