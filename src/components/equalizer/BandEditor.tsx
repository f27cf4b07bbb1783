import { StyleSheet, View } from 'react-native';
import { Card, IconButton, SegmentedControl, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { EqualizerBand } from '@/ports/audio-engine';
import { MAX_BAND_COUNT, type ParameterRanges } from '@/services/equalizer/equalizer-limits';
import { spacing } from '@/theme';
import { ParameterRow } from './ParameterRow';

const BAND_TYPES = ['lowShelf', 'peak', 'highShelf'] as const;
const BAND_PARAMETERS = ['freqHz', 'gainDb', 'q'] as const;

interface BandEditorProps {
  band: EqualizerBand;
  bandIndex: number;
  bandCount: number;
  ranges: ParameterRanges;
  onSelectBand: (bandIndex: number) => void;
}

export function BandEditor({ band, bandIndex, bandCount, ranges, onSelectBand }: BandEditorProps) {
  const { equalizer } = useServices();
  const { translate } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = translate('equalizer.band', { number: bandIndex + 1 });
  const buttonProps = { variant: 'plain', iconSize: 20, color: 'textSecondary' } as const;

  function addBand(): void {
    equalizer.addBand();
    onSelectBand(bandCount);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          style={isLargeText ? styles.stackedTitle : styles.title}
        >
          {title}
        </Text>
        {/* Handles can cover each other, so every band is also reachable from here. */}
        <IconButton
          {...buttonProps}
          icon="chevron-back"
          label={translate('equalizer.previousBand')}
          isDisabled={bandIndex === 0}
          onPress={() => onSelectBand(bandIndex - 1)}
        />
        <IconButton
          {...buttonProps}
          icon="chevron-forward"
          label={translate('equalizer.nextBand')}
          isDisabled={bandIndex === bandCount - 1}
          onPress={() => onSelectBand(bandIndex + 1)}
        />
        <IconButton
          {...buttonProps}
          icon="trash-outline"
          label={translate('equalizer.removeBand')}
          isDisabled={bandCount === 1}
          onPress={() => equalizer.removeBand(bandIndex)}
        />
        <IconButton
          variant="plain"
          icon="add"
          iconSize={24}
          label={translate('equalizer.addBand')}
          isDisabled={bandCount >= MAX_BAND_COUNT}
          onPress={addBand}
        />
      </View>
      <SegmentedControl
        label={translate('equalizer.bandType')}
        options={BAND_TYPES.map((type) => ({
          value: type,
          label: translate(`equalizer.bandTypes.${type}`),
        }))}
        value={band.type}
        onChange={(type) => equalizer.updateBand(bandIndex, { type })}
      />
      {BAND_PARAMETERS.map((parameter) => (
        <ParameterRow
          key={parameter}
          parameter={parameter}
          value={band[parameter]}
          range={ranges[parameter]}
          promptTitle={title}
          onChange={(value) => equalizer.updateBand(bandIndex, { [parameter]: value })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
  stackedTitle: { width: '100%', paddingTop: spacing.sm },
});
