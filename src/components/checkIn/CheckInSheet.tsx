import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { useCheckIn } from '@/hooks/queries/useCheckIns';

import { CheckInFormSheet } from './CheckInFormSheet';

interface CheckInSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Mounts the form once the stored check-in is loaded, because a form reads its defaults once. */
export function CheckInSheet({ date, onClose }: CheckInSheetProps): ReactElement | null {
  const checkIn = useCheckIn(date);
  if (checkIn === undefined) return null;
  return <CheckInFormSheet date={date} checkIn={checkIn} onClose={onClose} />;
}
