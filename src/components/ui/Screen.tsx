import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme';

/** The page background, padded to clear the status bar. */
export function Screen({ style, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }, style]} {...props} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
