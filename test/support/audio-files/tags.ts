import { encodeBigEndian, encodeLittleEndian } from '../../../dev/encoders/integers';
import { concatBytes, type BytePart } from './bytes';

export interface TagOptions {
  title?: string;
  artist?: string | string[];
  albumArtist?: string;
  album?: string;
  trackNo?: number;
  discNo?: number;
  year?: number;
  genre?: string;
  /** Written under their keys as given: Vorbis comments, TXXX frames or freeform MP4 items. */
  customTags?: Record<string, string | string[]>;
  /** A PNG for the front cover. */
  picture?: Uint8Array;
  /** A PNG that is stored before the front cover. */
  backPicture?: Uint8Array;
  /** The bodies of ID3 RVA2 frames. */
  rva2Frames?: Buffer[];
  /** Default: 4. */
  id3Version?: 3 | 4;
}

const FIELD_KEYS = {
  title: { vorbis: 'TITLE', id3: 'TIT2', mp4: '©nam' },
  artist: { vorbis: 'ARTIST', id3: 'TPE1', mp4: '©ART' },
  albumArtist: { vorbis: 'ALBUMARTIST', id3: 'TPE2', mp4: 'aART' },
  album: { vorbis: 'ALBUM', id3: 'TALB', mp4: '©alb' },
  trackNo: { vorbis: 'TRACKNUMBER', id3: 'TRCK', mp4: 'trkn' },
  discNo: { vorbis: 'DISCNUMBER', id3: 'TPOS', mp4: 'disk' },
  year: { vorbis: 'DATE', id3: 'TDRC', mp4: '©day' },
  genre: { vorbis: 'GENRE', id3: 'TCON', mp4: '©gen' },
};

type Entry = [key: string, values: string[]];

function listFields(options: TagOptions, tagFormat: 'vorbis' | 'id3' | 'mp4'): Entry[] {
  return Object.entries(FIELD_KEYS).flatMap(([field, keys]): Entry[] => {
    const value = options[field as keyof typeof FIELD_KEYS];
    return value === undefined ? [] : [[keys[tagFormat], [value].flat().map(String)]];
  });
}

function listCustomTags({ customTags = {} }: TagOptions): Entry[] {
  return Object.entries(customTags).map(([key, value]) => [key, [value].flat()]);
}

function listPictures({ backPicture, picture }: TagOptions) {
  return [
    ...(backPicture ? [{ pictureType: 4, data: backPicture }] : []),
    ...(picture ? [{ pictureType: 3, data: picture }] : []),
  ];
}

export function createFlacPictures(options: TagOptions): Buffer[] {
  return listPictures(options).map(({ pictureType, data }) =>
    concatBytes(
      encodeBigEndian(pictureType, 4),
      encodeBigEndian('image/png'.length, 4),
      'image/png',
      // Description length, width, height, colour depth and palette size.
      ...[0, 1, 1, 24, 0].map((value) => encodeBigEndian(value, 4)),
      encodeBigEndian(data.length, 4),
      data,
    ),
  );
}

export function createVorbisComments(options: TagOptions, flacPictures: Buffer[] = []): Buffer {
  const comments = [
    ...flacPictures.map((picture) => `METADATA_BLOCK_PICTURE=${picture.toString('base64')}`),
    ...[...listFields(options, 'vorbis'), ...listCustomTags(options)].flatMap(([key, values]) =>
      values.map((value) => `${key}=${value}`),
    ),
  ];
  const encodeText = (text: string) =>
    concatBytes(encodeLittleEndian(Buffer.byteLength(text), 4), Buffer.from(text));
  return concatBytes(
    encodeText('test'),
    encodeLittleEndian(comments.length, 4),
    ...comments.map(encodeText),
  );
}

function encodeSyncSafe(value: number): number[] {
  return [21, 14, 7, 0].map((shift) => (value >> shift) & 0x7f);
}

export function createId3Tag(options: TagOptions): Buffer {
  const { id3Version = 4 } = options;
  const createFrame = (id: string, body: Buffer) => {
    const size = id3Version === 4 ? encodeSyncSafe(body.length) : encodeBigEndian(body.length, 4);
    return concatBytes(id === 'TDRC' && id3Version === 3 ? 'TYER' : id, size, [0, 0], body);
  };
  const encodeTexts = (texts: string[]) =>
    id3Version === 4
      ? concatBytes([3], Buffer.from(texts.join('\0')))
      : concatBytes([1], Buffer.from(texts.map((text) => `\ufeff${text}`).join('\0'), 'utf16le'));
  const body = concatBytes(
    ...listPictures(options).map(({ pictureType, data }) =>
      createFrame('APIC', concatBytes([0], 'image/png', [0, pictureType, 0], data)),
    ),
    ...listFields(options, 'id3').map(([id, values]) => createFrame(id, encodeTexts(values))),
    ...listCustomTags(options).map(([key, values]) =>
      createFrame('TXXX', encodeTexts([key, ...values])),
    ),
    ...(options.rva2Frames ?? []).map((frameBody) => createFrame('RVA2', frameBody)),
    Buffer.alloc(1024),
  );
  return concatBytes('ID3', [id3Version, 0, 0], encodeSyncSafe(body.length), body);
}

export function createBox(type: string, ...parts: BytePart[]): Buffer {
  const body = concatBytes(...parts);
  return concatBytes(encodeBigEndian(body.length + 8, 4), type, body);
}

export function createMp4ItemList(options: TagOptions): Buffer {
  const createData = (dataType: number, data: BytePart) =>
    createBox('data', encodeBigEndian(dataType, 4), Buffer.alloc(4), data);
  const createTexts = (texts: string[]) => texts.map((text) => createData(1, Buffer.from(text)));
  const createNumber = (text = '') =>
    createData(0, concatBytes([0, 0], encodeBigEndian(Number(text), 2), [0, 0]));
  return createBox(
    'ilst',
    ...listFields(options, 'mp4').map(([key, values]) =>
      key === 'trkn' || key === 'disk'
        ? createBox(key, createNumber(values[0]))
        : createBox(key, ...createTexts(values)),
    ),
    ...listCustomTags(options).map(([key, values]) =>
      createBox(
        '----',
        createBox('mean', Buffer.alloc(4), 'com.apple.iTunes'),
        createBox('name', Buffer.alloc(4), key),
        ...createTexts(values),
      ),
    ),
    ...(options.picture ? [createBox('covr', createData(14, options.picture))] : []),
  );
}
