import type { ComponentType } from 'react';
import { AudioOutputSection } from './AudioOutputSection';
import { CloudSection } from './CloudSection';
import type { PanelSectionProps } from './controls';
import { DataSection } from './DataSection';
import { CarSection } from './hands-free/CarSection';
import { SystemSearchSection } from './hands-free/SystemSearchSection';
import { VoiceSection } from './hands-free/VoiceSection';
import { WidgetsSection } from './hands-free/WidgetsSection';
import { PhoneSection } from './PhoneSection';

/** In display order. */
export const PANEL_SECTIONS: ComponentType<PanelSectionProps>[] = [
  AudioOutputSection,
  DataSection,
  PhoneSection,
  CloudSection,
  CarSection,
  VoiceSection,
  WidgetsSection,
  SystemSearchSection,
];
