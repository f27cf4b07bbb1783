import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Writes a file under the app's `res` directory. `resourcePath` is relative to that directory. */
export const withAndroidResource: ConfigPlugin<{
  resourcePath: string;
  readContent: (projectRoot: string) => string | Promise<Buffer>;
}> = (config, { resourcePath, readContent }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { platformProjectRoot, projectRoot } = mod.modRequest;
      const outputPath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, await readContent(projectRoot));
      return mod;
    },
  ]);
