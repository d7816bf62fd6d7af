import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ShoppingScreen } from '@/components/shopping/ShoppingScreen';
import { CLEANSE_WEEK_COUNT } from '@/domain/cleanse';
import { createIntegerSequence } from '@/domain/numbers';

const WEEK_NUMBERS = createIntegerSequence(1, CLEANSE_WEEK_COUNT);

export default function ShoppingRoute(): ReactElement {
  const { week } = useLocalSearchParams<{ week?: string }>();
  const weekNumber = week === undefined ? null : Number(week);
  if (weekNumber !== null && !WEEK_NUMBERS.includes(weekNumber)) return <NotFoundScreen />;
  return <ShoppingScreen weekNumber={weekNumber} />;
}
