import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FRUIT_FACTS_STRINGS as STRINGS,
  FRUIT_NUTRIENT_LABELS,
} from '@/constants/strings/fruitFacts';
import type { CorrectedFacts, FruitNutrientKey } from '@/domain/food/fruitFacts';

import { pageStyles } from '../../layout/pageStyles';
import { FactTile } from './FactTile';

interface FactGridProps {
  /** Undefined while loading, which keeps the layout and shows no values. */
  facts: CorrectedFacts | undefined;
}

const NUTRIENT_ORDER: FruitNutrientKey[] = ['calories', 'carbohydrates', 'sugar', 'protein', 'fat'];

export function FactGrid({ facts }: FactGridProps): ReactElement {
  function formatNutrient(key: FruitNutrientKey): string | undefined {
    const amount = facts?.nutritions[key];
    return typeof amount === 'number' ? STRINGS.amount(key, amount) : undefined;
  }

  return (
    <View aria-hidden={!facts} style={pageStyles.wrappingRow}>
      {NUTRIENT_ORDER.map((key) => (
        <FactTile
          key={key}
          kind={key === 'calories' ? 'headline' : 'measurement'}
          label={FRUIT_NUTRIENT_LABELS[key]}
          value={formatNutrient(key)}
        />
      ))}
      <FactTile kind="name" label={STRINGS.family} value={facts?.family} />
      <FactTile kind="name" label={STRINGS.genus} value={facts?.genus} />
    </View>
  );
}
