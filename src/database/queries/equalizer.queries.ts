import { desc, eq, sql } from 'drizzle-orm';
import type { EqualizerBand, EqualizerConfiguration } from '@/ports/audio-engine';
import type { Orm } from '../database';
import { eqBands, eqPresets } from '../schema/equalizer';

export interface StoredPreset {
  id: string;
  name: string;
  configuration: EqualizerConfiguration;
}

/** Newest first. */
export async function listPresets(orm: Orm): Promise<StoredPreset[]> {
  const presetRows = await orm.select().from(eqPresets).orderBy(desc(eqPresets.position));
  const bandRows = await orm.select().from(eqBands).orderBy(eqBands.presetId, eqBands.position);
  const bandsByPresetId = new Map<string, EqualizerBand[]>(presetRows.map(({ id }) => [id, []]));
  for (const { presetId, type, freqHz, gainDb, q } of bandRows) {
    bandsByPresetId.get(presetId)?.push({ type, freqHz, gainDb, q });
  }
  return presetRows.map(({ id, name, mode, preampDb }) => ({
    id,
    name,
    configuration: { mode, preampDb, bands: bandsByPresetId.get(id) ?? [] },
  }));
}

async function insertBands(orm: Orm, presetId: string, bands: EqualizerBand[]): Promise<void> {
  await orm
    .insert(eqBands)
    .values(bands.map((band, position) => ({ ...band, presetId, position })));
}

export async function insertPreset(
  orm: Orm,
  { id, name, configuration }: StoredPreset,
): Promise<void> {
  const { mode, preampDb, bands } = configuration;
  const position = sql`(select coalesce(max(position), 0) + 1 from ${eqPresets})`;
  await orm.insert(eqPresets).values({ id, name, mode, preampDb, position });
  await insertBands(orm, id, bands);
}

export async function updatePresetConfiguration(
  orm: Orm,
  presetId: string,
  { mode, preampDb, bands }: EqualizerConfiguration,
): Promise<void> {
  await orm.update(eqPresets).set({ mode, preampDb }).where(eq(eqPresets.id, presetId));
  await orm.delete(eqBands).where(eq(eqBands.presetId, presetId));
  await insertBands(orm, presetId, bands);
}

export async function updatePresetName(orm: Orm, presetId: string, name: string): Promise<void> {
  await orm.update(eqPresets).set({ name }).where(eq(eqPresets.id, presetId));
}

export async function deletePreset(orm: Orm, presetId: string): Promise<void> {
  await orm.delete(eqPresets).where(eq(eqPresets.id, presetId));
}
