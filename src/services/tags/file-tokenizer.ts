import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3';
import { clampToRange } from '@/lib/range';
import type { FileStorage } from '@/ports/file-storage';

/** The parsers read a few bytes at a time, so each storage call fetches at least this much. */
const MIN_READ_BYTES = 64 * 1024;
/** A storage call is synchronous on the phone, so a large read is split. */
const MAX_READ_BYTES = 1024 * 1024;

/** Gives music-metadata random access to a file without loading the whole file. */
export class FileTokenizer extends AbstractRandomAccessTokenizer {
  override fileInfo: IRandomAccessFileInfo;
  private readonly fileStorage: Pick<FileStorage, 'readBytes'>;
  private readonly path: string;
  private window: Uint8Array = new Uint8Array(0);
  private windowOffset = 0;

  constructor(fileStorage: Pick<FileStorage, 'readBytes'>, path: string, sizeBytes: number) {
    super();
    this.fileStorage = fileStorage;
    this.path = path;
    this.fileInfo = { path, size: sizeBytes };
  }

  protected override async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const endOffset = Math.min(position + length, this.fileInfo.size);
    let offset = position;
    while (offset < endOffset) {
      if (offset < this.windowOffset || offset >= this.windowOffset + this.window.length) {
        await this.loadWindow(offset, endOffset - offset);
        if (this.window.length === 0) break;
      }
      const bytes = this.window.subarray(offset - this.windowOffset, endOffset - this.windowOffset);
      target.set(bytes, offset - position);
      offset += bytes.length;
    }
    if (offset - position < length && !mayBeLess) throw new EndOfStreamError();
    return offset - position;
  }

  private async loadWindow(offset: number, requiredBytes: number): Promise<void> {
    const preferredBytes = clampToRange(requiredBytes, {
      min: MIN_READ_BYTES,
      max: MAX_READ_BYTES,
    });
    const length = Math.min(preferredBytes, this.fileInfo.size - offset);
    this.window = await this.fileStorage.readBytes(this.path, offset, length);
    this.windowOffset = offset;
  }
}
