import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

export function PlayButtons({ onPlay, onShuffle }: { onPlay: () => void; onShuffle: () => void }) {
  const { translate } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        icon="play"
        label={translate('library.play')}
        onPress={onPlay}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="shuffle"
        label={translate('library.shuffle')}
        onPress={onShuffle}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.page,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
