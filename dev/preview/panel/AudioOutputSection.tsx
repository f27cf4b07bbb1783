import { useState } from 'react';
import { useStore } from 'zustand';
import { OUTPUT_DEVICES, type OutputDeviceId } from '../../stand-ins/simulated-audio-route';
import {
  PanelButton,
  PanelButtonRow,
  PanelNote,
  PanelSection,
  PanelSelect,
  PanelSwitch,
  type PanelSectionProps,
} from './controls';

const DEVICE_OPTIONS = Object.entries(OUTPUT_DEVICES).map(([deviceId, { name }]) => ({
  value: deviceId as OutputDeviceId,
  label: name,
}));

export function AudioOutputSection({ app }: PanelSectionProps) {
  const { audioRouteMonitor, mediaSession } = app.ports;
  const deviceId = useStore(app.services.sound.store, audioRouteMonitor.getDeviceId);
  const sessionState = useStore(mediaSession.stateStore, (state) => state.publishedState);
  const sessionItem = sessionState?.items[sessionState.currentIndex];
  const [isInCall, setInCall] = useState(false);

  function changeCallState(hasCallStarted: boolean): void {
    setInCall(hasCallStarted);
    mediaSession.setActivationAllowed(!hasCallStarted);
    if (hasCallStarted) mediaSession.beginInterruption();
    else mediaSession.endInterruption(true);
  }

  return (
    <PanelSection title="Audio output" isInitiallyOpen>
      <PanelSelect
        label="Device"
        value={deviceId}
        options={DEVICE_OPTIONS}
        onChange={audioRouteMonitor.connectDevice}
      />
      <PanelButtonRow>
        <PanelButton
          label="Unplug the device"
          isDisabled={deviceId === 'speaker'}
          onPress={audioRouteMonitor.disconnectDevice}
        />
      </PanelButtonRow>
      <PanelSwitch label="Phone call" value={isInCall} onChange={changeCallState} />
      <PanelNote>
        Lock screen: {sessionItem ? `${sessionItem.title} (${sessionState.status})` : 'empty'}
      </PanelNote>
      <PanelButtonRow>
        <PanelButton
          label="Previous"
          onPress={() => mediaSession.emitEvent({ type: 'previous' })}
        />
        <PanelButton
          label={sessionState?.playWhenReady ? 'Pause' : 'Play'}
          onPress={() => mediaSession.emitEvent({ type: 'togglePlayback' })}
        />
        <PanelButton label="Next" onPress={() => mediaSession.emitEvent({ type: 'next' })} />
      </PanelButtonRow>
    </PanelSection>
  );
}
