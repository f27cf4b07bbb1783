import type { Orm } from '@/database/database';
import type { DownloadState } from '@/database/library.types';
import { listFileRecords, type FileRecord } from '@/database/queries/track-files.queries';
import { yieldToEventLoop } from '@/lib/time-slicing';
import { createFileKey } from '../library/library-keys';
import { getCoverSignature, type AudioFile } from './list-roots';

const RECORD_PAGE_SIZE = 1000;

export interface KnownFile {
  record: FileRecord;
  file: AudioFile;
}

/** The difference between the files and the database. */
export interface ScanPlan {
  /** New files, and files whose modification time changed. */
  filesToIndex: AudioFile[];
  /** The ids of those `filesToIndex` that already have a row. */
  changedIds: Set<string>;
  /** Unchanged files that returned, changed root, or were downloaded or evicted. */
  filesWithNewState: KnownFile[];
  /** Unchanged files without an embedded picture whose cover file changed. */
  filesWithNewCover: KnownFile[];
  /** Rows without a file. Some may belong to moved or retagged `filesToIndex`. */
  absentRecords: FileRecord[];
}

/** A download that is running or has failed keeps its state until the file arrives. */
export function getDownloadState(file: AudioFile, previousState?: DownloadState): DownloadState {
  if (!file.isCloudOnly) return 'local';
  return previousState === undefined || previousState === 'local' ? 'cloudOnly' : previousState;
}

function hasNewState({ record, file }: KnownFile): boolean {
  return (
    record.isMissing ||
    record.storage !== file.storage ||
    record.relativePath !== file.relativePath ||
    record.downloadState !== getDownloadState(file, record.downloadState)
  );
}

function hasNewCover({ record, file }: KnownFile): boolean {
  if (record.coverSignature === null || file.coverFiles[0]?.isCloudOnly) return false;
  return record.coverSignature !== getCoverSignature(file);
}

export async function planScan(orm: Orm, audioFiles: Map<string, AudioFile>): Promise<ScanPlan> {
  const filesToIndex = new Map(audioFiles);
  const plan: Omit<ScanPlan, 'filesToIndex'> = {
    changedIds: new Set(),
    filesWithNewState: [],
    filesWithNewCover: [],
    absentRecords: [],
  };

  function classifyRecord(record: FileRecord): void {
    const fileKey = createFileKey(record);
    const file = audioFiles.get(fileKey);
    if (file === undefined) {
      plan.absentRecords.push(record);
    } else if (!file.isCloudOnly && file.modifiedAt !== record.modifiedAt) {
      plan.changedIds.add(record.id);
    } else {
      filesToIndex.delete(fileKey);
      const knownFile = { record, file };
      if (hasNewState(knownFile)) plan.filesWithNewState.push(knownFile);
      if (hasNewCover(knownFile)) plan.filesWithNewCover.push(knownFile);
    }
  }

  let page = await listFileRecords(orm, 0, RECORD_PAGE_SIZE);
  while (page.lastRowId !== null) {
    page.records.forEach(classifyRecord);
    if (page.records.length < RECORD_PAGE_SIZE) break;
    await yieldToEventLoop();
    page = await listFileRecords(orm, page.lastRowId, RECORD_PAGE_SIZE);
  }
  return { ...plan, filesToIndex: [...filesToIndex.values()] };
}
