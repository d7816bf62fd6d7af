import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { recipes } from '@/content/recipes';
import { RECIPE_CATEGORIES, type Recipe } from '@/domain/recipe/recipe';

import {
  getRecipeFileNames,
  PROJECT_DIRECTORY,
  RECIPE_IMAGE_DIRECTORY,
  THUMBNAIL_SIZE_PX,
} from './imageFiles';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/contact-sheets');
const COLUMN_COUNT = 7;
const CELL_WIDTH = THUMBNAIL_SIZE_PX + 8;
const CELL_HEIGHT = THUMBNAIL_SIZE_PX + 28;

async function renderContactSheet(sheetRecipes: Recipe[], outputPath: string): Promise<void> {
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height = Math.ceil(sheetRecipes.length / COLUMN_COUNT) * CELL_HEIGHT;
  const cells = sheetRecipes.map(({ id }, index) => ({
    id,
    input: path.join(RECIPE_IMAGE_DIRECTORY, getRecipeFileNames(id).thumbnail),
    left: (index % COLUMN_COUNT) * CELL_WIDTH,
    top: Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT,
  }));
  const labels = cells.map(
    ({ id, left, top }) => `<text x="${left}" y="${top + THUMBNAIL_SIZE_PX + 17}">${id}</text>`,
  );
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="15" fill="white">
    <rect width="100%" height="100%" fill="#120F1F"/>${labels.join('')}</svg>`;
  await sharp(Buffer.from(background)).composite(cells).jpeg({ quality: 90 }).toFile(outputPath);
}

/** Writes one sheet of thumbnails for each category, in title order. */
async function renderContactSheets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const category of RECIPE_CATEGORIES) {
    const sheetRecipes = recipes
      .filter((recipe) => recipe.category === category)
      .sort((first, second) => first.title.localeCompare(second.title, 'en'));
    await renderContactSheet(sheetRecipes, path.join(OUTPUT_DIRECTORY, `${category}.jpg`));
  }
  console.log(`Wrote contact sheets into ${OUTPUT_DIRECTORY}`);
}

void renderContactSheets();
