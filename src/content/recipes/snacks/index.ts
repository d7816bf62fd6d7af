import type { Recipe } from '@/domain/recipe/recipe';

import { bitesAndBars } from './bitesAndBars';
import { dips } from './dips';
import { fingerFood } from './fingerFood';
import { fruitTreats } from './fruitTreats';
import { puddings } from './puddings';
import { savouryNibbles } from './savouryNibbles';

export const snackRecipes: Recipe[] = [
  ...bitesAndBars,
  ...dips,
  ...fingerFood,
  ...fruitTreats,
  ...puddings,
  ...savouryNibbles,
];
