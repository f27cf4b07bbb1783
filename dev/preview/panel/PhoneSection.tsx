import { useState } from 'react';
import { useStore } from 'zustand';
import type { StreamFormat } from '../audio/audio-chunk';
import { PanelNote, PanelSection, PanelSelect, PanelSwitch } from './controls';
import type { PanelSectionProps } from './controls';

const SCREEN_SIZES = [
  { value: 'small', label: 'Small, 320 pt' },
  { value: 'medium', label: 'Medium, 390 pt' },
  { value: 'large', label: 'Large, 430 pt' },
];

const getShellDataset = () => window.parent.document.documentElement.dataset;

function describeStream(format: StreamFormat | null): string {
  if (!format) return 'No audio has reached the browser yet.';
  const description = `${format.sampleRate / 1000} kHz, ${format.channelCount}-channel`;
  return format.isDop
    ? `The browser receives DoP at ${description}. It is muted, because only a DAC can decode it.`
    : `The browser receives PCM at ${description}.`;
}

export function PhoneSection({ app: { ports, audioPlayer } }: PanelSectionProps) {
  const [screenSize, setScreenSize] = useState(getShellDataset().screenSize ?? 'medium');
  const [isOnline, setIsOnline] = useState(true);
  const [isInForeground, setIsInForeground] = useState(true);
  const streamFormat = useStore(audioPlayer.store, (state) => state.format);

  function changeScreenSize(value: string): void {
    getShellDataset().screenSize = value;
    setScreenSize(value);
  }

  function changeNetwork(value: boolean): void {
    ports.networkMonitor.setOnline(value);
    setIsOnline(value);
  }

  function changeForeground(value: boolean): void {
    ports.device.emitEvent({ type: value ? 'enteredForeground' : 'enteredBackground' });
    setIsInForeground(value);
  }

  return (
    <PanelSection title="Phone" isInitiallyOpen>
      <PanelSelect
        label="Screen"
        value={screenSize}
        options={SCREEN_SIZES}
        onChange={changeScreenSize}
      />
      <PanelSwitch label="Network" value={isOnline} onChange={changeNetwork} />
      <PanelSwitch
        label="App in the foreground"
        value={isInForeground}
        onChange={changeForeground}
      />
      <PanelNote>{describeStream(streamFormat)}</PanelNote>
    </PanelSection>
  );
}
