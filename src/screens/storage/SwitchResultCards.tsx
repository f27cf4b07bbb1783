import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, ConfirmationSheet, Text } from '@/components/ui';
import type { StorageKind } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';
import type { SwitchReport } from '@/services/storage-switch/storage-switch.types';
import { colors, radii, spacing } from '@/theme';
import { SwitchCardLayout } from './SwitchCardLayout';

interface ResultCardProps {
  target: StorageKind;
  report: SwitchReport;
}

function SkippedSongs({ skippedCount, skippedFiles }: SwitchReport) {
  const { translate } = useTranslation();
  if (skippedCount === 0) return null;
  return (
    <View style={styles.skipped}>
      <Text variant="captionStrong" color="warning">
        {translate('storageSwitch.skipped', { count: skippedCount })}
      </Text>
      {skippedFiles.map(({ name, reason }, index) => (
        <View key={index} accessible>
          <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {translate(`storageSwitch.reasons.${reason}`)}
          </Text>
        </View>
      ))}
      {skippedCount > skippedFiles.length && (
        <Text variant="caption" color="textSecondary">
          {translate('importing.moreFiles', { count: skippedCount - skippedFiles.length })}
        </Text>
      )}
    </View>
  );
}

/** Asks what becomes of the originals. Deleting them takes a confirmation of its own. */
export function CopiedCard({ target, report }: ResultCardProps) {
  const { cloud, storageSwitch } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const driveKind = useStore(cloud.store, (state) => state.drive?.kind ?? 'systemDrive');
  const [isConfirming, setIsConfirming] = useState(false);
  const { songCount: count, sizeBytes, skippedCount, skippedFiles } = report;
  const size = formatByteSize(sizeBytes, translator);

  return (
    <SwitchCardLayout
      target={target}
      tone={skippedCount > 0 ? 'incomplete' : 'finished'}
      title={translate(`storageSwitch.copied.${count > 0 ? 'title' : 'noneTitle'}`, { count })}
      message={
        count > 0 ? translate(`storageSwitch.copied.message.${target}`, { size }) : undefined
      }
    >
      <Button
        label={translate(count > 0 ? 'storageSwitch.copied.keep' : 'common.done')}
        onPress={() => void storageSwitch.closeSwitch()}
      />
      {count > 0 && (
        <Button
          variant="secondary"
          label={translate('storageSwitch.copied.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {skippedFiles.some(({ reason }) => reason !== 'nameTaken') && (
        <Button
          variant="plain"
          label={translate('common.retry')}
          onPress={() => void storageSwitch.copyFiles()}
        />
      )}
      <SkippedSongs {...report} />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={translate('storageSwitch.confirmDeletion.title', { count })}
        message={translate(
          `storageSwitch.confirmDeletion.${target === 'local' ? target : driveKind}`,
        )}
        confirmLabel={translate('storageSwitch.confirmDeletion.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void storageSwitch.deleteOriginals()}
      />
    </SwitchCardLayout>
  );
}

export function DeletedCard({ target, report }: ResultCardProps) {
  const { storageSwitch } = useServices();
  const { translate } = useTranslation();
  const count = report.songCount;
  return (
    <SwitchCardLayout
      target={target}
      tone={report.skippedCount > 0 ? 'incomplete' : 'finished'}
      title={translate(`storageSwitch.deleted.${count > 0 ? 'title' : 'noneTitle'}`, { count })}
      message={translate('storageSwitch.deleted.message')}
    >
      <Button label={translate('common.done')} onPress={() => void storageSwitch.closeSwitch()} />
      <SkippedSongs {...report} />
    </SwitchCardLayout>
  );
}

const styles = StyleSheet.create({
  skipped: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.raisedSurface,
  },
});
