import sharp, { type Sharp, type WebpOptions } from 'sharp';

import { DETAIL_SIZE, LEARN_SIZE, THUMBNAIL_SIZE_PX } from './imageFiles';

// Lighting filters alias at 1x, so the SVG is rasterised larger and scaled down.
const SUPERSAMPLING = 1.25;
const SVG_DENSITY_DPI = 72;
const THUMBNAIL_CROP_PX = 584;

const DETAIL_QUALITY = 44;
const THUMBNAIL_QUALITY = 54;
const LEARN_QUALITY = 76;

function createWebpOptions(quality: number): WebpOptions {
  return { quality, effort: 6, smartSubsample: true };
}

async function rasterizeSvg(svg: string): Promise<Sharp> {
  const { data, info } = await sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * SUPERSAMPLING })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info });
}

export async function encodeRecipeImages(
  svg: string,
): Promise<{ detail: Buffer; thumbnail: Buffer }> {
  const image = await rasterizeSvg(svg);
  const crop = {
    left: ((DETAIL_SIZE.width - THUMBNAIL_CROP_PX) / 2) * SUPERSAMPLING,
    top: ((DETAIL_SIZE.height - THUMBNAIL_CROP_PX) / 2) * SUPERSAMPLING,
    width: THUMBNAIL_CROP_PX * SUPERSAMPLING,
    height: THUMBNAIL_CROP_PX * SUPERSAMPLING,
  };
  return {
    detail: await image
      .clone()
      .resize(DETAIL_SIZE)
      .webp(createWebpOptions(DETAIL_QUALITY))
      .toBuffer(),
    thumbnail: await image
      .extract(crop)
      .resize(THUMBNAIL_SIZE_PX)
      .webp(createWebpOptions(THUMBNAIL_QUALITY))
      .toBuffer(),
  };
}

export async function encodeLearnImage(svg: string): Promise<Buffer> {
  return (await rasterizeSvg(svg))
    .resize(LEARN_SIZE)
    .webp(createWebpOptions(LEARN_QUALITY))
    .toBuffer();
}
