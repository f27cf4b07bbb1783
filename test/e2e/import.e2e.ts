import path from 'node:path';
import { encodeDsf } from '../../dev/encoders/dsd-files';
import { DSD64_RATE, modulateDsd } from '../../dev/encoders/dsd-modulator';
import { writeAudioFile, writeFileWithParents } from '../support/audio-files';
import { createTemporaryDirectory } from '../support/cleanup';
import { measureOutput } from './audio-output';
import { openPreview, translate } from './open-preview';

function writeToneFile(fileName, { frequencyHz, amplitude }) {
  const getSample = (timeSeconds) => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
  const oneSecond = modulateDsd(getSample, DSD64_RATE / 8);
  const file = encodeDsf({ channels: [Buffer.concat(Array(30).fill(oneSecond))] });
  return writeFileWithParents(path.join(createTemporaryDirectory(), fileName), file);
}

async function importPaths({ app, pickFiles }, sourceLabel, paths) {
  await app
    .getByRole('button', { name: translate('importing.import') })
    .first()
    .click();
  await pickFiles(paths, () => app.getByText(sourceLabel).click());
  await app.getByRole('button', { name: translate('common.done') }).click();
}

test('an imported file, once tapped, sounds its tone at the audio output', async () => {
  const preview = await openPreview('emptyLibrary');
  const filePath = writeToneFile('Tonalité #1.dsf', { frequencyHz: 1000, amplitude: 0.25 });

  await importPaths(preview, translate('importing.files'), [filePath]);
  await preview.app.getByText('Tonalité #1').click();

  await expect
    .poll(() => measureOutput(preview.page))
    .toEqual({
      sampleRate: 88_200,
      dominantFrequencyHz: expect.closeTo(1000, -1),
      peakAmplitude: expect.closeTo(0.25, 2),
    });
});

test('an imported directory adds the songs of its subdirectories', async () => {
  const preview = await openPreview('emptyLibrary');
  const directory = path.join(createTemporaryDirectory(), 'Box Set');
  writeAudioFile(path.join(directory, 'Disc 1/a.flac'), { title: 'Overture' });
  writeAudioFile(path.join(directory, 'Disc 2/b.mp3'), { title: 'Finale' });

  await importPaths(preview, translate('importing.directory'), [directory]);

  await expect
    .poll(() => preview.app.getByText(/^(Overture|Finale)$/).allTextContents())
    .toEqual(['Finale', 'Overture']);
});
