import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { sumNutrients } from '@/domain/food/nutrition';
import { sumValues } from '@/domain/numbers';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { FigureCard } from '../common/FigureCard';

interface DayTotalsCardProps {
  recipes: RecipeSummary[];
}

const STRINGS = PLAN_STRINGS.day;

export function DayTotalsCard({ recipes }: DayTotalsCardProps): ReactElement {
  const { formatInteger } = useRegionFormat();
  const totals = sumNutrients(recipes.map(({ nutrition }) => nutrition));
  const prepMinutes = sumValues(recipes.map((recipe) => recipe.prepMinutes));
  const hasJuice = recipes.some(({ category }) => category === 'juice');
  const figures = [
    { label: STRINGS.energy, value: formatInteger(totals.energyKcal) },
    { label: STRINGS.protein, value: STRINGS.grams(formatInteger(totals.proteinG)) },
    { label: STRINGS.fiber, value: STRINGS.grams(formatInteger(totals.fiberG)) },
    { label: STRINGS.prepTime, value: COMMON_STRINGS.minutes(prepMinutes) },
  ];

  return (
    <FigureCard figures={figures} caption={hasJuice ? STRINGS.totalsWithJuice : STRINGS.totals} />
  );
}
