import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ImportSourceSheet } from '@/components/importing/ImportSourceSheet';
import { EmptyState, Logo, Text } from '@/components/ui';
import { TRACK_FORMATS } from '@/database/schema/tracks';
import { useTranslation } from '@/hooks/useTranslation';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { colors, radii } from '@/theme';

const GROOVE_RADII = [20, 24, 28, 32, 36, 40, 44, 49];

function RecordSleeve({ size }: { size: number }) {
  return (
    <View aria-hidden style={[styles.illustration, { width: size * 1.5, height: size }]}>
      <Svg width={size * 0.9} height={size * 0.9} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={49} fill={colors.surface} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke={colors.track}
            strokeWidth={0.7}
          />
        ))}
        <Circle cx={50} cy={50} r={15} fill={colors.violet} />
      </Svg>
      <View style={[styles.sleeve, { width: size, height: size }]}>
        <Logo size={size / 2} />
      </View>
    </View>
  );
}

export function EmptyLibrary() {
  const { translate } = useTranslation();
  const isCompact = useIsCompactHeight();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <EmptyState
      illustration={<RecordSleeve size={isCompact ? 88 : 132} />}
      title={translate('library.empty.title')}
      message={translate('library.empty.message')}
      action={{
        label: translate('importing.import'),
        icon: 'add',
        onPress: () => setIsChoosing(true),
      }}
    >
      <Text variant="monoSmall" color="textTertiary" align="center">
        {TRACK_FORMATS.join(' ').toUpperCase()}
      </Text>
      <ImportSourceSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'flex-end', justifyContent: 'center' },
  sleeve: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
});
