import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DownloadBanner } from '@/components/cloud/DownloadBanner';
import { DriveProblemCard } from '@/components/cloud/DriveProblemCard';
import { useDriveProblem } from '@/components/cloud/useDriveProblem';
import { StorageModeCards } from '@/components/storage/StorageModeCards';
import { ProgressBanner, Screen, ScreenHeader, SectionLabel, Text } from '@/components/ui';
import type { StorageKind } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { spacing } from '@/theme';
import { CloudActionsSection, UsageSection } from './StorageSections';
import { SwitchCard } from './SwitchCard';
import { SwitchReviewSheet } from './SwitchReviewSheet';

function LocationSection({ isEstimating }: { isEstimating: boolean }) {
  const { storageSwitch } = useServices();
  const { translate } = useTranslation();
  const storageMode = useSetting('storageMode') ?? 'local';
  const problem = useDriveProblem();

  function selectStorage(target: StorageKind): void {
    if (target !== storageMode) void storageSwitch.reviewSwitch(target);
  }

  return (
    <>
      {problem && <DriveProblemCard {...problem} />}
      <View style={styles.section}>
        <SectionLabel style={styles.inset}>{translate('cloud.page.location')}</SectionLabel>
        <StorageModeCards value={storageMode} onChange={selectStorage} />
        {isEstimating ? (
          <ProgressBanner
            label={translate('storageSwitch.estimating')}
            fraction={null}
            onCancel={() => void storageSwitch.closeSwitch()}
          />
        ) : (
          <Text variant="caption" color="textTertiary" style={styles.inset}>
            {translate('cloud.page.locationFooter')}
          </Text>
        )}
      </View>
    </>
  );
}

export function StorageScreen() {
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight() + spacing.lg;
  const state = useStore(useServices().storageSwitch.store);
  const isChoosing = ['idle', 'estimating', 'reviewing'].includes(state.status);

  return (
    <Screen>
      <ScreenHeader
        title={translate('settings.storage.label')}
        closeIcon="chevron-back"
        onClose={closeScreen}
      />
      {/* The key scrolls back to the top, where a switch that has just begun appears. */}
      <ScrollView
        key={String(isChoosing)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {isChoosing ? (
          <LocationSection isEstimating={state.status === 'estimating'} />
        ) : (
          <SwitchCard state={state} />
        )}
        <UsageSection />
        <DownloadBanner />
        {isChoosing && <CloudActionsSection />}
      </ScrollView>
      {state.status === 'reviewing' && <SwitchReviewSheet {...state} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page, paddingTop: spacing.sm, paddingHorizontal: spacing.page },
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
