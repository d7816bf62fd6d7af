import type { ReactElement } from 'react';

import { ENERGY_LEVEL_LABELS } from '@/constants/strings/checkIn';
import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { SUMMARY_STRINGS } from '@/constants/strings/summary';
import type { CheckIn } from '@/domain/checkIn';

import { EnergyMeter } from '../checkIn/EnergyMeter';
import { ListRow } from '../common/ListRow';

interface CheckInNoteRowProps {
  checkIn: CheckIn;
  dayNumber: number;
  onEdit: () => void;
}

export function CheckInNoteRow({ checkIn, dayNumber, onEdit }: CheckInNoteRowProps): ReactElement {
  const energy = SUMMARY_STRINGS.checkIns.energy(ENERGY_LEVEL_LABELS[checkIn.energyLevel]);
  return (
    <ListRow
      title={joinDetails(COMMON_STRINGS.day(dayNumber), energy)}
      subtitle={checkIn.note ?? undefined}
      leading={<EnergyMeter energyLevel={checkIn.energyLevel} />}
      onPress={onEdit}
    />
  );
}
