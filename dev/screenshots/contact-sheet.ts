import { readFile } from 'node:fs/promises';
import type { Browser } from 'playwright-core';
import type { Capture } from './capture-scene';

const MAX_COLUMN_COUNT = 5;

const STYLE = `
  body { display: inline-grid; gap: 20px; margin: 0; padding: 20px; background: #24242c; }
  figure { margin: 0; color: #d8d8e0; font: 14px/28px sans-serif; text-align: center; }
  img { display: block; margin: auto; border-radius: 24px; }`;

/** Writes one image that shows `captures` side by side, at 1 pixel a point, with their labels. */
export async function writeContactSheet(
  browser: Browser,
  captures: Capture[],
  outputPath: string,
): Promise<void> {
  const figures = await Promise.all(
    captures.map(async ({ label, viewport, outputPath: imagePath }) => {
      const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
      return `<figure><img src="${source}" width="${viewport.width}"><figcaption>${label}</figcaption></figure>`;
    }),
  );
  const columnCount = Math.min(captures.length, MAX_COLUMN_COUNT);
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><style>${STYLE}</style><body style="grid-template-columns: repeat(${columnCount}, max-content)">${figures.join('')}`,
  );
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
