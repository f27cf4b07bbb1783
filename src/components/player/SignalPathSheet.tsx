import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, BottomSheet, Button, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useEqualizerSummary } from '@/hooks/useEqualizerSummary';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileBadge } from '@/lib/format-badge';
import { computeReplayGain } from '@/services/sound/replay-gain';
import { describeSignalPath, type SignalStage } from '@/services/sound/signal-path';
import { spacing } from '@/theme';
import { DopSetupSheet } from './DopSetupSheet';
import { SignalStageRow } from './SignalStageRow';

const VERDICT_TONES = {
  bitPerfect: 'cyan',
  unaltered: 'cyan',
  processed: 'violet',
  converted: 'violet',
} as const;

interface SignalPathSheetProps {
  track: Track;
  isVisible: boolean;
  onClose: () => void;
}

export function SignalPathSheet({ track, isVisible, onClose }: SignalPathSheetProps) {
  const translator = useTranslation();
  const { translate } = translator;
  const format = usePlayback((state) => state.format);
  const dsdDecision = usePlayback((state) => state.dsdDecision);
  const route = useStore(useServices().sound.store, (state) => state.route);
  const equalizerSummary = useEqualizerSummary();
  const replayGain = computeReplayGain(track, {
    replayGainMode: useSetting('replayGainMode'),
    rgPreampDb: useSetting('rgPreampDb'),
  });
  const [isDopSetupVisible, setDopSetupVisible] = useState(false);

  const path =
    format &&
    describeSignalPath({ format, dsdDecision, replayGain, equalizerSummary, route }, translator);
  const storedFileStage: SignalStage = {
    type: 'file',
    title: translate('sound.path.file'),
    detail: formatFileBadge(track) ?? track.format.toUpperCase(),
    effect: 'carries',
  };
  const stages = path?.stages ?? [storedFileStage];

  function openDopSetup(): void {
    onClose();
    setDopSetupVisible(true);
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        onClose={onClose}
        title={translate('sound.path.title')}
        subtitle={translate('sound.path.subtitle')}
        accessory={
          path && (
            <Badge
              label={translate(`sound.path.verdicts.${path.verdict}`)}
              tone={VERDICT_TONES[path.verdict]}
            />
          )
        }
        footer={
          dsdDecision === 'notConfirmed' && route ? (
            <Button
              variant="secondary"
              label={translate('sound.dsd.setUp', { name: route.name })}
              onPress={openDopSetup}
            />
          ) : undefined
        }
      >
        <View style={styles.stages}>
          {stages.map((stage, index) => (
            <SignalStageRow
              key={stage.type}
              stage={stage}
              routeKind={route?.kind}
              isLast={index === stages.length - 1}
            />
          ))}
        </View>
        {(path === null || path.verdict === 'unaltered') && (
          <Text variant="caption" color="textTertiary">
            {translate(path ? 'sound.path.unalteredNote' : 'sound.path.notLoaded')}
          </Text>
        )}
      </BottomSheet>
      <DopSetupSheet isVisible={isDopSetupVisible} onClose={() => setDopSetupVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({ stages: { paddingVertical: spacing.sm } });
