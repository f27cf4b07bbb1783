import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon supplies the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
}

export function IconCircle({
  icon,
  color = 'violetText',
  backgroundColor = 'fill',
  size = sizes.touchTarget,
}: IconCircleProps) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.capsule, alignItems: 'center', justifyContent: 'center' },
});
