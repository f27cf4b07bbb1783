import { defineConfig } from 'vitest/config';

// These checks run Expo's build tools, which takes minutes, so `npm test` leaves them to CI.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    globals: true,
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 900_000,
    projects: [
      { extends: true, test: { name: 'tools', include: ['*.check.ts'] } },
      {
        extends: true,
        test: {
          name: 'prebuild',
          include: ['prebuild/*.check.ts'],
          globalSetup: ['prebuild/global-setup.ts'],
        },
      },
    ],
  },
});
