import { useState } from 'react';
import type { MixModel } from '@/ports/mix-model';
import type { VoiceReply } from '@/ports/voice-assistant';
import { colors } from '@/theme';
import {
  PanelButton,
  PanelButtonRow,
  PanelSection,
  PanelSelect,
  PanelTextInput,
  type PanelSectionProps,
} from '../controls';
import { displayStyle, Glyph } from './parts';

const EXAMPLE_PHRASES = ['Play Blue Hour', 'Joue Les Marées', 'Make me a mix', 'I love this song'];

const MODEL_GENERATORS = {
  absent: null,
  answering: async ({ instructions }) => {
    const names = instructions.split('\n').map((line) => line.split(' | ')[0] ?? '');
    return { genres: [], artists: names };
  },
  silent: () => new Promise(() => undefined),
} satisfies Record<string, MixModel['generateSelection'] | null>;

const MODEL_OPTIONS = [
  { value: 'absent', label: 'Absent' },
  { value: 'answering', label: 'Picks every artist' },
  { value: 'silent', label: 'Never answers' },
] as const;

export function VoiceSection({ app: { ports } }: PanelSectionProps) {
  const [exchange, setExchange] = useState<{ text: string; reply?: VoiceReply } | null>(null);
  const [modelMode, setModelMode] = useState<keyof typeof MODEL_GENERATORS>('absent');
  const isSuccess = exchange?.reply?.status === 'success';

  async function sendPhrase(text: string): Promise<void> {
    setExchange({ text });
    const command = { type: 'phrase', text } as const;
    const reply = await ports.voiceAssistant.sendRequest({ phase: 'handle', command });
    setExchange({ text, reply });
  }

  function changeModelMode(mode: typeof modelMode): void {
    ports.mixModel.setGenerator(MODEL_GENERATORS[mode]);
    setModelMode(mode);
  }

  return (
    <PanelSection title="Voice">
      <PanelTextInput
        label="Request, in English or French"
        placeholder="Play something by Northfold Array"
        submitLabel="Say"
        onSubmit={sendPhrase}
      />
      <PanelButtonRow>
        {EXAMPLE_PHRASES.map((phrase) => (
          <PanelButton key={phrase} label={phrase} onPress={() => sendPhrase(phrase)} />
        ))}
      </PanelButtonRow>
      {exchange && (
        <div role="status" style={{ ...displayStyle, padding: 12 }}>
          <div style={{ color: colors.textSecondary }}>“{exchange.text}”</div>
          <div style={{ display: 'flex', gap: 8, marginTop: 6, font: '15px/20px Heading' }}>
            {exchange.reply && (
              <span style={{ color: isSuccess ? colors.success : colors.warning }}>
                <Glyph name={isSuccess ? 'checkmark-circle' : 'alert-circle'} size={20} />
              </span>
            )}
            {exchange.reply?.message ?? '…'}
          </div>
        </div>
      )}
      <PanelSelect
        label="Mix model"
        value={modelMode}
        options={MODEL_OPTIONS}
        onChange={changeModelMode}
      />
    </PanelSection>
  );
}
