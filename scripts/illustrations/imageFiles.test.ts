import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { recipes, retiredRecipes } from '@/content';

import {
  getRecipeFileNames,
  LEARN_IMAGE_DIRECTORY,
  RECIPE_IMAGE_DIRECTORY,
  RECIPE_INDEX_PATH,
} from './imageFiles';

const MAX_TOTAL_BYTES = 7_000_000;

const fileNames = readdirSync(RECIPE_IMAGE_DIRECTORY);
const expectedFileNames = [...recipes, ...retiredRecipes].flatMap(({ id }) =>
  Object.values(getRecipeFileNames(id)),
);

function getFilePaths(directory: string): string[] {
  return readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

async function getDistinctSizes(filePaths: string[]): Promise<string[]> {
  const metadata = await Promise.all(filePaths.map((filePath) => sharp(filePath).metadata()));
  return [...new Set(metadata.map(({ width, height }) => `${width}x${height}`))].sort();
}

describe('recipe image files', () => {
  test('include a detail image and a thumbnail for every recipe', () => {
    expect(expectedFileNames.filter((fileName) => !fileNames.includes(fileName))).toEqual([]);
  });

  test('include no image without a recipe', () => {
    expect(fileNames.filter((fileName) => !expectedFileNames.includes(fileName))).toEqual([]);
  });

  test('include no two images with identical bytes', () => {
    const hashes = getFilePaths(RECIPE_IMAGE_DIRECTORY).map((filePath) =>
      createHash('sha256').update(readFileSync(filePath)).digest('hex'),
    );

    expect(
      fileNames.filter((_, index) => hashes.filter((hash) => hash === hashes[index]).length > 1),
    ).toEqual([]);
  });

  test('decode to the thumbnail size or the detail size', async () => {
    expect(await getDistinctSizes(getFilePaths(RECIPE_IMAGE_DIRECTORY))).toEqual([
      '264x264',
      '800x640',
    ]);
  });

  test('total at most 7 MB together with the Learn headers', () => {
    const filePaths = [
      ...getFilePaths(RECIPE_IMAGE_DIRECTORY),
      ...getFilePaths(LEARN_IMAGE_DIRECTORY),
    ];

    expect(
      filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0),
    ).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});

describe('RECIPE_IMAGES', () => {
  test('requires the images of exactly the recipes in the catalogue', () => {
    const requiredFileNames = readFileSync(RECIPE_INDEX_PATH, 'utf8').match(/[\w-]+\.webp/g);

    expect(requiredFileNames?.sort()).toEqual([...expectedFileNames].sort());
  });
});

describe('Learn header files', () => {
  test('decode to 900x420', async () => {
    expect(await getDistinctSizes(getFilePaths(LEARN_IMAGE_DIRECTORY))).toEqual(['900x420']);
  });
});
