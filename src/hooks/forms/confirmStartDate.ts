import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { getStatusOnDate } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { requestConfirmation } from '@/store/overlayStore';

/** Asks first when a cleanse that starts on `startDate` would already be over. */
export async function confirmStartDate(
  startDate: LocalDate,
  currentDate: LocalDate,
): Promise<boolean> {
  if (getStatusOnDate(startDate, currentDate) !== 'completed') return true;
  return requestConfirmation(ONBOARDING_STRINGS.alreadyOver);
}
