import { mapConcurrently } from '@/lib/map-concurrently';
import { createTaskQueue } from '@/lib/task-queue';
import { createTimeSlicer } from '@/lib/time-slicing';
import type { Device } from '@/ports/device';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';
import type { ExtractArtwork } from '../library/artwork-store';
import { interpretTags } from '../tags/interpret-tags';
import { readTrackMetadata } from '../tags/read-track-metadata';
import { createTrackRows, type FileContent, type TrackRows } from './create-track-rows';
import { getCoverSignature, type AudioFile } from './list-roots';

/**
 * Keeps the engine's worker threads busy while JavaScript parses tags. It spans about two albums,
 * because the engine is the slower side for Ogg with a large cover, and JavaScript for the rest.
 */
const READ_CONCURRENCY = 24;

const UNREAD_CONTENT: FileContent = {
  tags: interpretTags([]),
  properties: null,
  artworkPath: null,
  coverSignature: '',
  isComplete: false,
};

export interface ReadResult extends TrackRows {
  /** `false` if the rows hold only what the file's path tells. */
  isRead: boolean;
}

type Artwork = Pick<FileContent, 'artworkPath' | 'coverSignature'>;

/** Its signature differs from that of any cover, so the next scan tries again. */
const UNREAD_ARTWORK: Artwork = { artworkPath: null, coverSignature: '' };

interface Dependencies {
  device: Device;
  fileStorage: FileStorage;
  mediaProbe: MediaProbe;
}

/** Returns a function that stores the first valid cover of a file. It reads each cover once. */
export function createCoverReader(extractArtwork: ExtractArtwork) {
  const extractionsByPath = new Map<string, Promise<string | null>>();

  async function readFirstValidCover(file: AudioFile): Promise<Artwork> {
    const coverSignature = getCoverSignature(file);
    for (const { path, isCloudOnly } of file.coverFiles) {
      if (isCloudOnly) return UNREAD_ARTWORK;
      const extraction = extractionsByPath.get(path) ?? extractArtwork(path);
      extractionsByPath.set(path, extraction);
      const artworkPath = await extraction;
      if (artworkPath !== null) return { artworkPath, coverSignature };
    }
    return { artworkPath: null, coverSignature };
  }

  return (file: AudioFile) => readFirstValidCover(file).catch(() => UNREAD_ARTWORK);
}

/** Reads tags, audio properties and artwork. It omits a file that has disappeared since the listing. */
export async function readFiles(
  dependencies: Dependencies,
  files: AudioFile[],
  extractArtwork: ExtractArtwork,
): Promise<ReadResult[]> {
  const readCover = createCoverReader(extractArtwork);
  const yieldIfDue = createTimeSlicer();
  // One parse at a time, or the buffers of several large pictures would be assembled in one task.
  const enqueueParse = createTaskQueue();

  async function readArtwork(file: AudioFile): Promise<Artwork> {
    const artworkPath = await extractArtwork(file.path);
    return artworkPath === null ? readCover(file) : { artworkPath, coverSignature: null };
  }

  async function readContent(file: AudioFile): Promise<FileContent | null> {
    const [{ tags, properties, errorCode }, artwork] = await Promise.all([
      readTrackMetadata(dependencies, file, enqueueParse),
      readArtwork(file).catch(() => null),
    ]);
    if (errorCode === 'fileNotFound') return null;
    if (errorCode === 'readFailed') return UNREAD_CONTENT;
    return { ...UNREAD_CONTENT, tags, properties, ...artwork, isComplete: artwork !== null };
  }

  const results = await mapConcurrently(files, READ_CONCURRENCY, async (file) => {
    if (file.isCloudOnly) await yieldIfDue();
    const content = file.isCloudOnly ? UNREAD_CONTENT : await readContent(file);
    if (content === null) return [];
    const rows = createTrackRows(file, content, dependencies.device.getCurrentTimeMs());
    return [{ ...rows, isRead: content !== UNREAD_CONTENT }];
  });
  return results.flat();
}
