import type { Style } from './compose-piece';
import { COVERS } from './covers';
import type { EncodingName } from './encodings';

export interface SampleTrack {
  title: string;
  durationSeconds: number;
  /** The defaults are the album's encoding, the album's artist, and disc 1. */
  encoding?: EncodingName;
  artist?: string;
  discNumber?: number;
}

export interface SampleAlbum {
  title: string;
  artist: string;
  genre: string;
  year: number;
  cover: string;
  encoding: EncodingName;
  style: Style;
  tracks: SampleTrack[];
}

const BASE_STYLE: Style = {
  melody: 'piano',
  accompaniment: 'piano',
  mode: 'major',
  beatsPerMinute: 96,
  beatsPerBar: 4,
  swing: 0,
};

export const VARIOUS_ARTISTS = 'Various Artists';

/** Every name is fictional. Uncompressed and high-resolution pieces are the shortest, to save space. */
export const SAMPLE_ALBUMS: SampleAlbum[] = [
  {
    title: 'Harbour Lights',
    artist: 'The Tidewater Oscillators',
    genre: 'Jazz',
    year: 2019,
    cover: COVERS.sunset,
    encoding: 'flac',
    style: { ...BASE_STYLE, swing: 0.15 },
    tracks: [
      { title: 'Slack Water', durationSeconds: 14 },
      { title: 'Blue Hour', durationSeconds: 30 },
      { title: 'The Pilot Boat', durationSeconds: 12 },
      { title: 'Salt and Rope', durationSeconds: 11 },
    ],
  },
  {
    title: 'Les Marées',
    artist: 'Trio Sinusoïde',
    genre: 'Chanson',
    year: 2022,
    cover: COVERS.rings,
    encoding: 'highResolutionFlac',
    style: { ...BASE_STYLE, accompaniment: 'marimba', beatsPerBar: 3, beatsPerMinute: 120 },
    tracks: [
      { title: 'Après la pluie', durationSeconds: 8 },
      { title: 'Écume', durationSeconds: 6 },
      { title: "L'Île aux cœurs", durationSeconds: 7, encoding: 'alac' },
    ],
  },
  {
    title: 'Low Tide Signals',
    artist: 'Northfold Array',
    genre: 'Ambient',
    year: 2021,
    cover: COVERS.waves,
    encoding: 'opus',
    style: { ...BASE_STYLE, melody: 'bell', accompaniment: 'pad', beatsPerMinute: 60 },
    tracks: [
      { title: 'Aurora Lines', durationSeconds: 36 },
      { title: 'Drift', durationSeconds: 28 },
      { title: 'Kelp Forest', durationSeconds: 24, discNumber: 2 },
      { title: 'Undertow', durationSeconds: 27, discNumber: 2 },
    ],
  },
  {
    title: 'Magma',
    artist: 'The Long Ascent Machine',
    genre: 'Rock',
    year: 2017,
    cover: COVERS.volcano,
    encoding: 'mp3',
    style: {
      ...BASE_STYLE,
      melody: 'pluck',
      accompaniment: 'pluck',
      mode: 'minor',
      beatsPerMinute: 116,
    },
    tracks: [
      { title: 'Caldera', durationSeconds: 20 },
      { title: 'Obsidian', durationSeconds: 15 },
      { title: 'Fault Line', durationSeconds: 17 },
    ],
  },
  {
    title: 'Cherry Static',
    artist: 'Pixel Orchard',
    genre: 'Electronic',
    year: 2024,
    cover: COVERS.dots,
    encoding: 'aac',
    style: { ...BASE_STYLE, melody: 'marimba', accompaniment: 'pluck', beatsPerMinute: 128 },
    tracks: [
      { title: 'Cherry Static', durationSeconds: 19 },
      { title: '8-Bit Blossom', durationSeconds: 14 },
      { title: 'Jam Jar', durationSeconds: 16 },
    ],
  },
  {
    title: 'Concerto for Glass Bells',
    artist: 'Ensemble Nyquist',
    genre: 'Classical',
    year: 2015,
    cover: COVERS.chimes,
    encoding: 'vorbis',
    style: { ...BASE_STYLE, melody: 'bell', mode: 'minor', beatsPerBar: 3 },
    tracks: [
      {
        title: 'Concerto for Glass Bells, Op. 44 No. 1: I. Allegro ma non troppo',
        durationSeconds: 21,
      },
      {
        title: 'Concerto for Glass Bells, Op. 44 No. 1: II. Adagio e molto cantabile',
        durationSeconds: 25,
      },
      { title: 'Concerto for Glass Bells, Op. 44 No. 1: III. Rondo', durationSeconds: 18 },
    ],
  },
  {
    title: 'One Bit Miniatures',
    artist: 'Ensemble Nyquist',
    genre: 'Classical',
    year: 2023,
    cover: COVERS.pulses,
    encoding: 'dsf',
    style: { ...BASE_STYLE, melody: 'bell', beatsPerBar: 3, beatsPerMinute: 120 },
    tracks: [
      { title: 'First Light', durationSeconds: 3 },
      { title: 'Quantum', durationSeconds: 3, encoding: 'dff' },
      { title: 'Zero Crossing', durationSeconds: 3, encoding: 'wav' },
    ],
  },
  {
    title: 'Night Ferry Sampler',
    artist: VARIOUS_ARTISTS,
    genre: 'Downtempo',
    year: 2025,
    cover: COVERS.moon,
    encoding: 'opus',
    style: { ...BASE_STYLE, accompaniment: 'pad', mode: 'minor', beatsPerMinute: 80, swing: 0.08 },
    tracks: [
      { title: 'Night Ferry', durationSeconds: 24, artist: 'The Tidewater Oscillators' },
      { title: 'Mooring', durationSeconds: 21, artist: 'Northfold Array' },
      { title: 'Veilleuse', durationSeconds: 18, artist: 'Trio Sinusoïde' },
    ],
  },
];
