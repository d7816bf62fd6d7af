import sharp, { type Sharp } from 'sharp';

import type { Size } from './graphics/svg';
import { DETAIL_SIZE, LEARN_SIZE, THUMBNAIL_SIZE_PX } from './imageFiles';

// Lighting filters alias at 1x, so the SVG is rasterised larger and scaled down.
const SUPERSAMPLING = 1.25;
const SVG_DENSITY_DPI = 72;

const THUMBNAIL_CROP: Size = { width: 584, height: 584 };
const THUMBNAIL_SIZE: Size = { width: THUMBNAIL_SIZE_PX, height: THUMBNAIL_SIZE_PX };

const DETAIL_QUALITY = 38;
const THUMBNAIL_QUALITY = 46;
const LEARN_QUALITY = 66;

async function rasterizeSvg(svg: string): Promise<Sharp> {
  const { data, info } = await sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * SUPERSAMPLING })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info });
}

/** Crops `cropSize` canvas pixels from the centre of `image`, and encodes them at `outputSize`. */
async function encodeCrop(
  image: Sharp,
  cropSize: Size,
  outputSize: Size,
  quality: number,
): Promise<Buffer> {
  const source = await image.metadata();
  const width = cropSize.width * SUPERSAMPLING;
  const height = cropSize.height * SUPERSAMPLING;
  return image
    .clone()
    .extract({ left: (source.width - width) / 2, top: (source.height - height) / 2, width, height })
    .resize(outputSize.width, outputSize.height)
    .webp({ quality, effort: 6, smartSubsample: true })
    .toBuffer();
}

export async function encodeRecipeImages(
  svg: string,
): Promise<{ detail: Buffer; thumbnail: Buffer }> {
  const image = await rasterizeSvg(svg);
  return {
    detail: await encodeCrop(image, DETAIL_SIZE, DETAIL_SIZE, DETAIL_QUALITY),
    thumbnail: await encodeCrop(image, THUMBNAIL_CROP, THUMBNAIL_SIZE, THUMBNAIL_QUALITY),
  };
}

export async function encodeLearnImage(svg: string): Promise<Buffer> {
  return encodeCrop(await rasterizeSvg(svg), LEARN_SIZE, LEARN_SIZE, LEARN_QUALITY);
}
