// Renders the app icons and the splash image from the logo: `npx tsx dev/tools/generate-icons.ts`.
import path from 'node:path';
import { colors, gradients } from '@/theme';
import { logoGeometry } from '@/theme/logo';
import { launchChromium } from '../preview/automation/chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');

interface IconDefinition {
  name: string;
  sizePx: number;
  /** The logo's share of the image width. */
  logoFraction: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of 61% of its width.
const ICONS: IconDefinition[] = [
  { name: 'icon', sizePx: 1024, logoFraction: 0.66, hasBackground: true },
  { name: 'adaptive-icon', sizePx: 1024, logoFraction: 0.44 },
  { name: 'monochrome-icon', sizePx: 1024, logoFraction: 0.44, isMonochrome: true },
  { name: 'notification-icon', sizePx: 96, logoFraction: 0.92, isMonochrome: true },
  { name: 'splash-icon', sizePx: 1024, logoFraction: 0.9 },
];

function createIconHtml({ logoFraction, hasBackground, isMonochrome }: IconDefinition): string {
  const { viewBox, arcPaths, strokeWidth, dot, gradientLine: line } = logoGeometry;
  const background = hasBackground
    ? `radial-gradient(110% 110% at 20% 0%, ${colors.violet}66, transparent), ${colors.background}`
    : 'transparent';
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="${viewBox}" style="width: ${logoFraction * 100}vw">
      <linearGradient id="arcs" gradientUnits="userSpaceOnUse"
        x1="${line.x1}" y1="${line.y1}" x2="${line.x2}" y2="${line.y2}">
        <stop offset="0" stop-color="${gradients.logo[0]}" />
        <stop offset="1" stop-color="${gradients.logo[1]}" />
      </linearGradient>
      <path d="${arcPaths.join(' ')}" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round"
        stroke="${isMonochrome ? colors.white : 'url(#arcs)'}" />
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${colors.white}" />
    </svg>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${icon.name}.png`),
        omitBackground: !icon.hasBackground,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
