import { createHash } from 'node:crypto';
import type { InstrumentName, Note } from './synthesize-notes';

export interface Style {
  melody: InstrumentName;
  accompaniment: InstrumentName;
  mode: 'major' | 'minor';
  beatsPerMinute: number;
  beatsPerBar: 3 | 4;
  /** Delay of each second eighth note, as a fraction of a beat. */
  swing: number;
}

const SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };

/** Chord roots as zero-based scale degrees. None is a diminished chord in either mode. */
const PROGRESSIONS = [
  [0, 5, 3, 4],
  [0, 2, 5, 3],
  [0, 3, 5, 4],
  [0, 4, 5, 3],
];

/** Scale degrees above the chord root, one per eighth note. */
const ARPEGGIOS = [
  [0, 4, 7, 9, 7, 4, 2, 4],
  [0, 2, 4, 7, 9, 7, 4, 2],
  [0, 4, 2, 7, 4, 9, 7, 4],
];

/** The eighth notes of a bar on which the melody sounds. */
const RHYTHMS = [
  [0, 3, 4],
  [0, 2, 4, 5],
  [0, 3, 5, 6],
  [0, 4, 7],
];

const FINAL_CHORD_SECONDS = 2;
const ECHO_AMPLITUDE = 0.28;

/** Returns the notes of a short piece. The same `seed` always gives the same piece. */
export function composePiece(seed: string, style: Style, durationSeconds: number): Note[] {
  let choiceCount = 0;
  function chooseItem<Item>(items: Item[]): Item {
    const digest = createHash('sha256').update(`${seed}/${choiceCount++}`).digest();
    return items[digest.readUInt32LE() % items.length]!;
  }

  const tonicPitch = chooseItem([48, 50, 51, 53, 55]);
  const progression = chooseItem(PROGRESSIONS);
  const arpeggio = chooseItem(ARPEGGIOS).slice(0, style.beatsPerBar * 2);
  const rhythms = [chooseItem(RHYTHMS), chooseItem(RHYTHMS)];
  const beatSeconds = 60 / (style.beatsPerMinute + chooseItem([-8, -4, 0, 4, 8]));
  const barSeconds = beatSeconds * style.beatsPerBar;
  const barCount = Math.max(1, Math.floor((durationSeconds - FINAL_CHORD_SECONDS) / barSeconds));

  const notes: Note[] = [];
  function addNote(degree: number, note: Omit<Note, 'midiPitch'>): void {
    const octave = Math.floor(degree / 7);
    const midiPitch = tonicPitch + 12 * octave + SCALES[style.mode][degree - 7 * octave]!;
    notes.push({ ...note, midiPitch });
  }

  let melodyDegree = 11;
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const root = progression[barIndex % progression.length]!;
    const chordDegrees = [7, 8, 9, 10, 11, 12, 13, 14, 15, 16].filter((degree) =>
      [0, 2, 4].includes((degree - root) % 7),
    );
    const barStartSeconds = barIndex * barSeconds;
    addNote(root - 7, {
      instrument: 'bass',
      startSeconds: barStartSeconds,
      amplitude: 0.7,
      pan: 0.5,
    });

    for (const [step, interval] of arpeggio.entries()) {
      const startSeconds = barStartSeconds + (step / 2 + (step % 2) * style.swing) * beatSeconds;
      const pan = step % 2 ? 0.3 : 0.7;
      addNote(root + interval, {
        instrument: style.accompaniment,
        startSeconds,
        amplitude: 0.22,
        pan,
      });
      if (!rhythms[barIndex % 2]!.includes(step)) continue;

      // The melody moves to a nearby note of the chord.
      melodyDegree = chooseItem(
        chordDegrees.filter(
          (degree) => degree !== melodyDegree && Math.abs(degree - melodyDegree) < 5,
        ),
      );
      const note = { instrument: style.melody, startSeconds, amplitude: 0.6, pan: 0.55 };
      addNote(melodyDegree, note);
      addNote(melodyDegree, {
        ...note,
        startSeconds: startSeconds + beatSeconds,
        amplitude: note.amplitude * ECHO_AMPLITUDE,
        pan: 0.1,
      });
    }
  }

  for (const [index, degree] of [-7, 0, 4, 9, 14].entries()) {
    const startSeconds = barCount * barSeconds + index * 0.05;
    addNote(degree, {
      instrument: style.melody,
      startSeconds,
      amplitude: 0.4,
      pan: 0.3 + index / 10,
    });
  }
  return notes;
}
