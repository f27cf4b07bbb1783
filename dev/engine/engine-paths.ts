import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');
export const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'modules/audio-engine');
export const FFMPEG_BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/ffmpeg/host');
export const ENGINE_BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/engine');
export const ADDON_PATH = join(ENGINE_BUILD_DIRECTORY, 'clarino-engine.node');
export const DSP_TESTS_PATH = join(ENGINE_BUILD_DIRECTORY, 'cmake/dsp-tests');
