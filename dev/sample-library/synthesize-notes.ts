interface Instrument {
  /** Frequency ratio and amplitude of each partial. */
  partials: [number, number][];
  attackSeconds: number;
  /** Time constant of the fundamental. Higher partials decay faster. */
  decaySeconds: number;
}

// prettier-ignore
const INSTRUMENTS = {
  piano: { partials: [[1, 1], [2, 0.35], [3, 0.12], [4, 0.05]], attackSeconds: 0.006, decaySeconds: 0.9 },
  bell: { partials: [[1, 1], [2, 0.2], [3.01, 0.18], [5.04, 0.05]], attackSeconds: 0.004, decaySeconds: 1.1 },
  marimba: { partials: [[1, 1], [4, 0.22]], attackSeconds: 0.004, decaySeconds: 0.3 },
  pluck: { partials: [[1, 1], [2, 0.5], [3, 0.33], [4, 0.2], [5, 0.12]], attackSeconds: 0.004, decaySeconds: 0.4 },
  pad: { partials: [[1, 1], [1.004, 0.7], [2, 0.3], [2.994, 0.1]], attackSeconds: 0.7, decaySeconds: 1.8 },
  bass: { partials: [[1, 1], [2, 0.45], [3, 0.15]], attackSeconds: 0.012, decaySeconds: 0.8 },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;

export interface Note {
  instrument: InstrumentName;
  midiPitch: number;
  startSeconds: number;
  amplitude: number;
  /** 0 is left and 1 is right. */
  pan: number;
}

export const PEAK_AMPLITUDE = 0.45;
/** After this many time constants, a note has decayed by 104 dB. */
const AUDIBLE_TIME_CONSTANT_COUNT = 12;
const FADE_OUT_SECONDS = 1;

function addNote(channels: Float64Array[], note: Note, sampleRate: number): void {
  const { partials, attackSeconds, decaySeconds }: Instrument = INSTRUMENTS[note.instrument];
  const frequencyHz = 440 * 2 ** ((note.midiPitch - 69) / 12);
  const startIndex = Math.round(note.startSeconds * sampleRate);
  const attackFrameCount = attackSeconds * sampleRate;
  const audibleFrameCount = AUDIBLE_TIME_CONSTANT_COUNT * decaySeconds * sampleRate;
  const frameCount = Math.min(audibleFrameCount, channels[0]!.length - startIndex);
  const panGains = channels.length === 1 ? [1] : [Math.sqrt(1 - note.pan), Math.sqrt(note.pan)];

  for (const [channelIndex, channel] of channels.entries()) {
    for (const [ratio, amplitude] of partials) {
      const phaseStep = (2 * Math.PI * frequencyHz * ratio) / sampleRate;
      const decayFactor = Math.exp(-Math.sqrt(ratio) / (decaySeconds * sampleRate));
      const stepReal = decayFactor * Math.cos(phaseStep);
      const stepImaginary = decayFactor * Math.sin(phaseStep);
      // A phasor that turns and shrinks at each frame is much faster than Math.sin.
      let real = note.amplitude * amplitude * panGains[channelIndex]!;
      let imaginary = 0;
      for (let index = 0; index < frameCount; index++) {
        channel[startIndex + index]! += imaginary * Math.min(1, index / attackFrameCount);
        const nextReal = real * stepReal - imaginary * stepImaginary;
        imaginary = real * stepImaginary + imaginary * stepReal;
        real = nextReal;
      }
    }
  }
}

interface SynthesisOptions {
  durationSeconds: number;
  sampleRate: number;
  channelCount: number;
}

/** Returns one array per channel, normalized to `PEAK_AMPLITUDE` and faded out. */
export function synthesizeNotes(
  notes: Note[],
  { durationSeconds, sampleRate, channelCount }: SynthesisOptions,
): Float64Array[] {
  const frameCount = Math.round(durationSeconds * sampleRate);
  const channels = Array.from({ length: channelCount }, () => new Float64Array(frameCount));
  for (const note of notes) addNote(channels, note, sampleRate);

  const peak = Math.max(
    ...channels.map((channel) =>
      channel.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0),
    ),
  );
  const getFadeGain = (index: number) =>
    Math.min(1, (frameCount - 1 - index) / (FADE_OUT_SECONDS * sampleRate));
  return channels.map((channel) =>
    channel.map((sample, index) => (sample * PEAK_AMPLITUDE * getFadeGain(index)) / peak),
  );
}
