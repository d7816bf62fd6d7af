import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/localDate';
import type { MealFormOptions } from '@/hooks/forms/useMealForm';
import type { WeightFormOptions } from '@/hooks/forms/useWeightForm';
import type { WorkoutFormOptions } from '@/hooks/forms/useWorkoutForm';

import { CheckInSheet } from '../checkIn/CheckInSheet';
import { MealSheet } from './MealSheet';
import { WeightSheet } from './WeightSheet';
import { WorkoutSheet } from './WorkoutSheet';

/** Holds its date, so that a sheet that is open at midnight stays on the day that it shows. */
export type LogSheetRequest =
  | { kind: 'meal'; options: MealFormOptions }
  | { kind: 'workout'; options: WorkoutFormOptions }
  | { kind: 'weight'; options: WeightFormOptions }
  | { kind: 'checkIn'; date: LocalDate };

interface LogSheetProps {
  request: LogSheetRequest;
  onClose: () => void;
}

export function LogSheet({ request, onClose }: LogSheetProps): ReactElement {
  switch (request.kind) {
    case 'meal':
      return <MealSheet {...request.options} onClose={onClose} />;
    case 'workout':
      return <WorkoutSheet {...request.options} onClose={onClose} />;
    case 'checkIn':
      return <CheckInSheet date={request.date} onClose={onClose} />;
    case 'weight':
      return <WeightSheet {...request.options} onClose={onClose} />;
  }
}
