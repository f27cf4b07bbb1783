/** `stalled` stops at 40% until the mode changes, which lets a test look at a running download. */
export type DownloadMode = 'instant' | 'slow' | 'stalled' | 'failing';

const STEP_COUNT = 20;
const STALLED_STEP_COUNT = 8;
const SLOW_STEP_DURATION_MS = 300;

interface Download {
  stepCount: number;
  resolve(): void;
  reject(error: Error): void;
}

interface Options {
  getMode(): DownloadMode;
  reportProgress(relativePath: string, fraction: number): void;
}

/** The timing of the simulated drive's downloads. It touches no file. */
export function createSimulatedDownloads({ getMode, reportProgress }: Options) {
  const downloads = new Map<string, Download>();
  let timeout: NodeJS.Timeout | undefined;

  function failDownload(relativePath: string): void {
    downloads.get(relativePath)?.reject(new Error(`Download of path=${relativePath} failed`));
    downloads.delete(relativePath);
  }

  function advanceDownload(relativePath: string, download: Download): void {
    const mode = getMode();
    if (mode === 'failing') return failDownload(relativePath);
    const stepCounts = {
      instant: STEP_COUNT,
      slow: download.stepCount + 1,
      stalled: STALLED_STEP_COUNT,
    };
    download.stepCount = stepCounts[mode];
    reportProgress(relativePath, download.stepCount / STEP_COUNT);
    if (download.stepCount < STEP_COUNT) return;
    downloads.delete(relativePath);
    download.resolve();
  }

  function advanceDownloads(): void {
    clearTimeout(timeout);
    for (const [relativePath, download] of downloads) advanceDownload(relativePath, download);
    if (downloads.size > 0 && getMode() === 'slow') {
      timeout = setTimeout(advanceDownloads, SLOW_STEP_DURATION_MS).unref();
    }
  }

  return {
    /** Call it after the mode has changed. */
    advanceDownloads,
    failDownload,
    failDownloads: () => [...downloads.keys()].forEach(failDownload),
    runDownload: (relativePath: string) =>
      new Promise<void>((resolve, reject) => {
        downloads.set(relativePath, { stepCount: 0, resolve, reject });
        advanceDownloads();
      }),
  };
}
