import { z } from 'zod';

export const MAX_REPLAY_GAIN_PREAMP_DB = 12;

/** Every field has a default, so settings stored before a field existed still load. */
export const settingsSchema = z.object({
  /** `null` until the first run is complete. */
  storageMode: z.enum(['local', 'cloud']).nullable().default(null),
  language: z.enum(['system', 'en', 'fr']).default('system'),
  replayGainMode: z.enum(['off', 'track', 'album']).default('album'),
  rgPreampDb: z.number().min(-MAX_REPLAY_GAIN_PREAMP_DB).max(MAX_REPLAY_GAIN_PREAMP_DB).default(0),
  dsdOutput: z.enum(['dop', 'pcm']).default('pcm'),
  /** Ids of the routes for which the user confirmed DoP. */
  dopConfirmedRouteIds: z.array(z.string()).default([]),
  removeLibraryOnly: z.boolean().default(true),
  eqEnabled: z.boolean().default(false),
  hasSeenImportNotice: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
