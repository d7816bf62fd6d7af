import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { recipes, retiredRecipes } from '@/content';

import { drawRecipe } from './drawRecipe';
import {
  createRecipeIndexSource,
  getRecipeFileNames,
  LEARN_IMAGE_DIRECTORY,
  RECIPE_IMAGE_DIRECTORY,
  RECIPE_INDEX_PATH,
} from './imageFiles';
import { drawLearnHeaders } from './learn';
import { encodeLearnImage, encodeRecipeImages } from './rasterize';
import { assignSceneStyles, type StyledRecipe } from './sceneStyles';

const WORKER_COUNT = 2;
// A retired recipe is not redrawn, but keeps its images for the meals that refer to it.
const recipeIds = [...recipes, ...retiredRecipes].map(({ id }) => id);

async function renderRecipes(styledRecipes: StyledRecipe[]): Promise<void> {
  await mkdir(RECIPE_IMAGE_DIRECTORY, { recursive: true });
  const queue = styledRecipes.values();
  async function drainQueue(): Promise<void> {
    for (const styledRecipe of queue) {
      const images = await encodeRecipeImages(drawRecipe(styledRecipe));
      const fileNames = getRecipeFileNames(styledRecipe.recipe.id);
      await writeFile(path.join(RECIPE_IMAGE_DIRECTORY, fileNames.detail), images.detail);
      await writeFile(path.join(RECIPE_IMAGE_DIRECTORY, fileNames.thumbnail), images.thumbnail);
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, drainQueue));
}

async function renderLearnHeaders(): Promise<void> {
  await mkdir(LEARN_IMAGE_DIRECTORY, { recursive: true });
  for (const { name, svg } of drawLearnHeaders()) {
    await writeFile(path.join(LEARN_IMAGE_DIRECTORY, `${name}.webp`), await encodeLearnImage(svg));
  }
}

/** Indexes the recipes that have images, and deletes the images that have no recipe. */
async function updateRecipeIndex(): Promise<void> {
  const fileNames = await readdir(RECIPE_IMAGE_DIRECTORY);
  const renderedIds = recipeIds.filter((id) =>
    fileNames.includes(getRecipeFileNames(id).thumbnail),
  );
  const prettierOptions = {
    ...(await resolveConfig(RECIPE_INDEX_PATH)),
    filepath: RECIPE_INDEX_PATH,
  };
  await writeFile(
    RECIPE_INDEX_PATH,
    await format(createRecipeIndexSource(renderedIds), prettierOptions),
  );

  const indexedFileNames = renderedIds.flatMap((id) => Object.values(getRecipeFileNames(id)));
  for (const fileName of fileNames.filter((name) => !indexedFileNames.includes(name))) {
    await rm(path.join(RECIPE_IMAGE_DIRECTORY, fileName));
  }
}

/** Renders the recipes in `selectedIds`, or every recipe and Learn header when it is empty. */
async function renderIllustrations(selectedIds: string[]): Promise<void> {
  const unknownIds = selectedIds.filter((id) => !recipeIds.includes(id));
  if (unknownIds.length > 0) throw new Error(`Unknown recipe ids: ${unknownIds.join(', ')}`);

  const isFullRender = selectedIds.length === 0;
  const styledRecipes = assignSceneStyles(recipes).filter(
    ({ recipe }) => isFullRender || selectedIds.includes(recipe.id),
  );
  if (isFullRender) await renderLearnHeaders();
  await renderRecipes(styledRecipes);
  await updateRecipeIndex();
  console.log(`Rendered ${styledRecipes.length} recipes into ${RECIPE_IMAGE_DIRECTORY}`);
}

void renderIllustrations(process.argv.slice(2));
