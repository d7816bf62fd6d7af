import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import type { LocalDate } from '@/domain/localDate';
import type { UnitSystem } from '@/domain/settings';
import { formatWeight } from '@/domain/weight/weight';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { requestConfirmation } from '@/store/overlayStore';

import { useWeightLookup } from '../queries/useWeights';
import { useRegionFormat } from '../useRegionFormat';

interface WeightToSave {
  /** The entry that is being edited, which does not count as a replacement. */
  id?: string;
  date: LocalDate;
  weightKg: number;
}

type ReplacementCheck = (weight: WeightToSave, unitSystem: UnitSystem) => Promise<boolean>;

/** The check resolves to true when the date is free, or the user agrees to replace its weight. */
export function useWeightReplacementCheck(): ReplacementCheck {
  const findWeightOnDate = useWeightLookup();
  const { formatDate } = useRegionFormat();
  const reportError = useErrorReporter(COMMON_STRINGS.writeFailed);

  async function confirmReplacement(
    weight: WeightToSave,
    unitSystem: UnitSystem,
  ): Promise<boolean> {
    const storedEntry = await findWeightOnDate(weight.date);
    if (!storedEntry || storedEntry.id === weight.id) return true;
    return requestConfirmation(
      WEIGHT_STRINGS.replace(
        formatDate(weight.date, 'dayMonth'),
        formatWeight(storedEntry.weightKg, unitSystem),
        formatWeight(weight.weightKg, unitSystem),
      ),
    );
  }

  return (weight, unitSystem) =>
    confirmReplacement(weight, unitSystem).catch((error: unknown) => {
      reportError(error);
      return false;
    });
}
