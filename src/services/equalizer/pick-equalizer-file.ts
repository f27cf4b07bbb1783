import type { FilePicker } from '@/ports/file-picker';
import type { FileStorage } from '@/ports/file-storage';
import { MAX_PLAYLIST_NAME_LENGTH } from '../playlists/playlist-name';
import { MAX_TEXT_LENGTH } from './equalizer-limits';
import { EqualizerTextError } from './equalizer-text-error';

/** Turns AutoEq's "Sennheiser HD 600 ParametricEQ.txt" into "Sennheiser HD 600". */
function derivePresetName(fileName: string): string {
  const name = fileName.replace(/[ _-]*((Graphic|Parametric|FixedBand) ?EQ)?\.txt$/i, '');
  return [...name].slice(0, MAX_PLAYLIST_NAME_LENGTH).join('');
}

export async function pickEqualizerFile(
  filePicker: FilePicker,
  fileStorage: FileStorage,
): Promise<{ name: string; text: string } | null> {
  const file = await filePicker.pickTextFile();
  if (file === null) return null;
  try {
    if (file.sizeBytes > MAX_TEXT_LENGTH) throw new EqualizerTextError('tooLong');
    return { name: derivePresetName(file.name), text: await fileStorage.readText(file.path) };
  } finally {
    await filePicker.releaseFiles([file.path]);
  }
}
