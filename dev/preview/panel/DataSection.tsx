import { ENDPOINTS, type DataPreset } from '../protocol';
import { PanelButton, PanelButtonRow, PanelNote, PanelSection } from './controls';

function restartApp(): void {
  location.replace('/');
}

async function resetData(preset: DataPreset): Promise<void> {
  if (!window.parent.confirm("Delete the preview's songs, playlists and settings?")) return;
  await fetch(`${ENDPOINTS.reset}?preset=${preset}`, { method: 'POST' });
  restartApp();
}

export function DataSection() {
  return (
    <PanelSection title="App" isInitiallyOpen>
      <PanelButtonRow>
        <PanelButton label="Restart" onPress={restartApp} />
        <PanelButton label="Fresh install" onPress={() => resetData('freshInstall')} />
        <PanelButton label="Restore samples" onPress={() => resetData('sampleLibrary')} />
      </PanelButtonRow>
      <PanelNote>To hear your own files, press + on the Songs tab.</PanelNote>
    </PanelSection>
  );
}
