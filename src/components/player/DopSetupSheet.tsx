import { useEffect, useEffectEvent, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomSheet, Button, IconCircle, Text, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { AudioRoute } from '@/ports/audio-route';
import { spacing } from '@/theme';

type Answer = 'none' | 'hasVolumeControl' | 'hasNoVolumeControl' | 'heardNoise';

interface Step {
  icon: IconName;
  isWarning?: boolean;
  title: string;
  message: string;
  question?: string;
  buttons: ComponentProps<typeof Button>[];
}

function useSetupStep(route: AudioRoute, onClose: () => void): Step {
  const { sound, toasts } = useServices();
  const { translate } = useTranslation();
  const testStatus = useStore(sound.store, (state) => state.dopTestStatus);
  const [answer, setAnswer] = useState<Answer>('none');
  const { name } = route;

  const cancelButton = {
    label: translate('common.cancel'),
    variant: 'plain',
    onPress: onClose,
  } as const;
  const createAnswerButton = (nextAnswer: Exclude<Answer, 'none'>) =>
    ({
      label: translate(`sound.dop.${nextAnswer}`),
      variant: 'secondary',
      onPress: () => setAnswer(nextAnswer),
    }) as const;
  const createKeepPcmStep = (reason: 'noVolumeControl' | 'noise' | 'refused'): Step => ({
    icon: 'shield-checkmark-outline',
    title: translate('sound.dop.keepPcmTitle'),
    message: translate(`sound.dop.${reason}Message`, { name }),
    buttons: [{ label: translate('common.done'), onPress: onClose }],
  });

  function confirmDop(): void {
    void sound.confirmDop();
    toasts.showToast({ message: translate('sound.dop.enabled', { name }), tone: 'success' });
    onClose();
  }

  if (answer === 'none') {
    return {
      icon: 'volume-high-outline',
      isWarning: true,
      title: translate('sound.dop.volumeTitle'),
      message: translate('sound.dop.volumeMessage', { name }),
      question: translate('sound.dop.volumeQuestion'),
      buttons: [createAnswerButton('hasVolumeControl'), createAnswerButton('hasNoVolumeControl')],
    };
  }
  if (answer === 'hasNoVolumeControl') return createKeepPcmStep('noVolumeControl');
  if (answer === 'heardNoise') return createKeepPcmStep('noise');
  if (testStatus === 'refused') return createKeepPcmStep('refused');
  if (testStatus === 'failed') {
    return {
      icon: 'warning-outline',
      isWarning: true,
      title: translate('sound.dop.failedTitle'),
      message: translate('sound.dop.failedMessage'),
      buttons: [{ label: translate('common.retry'), onPress: sound.playDopTest }, cancelButton],
    };
  }
  if (testStatus === 'played') {
    return {
      icon: 'ear-outline',
      title: translate('sound.dop.resultTitle'),
      message: translate('sound.dop.resultMessage'),
      buttons: [
        { label: translate('sound.dop.heardTone'), variant: 'secondary', onPress: confirmDop },
        createAnswerButton('heardNoise'),
        { label: translate('sound.dop.playAgain'), variant: 'plain', onPress: sound.playDopTest },
      ],
    };
  }
  const isBusy = testStatus === 'playing';
  const label = translate(isBusy ? 'sound.dop.playingTest' : 'sound.dop.playTest');
  return {
    icon: 'pulse-outline',
    title: translate('sound.dop.testTitle'),
    message: translate('sound.dop.testMessage'),
    buttons: [{ label, icon: 'play', isBusy, onPress: sound.playDopTest }, cancelButton],
  };
}

function DopSetup({ route, onClose }: { route: AudioRoute; onClose: () => void }) {
  const { sound } = useServices();
  const { icon, isWarning, title, message, question, buttons } = useSetupStep(route, onClose);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    // The answers describe one device, so another device ends the setup.
    const unsubscribe = sound.store.subscribe((state) => {
      if (state.route?.id !== route.id) closeSheet();
    });
    return () => {
      unsubscribe();
      sound.resetDopTest();
    };
  }, [sound, route.id]);

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      header={
        <View style={styles.icon}>
          <IconCircle
            icon={icon}
            size={52}
            color={isWarning ? 'warning' : 'violetText'}
            backgroundColor={isWarning ? 'warningFill' : 'violetFill'}
          />
        </View>
      }
      title={title}
      footer={buttons.map((button, index) => (
        <Button key={index} {...button} />
      ))}
    >
      <View aria-live="polite" style={styles.text}>
        <Text color="textSecondary">{message}</Text>
        {question && <Text variant="label">{question}</Text>}
      </View>
    </BottomSheet>
  );
}

/** Asks about the current DAC's volume control, plays the quiet test, and allows DoP on that DAC. */
export function DopSetupSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const route = useStore(useServices().sound.store, (state) => state.route);
  return isVisible && route ? <DopSetup key={route.id} route={route} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  icon: { paddingBottom: spacing.lg },
  text: { gap: spacing.lg },
});
