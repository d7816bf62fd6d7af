import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import type { WeightEntry } from '@/domain/weight/weight';
import type { WeightHistory } from '@/hooks/queries/useProgress';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { WeighInRow } from './WeighInRow';

interface WeighInSectionProps {
  history: WeightHistory;
  onAdd: () => void;
  onEdit: (entry: WeightEntry) => void;
}

const STRINGS = PROGRESS_STRINGS.weighIns;

export function WeighInSection({ history, onAdd, onEdit }: WeighInSectionProps): ReactElement {
  const { cleanse, range, recentWeighIns, listedEntryCount } = history;
  const { formatInteger } = useRegionFormat();
  const params = { range, cleanseId: cleanse?.id };
  return (
    <>
      <SectionHeader title={STRINGS.title}>
        <Button label={STRINGS.add} icon="add" size="small" onPress={onAdd} />
      </SectionHeader>
      {listedEntryCount === 0 ? (
        <Card>
          <AppText color="textSecondary">{STRINGS.emptyTitle}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {recentWeighIns.map((weighIn) => (
            <WeighInRow
              key={weighIn.entry.id}
              weighIn={weighIn}
              cleanse={cleanse}
              onEdit={onEdit}
            />
          ))}
          {listedEntryCount > recentWeighIns.length && (
            <Button
              label={STRINGS.showAll(formatInteger(listedEntryCount))}
              variant="text"
              size="small"
              onPress={() => router.navigate({ pathname: ROUTES.weighIns, params })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
