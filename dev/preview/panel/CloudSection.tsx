import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CloudDriveKind } from '@/ports/cloud-drive';
import type { DriveConditions } from '../../stand-ins/cloud/simulated-cloud-drive';
import type { DownloadMode } from '../../stand-ins/cloud/simulated-downloads';
import {
  PanelButton,
  PanelButtonRow,
  PanelNote,
  PanelSection,
  PanelSelect,
  PanelSwitch,
  type PanelSectionProps,
} from './controls';

const KINDS: { value: CloudDriveKind; label: string }[] = [
  { value: 'systemDrive', label: 'iOS: iCloud Drive' },
  { value: 'chosenDirectory', label: 'Android: synced folder' },
];

const DOWNLOAD_MODES: { value: DownloadMode; label: string }[] = [
  { value: 'instant', label: 'Instant' },
  { value: 'slow', label: 'Slow' },
  { value: 'stalled', label: 'Stalled at 40%' },
  { value: 'failing', label: 'Failing' },
];

export function CloudSection({ app: { ports, services } }: PanelSectionProps) {
  const { cloudDrive, otherDevice } = ports;
  const drive = useStore(services.cloud.store, (state) => state.drive);
  const [conditions, setConditions] = useState<DriveConditions | null>(null);
  const [note, setNote] = useState('To go offline, turn off Network under Phone.');
  // The app changes the availability too, when the user chooses a directory.
  useEffect(() => void cloudDrive.getConditions().then(setConditions), [cloudDrive, drive]);
  if (conditions === null) return null;

  const isSystemDrive = conditions.kind === 'systemDrive';
  const isAvailable = conditions.availability === 'available';
  const lostAvailability = isSystemDrive ? 'signedOut' : 'revoked';

  async function changeConditions(changes: Partial<DriveConditions>): Promise<void> {
    await cloudDrive.setConditions(changes);
    setConditions(await cloudDrive.getConditions());
  }

  async function addAlbum(): Promise<void> {
    setNote(`Another device added the album "${await otherDevice.addAlbum()}".`);
  }

  async function addConflict(): Promise<void> {
    const title = await otherDevice.addConflict();
    setNote(
      title === null
        ? 'First add an album from another device, and play its first song.'
        : `Another device saved a newer version, "${title}", which wins.`,
    );
  }

  return (
    <PanelSection title="Cloud drive">
      <PanelSelect
        label="Phone"
        value={conditions.kind}
        options={KINDS}
        onChange={(kind) =>
          changeConditions({
            kind,
            availability: kind === 'systemDrive' ? 'available' : 'notChosen',
          })
        }
      />
      <PanelSwitch
        label={isSystemDrive ? 'Signed in' : 'Folder access granted'}
        value={isAvailable}
        onChange={(value) =>
          changeConditions({ availability: value ? 'available' : lostAvailability })
        }
      />
      {isSystemDrive && (
        <>
          <PanelSelect
            label="Downloads"
            value={conditions.downloadMode}
            options={DOWNLOAD_MODES}
            onChange={(downloadMode) => changeConditions({ downloadMode })}
          />
          <PanelSwitch
            label="Uploads paused"
            value={conditions.areUploadsPaused}
            onChange={(areUploadsPaused) => changeConditions({ areUploadsPaused })}
          />
        </>
      )}
      <PanelButtonRow>
        <PanelButton label="Add from another device" onPress={addAlbum} />
        <PanelButton
          label="Evict all"
          isDisabled={!isSystemDrive}
          onPress={() => cloudDrive.evictFiles()}
        />
        <PanelButton
          label="Conflict"
          isDisabled={!isSystemDrive || !isAvailable}
          onPress={addConflict}
        />
      </PanelButtonRow>
      <PanelNote>{note}</PanelNote>
    </PanelSection>
  );
}
