import type { EnqueueTask } from '@/lib/task-queue';
import type { FileStorage } from '@/ports/file-storage';
import type { AudioErrorCode, AudioProperties, MediaProbe } from '@/ports/media-probe';
import { interpretTags, type TrackTags } from './interpret-tags';
import { parseTags } from './parse-tags';

export interface TrackMetadata {
  tags: TrackTags;
  /** `null` if the engine cannot decode the file. */
  properties: AudioProperties | null;
  errorCode: AudioErrorCode | null;
}

interface Dependencies {
  fileStorage: Pick<FileStorage, 'readBytes'>;
  mediaProbe: Pick<MediaProbe, 'probeFile'>;
}

/** Reads one file. What is damaged or absent comes back as `null`, not as a rejection. */
export async function readTrackMetadata(
  { fileStorage, mediaProbe }: Dependencies,
  { path, sizeBytes }: { path: string; sizeBytes: number },
  enqueueParse: EnqueueTask = (task) => task(),
): Promise<TrackMetadata> {
  const [tagSets, probe] = await Promise.all([
    enqueueParse(() => parseTags(fileStorage, path, sizeBytes)).catch(() => []),
    mediaProbe.probeFile(path),
  ]);
  if (!probe.isReadable) {
    return { tags: interpretTags(tagSets), properties: null, errorCode: probe.error.code };
  }
  // FFmpeg accepts some malformed containers that music-metadata refuses.
  const tags = interpretTags(tagSets.length > 0 ? tagSets : [probe.tags]);
  return { tags, properties: probe.properties, errorCode: null };
}
