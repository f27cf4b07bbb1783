import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState, Glow, Screen } from '@/components/ui';

interface FullScreenErrorProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FullScreenError(props: FullScreenErrorProps) {
  return (
    <Screen>
      <Glow />
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
