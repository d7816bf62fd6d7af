import type { Recipe } from '@/domain/recipe/recipe';

import { chowdersAndBroths } from './chowdersAndBroths';
import { fruitSoups } from './fruitSoups';
import { gazpachos } from './gazpachos';
import { greenSoups } from './greenSoups';
import { rootSoups } from './rootSoups';

export const soupRecipes: Recipe[] = [
  ...chowdersAndBroths,
  ...fruitSoups,
  ...gazpachos,
  ...greenSoups,
  ...rootSoups,
];
