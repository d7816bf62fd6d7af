import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ShoppingScreen } from '@/components/shopping/ShoppingScreen';
import { CLEANSE_WEEK_NUMBERS } from '@/domain/cleanse';

export default function ShoppingRoute(): ReactElement {
  const { week } = useLocalSearchParams<{ week?: string }>();
  const weekNumber = week === undefined ? null : Number(week);
  if (weekNumber !== null && !CLEANSE_WEEK_NUMBERS.includes(weekNumber)) return <NotFoundScreen />;
  return <ShoppingScreen weekNumber={weekNumber} />;
}
