import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MASCOT_VIEW_BOX } from '@/constants/mascotGeometry';

import { drawMascot, drawMascotSilhouette } from './drawMascot';

interface IdentityImage {
  fileName: string;
  sizePx: number;
  /** SVG markup on a 100 x 100 canvas. */
  markup: string;
  /** The App Store rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/identity');

// The safe zone of an adaptive icon is a circle of 66 dp on a 108 dp canvas, or 61%.
const ADAPTIVE_HEIGHT_PERCENT = 57;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#6A35CF"/><stop offset="1" stop-color="#25124A"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

function centerMascot(markup: string, heightPercent: number): string {
  const { x, y, width, height } = MASCOT_VIEW_BOX;
  const offset = `${-x - width / 2} ${-y - height / 2}`;
  return `<g transform="translate(50 50) scale(${heightPercent / height}) translate(${offset})">${markup}</g>`;
}

const IDENTITY_IMAGES: IdentityImage[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markup: BACKGROUND + centerMascot(drawMascot(), 84),
    isOpaque: true,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 512,
    markup: centerMascot(drawMascot(), ADAPTIVE_HEIGHT_PERCENT),
  },
  { fileName: 'adaptive-background.png', sizePx: 512, markup: BACKGROUND, isOpaque: true },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 512,
    markup: centerMascot(drawMascotSilhouette(), ADAPTIVE_HEIGHT_PERCENT),
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    markup: centerMascot(drawMascotSilhouette(), 96),
  },
  { fileName: 'splash-icon.png', sizePx: 768, markup: centerMascot(drawMascot(), 92) },
];

async function renderIdentity(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, sizePx, markup, isOpaque } of IDENTITY_IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${markup}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIdentity();
