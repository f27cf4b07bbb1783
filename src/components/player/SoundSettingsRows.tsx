import { DsdOutputRows } from './DsdOutputRows';
import { ReplayGainRows } from './ReplayGainRows';

export function SoundSettingsRows() {
  return (
    <>
      <ReplayGainRows />
      <DsdOutputRows />
    </>
  );
}
