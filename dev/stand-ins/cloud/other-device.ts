import fs from 'node:fs';
import path from 'node:path';
import { createAudioFile, createPicture } from '../../../test/support/audio-files';
import type { AudioFileOptions } from '../../../test/support/audio-files';
import type { SimulatedCloudDrive } from './simulated-cloud-drive';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../sample-library/music/Harbour Lights');
const TITLES = ['First Frost', 'Long Wave', 'Paper Lanterns', 'The Last Tram'] as const;
/** The `fLaC` marker and the STREAMINFO block. */
const STREAM_HEADER_BYTES = 42;

function findAudioOffset(flac: Buffer): number {
  let offset = 4;
  for (let isLastBlock = false; !isLastBlock; offset += 4 + flac.readUIntBE(offset + 1, 3)) {
    isLastBlock = flac.readUInt8(offset) >= 0x80;
  }
  return offset;
}

/** Returns the audio of a sample song under new tags. */
function createSong(sampleIndex: number, tags: AudioFileOptions): Buffer {
  const sampleName = fs.readdirSync(SAMPLE_DIRECTORY)[sampleIndex] ?? '';
  const sample = fs.readFileSync(path.join(SAMPLE_DIRECTORY, sampleName));
  const taggedFile = createAudioFile('flac', tags);
  return Buffer.concat([
    sample.subarray(0, STREAM_HEADER_BYTES),
    taggedFile.subarray(STREAM_HEADER_BYTES, findAudioOffset(taggedFile)),
    sample.subarray(findAudioOffset(sample)),
  ]);
}

/** The user's second device, which the preview's panel and the screenshot scenes operate. */
export function createOtherDevice(cloudDrive: SimulatedCloudDrive) {
  let albumCount = 0;
  const createTags = (album: string, title: string, trackNo: number) => ({
    title,
    trackNo,
    album,
    artist: 'The Far Shore',
    picture: createPicture(album),
  });

  return {
    /** Returns the album's title. */
    async addAlbum(): Promise<string> {
      const album = `Winter Sessions ${++albumCount}`;
      for (const [index, title] of TITLES.entries()) {
        const song = createSong(index, createTags(album, title, index + 1));
        await cloudDrive.addRemoteFile(`${album}/0${index + 1} ${title}.flac`, song);
      }
      return album;
    },

    /** Saves a newer, retitled version of a downloaded song of its own, and returns that title. */
    async addConflict(): Promise<string | null> {
      const files = await cloudDrive.listFiles();
      const file = files.find(({ name, isCloudOnly }) => !isCloudOnly && name.includes(TITLES[0]));
      if (!file) return null;
      const title = `${TITLES[0]} (edited elsewhere)`;
      const song = createSong(0, createTags(path.dirname(file.relativePath), title, 1));
      await cloudDrive.addConflict(file.relativePath, song, Date.now());
      return title;
    },
  };
}
