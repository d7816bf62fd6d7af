import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { TODAY_STRINGS } from '@/constants/strings/today';

import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { Celebration } from './Celebration';
import { ComingOffLinkRow } from './ComingOffLinkRow';
import { HeroCard } from './HeroCard';

interface CompletedViewProps {
  cleanseId: string;
  onStart: () => void;
}

const STRINGS = TODAY_STRINGS.completion;

export function CompletedView({ cleanseId, onStart }: CompletedViewProps): ReactElement {
  return (
    <>
      <HeroCard illustration={<Celebration />} title={STRINGS.title} message={STRINGS.message}>
        <Button
          label={STRINGS.viewSummary}
          onPress={() => router.navigate(ROUTES.summary(cleanseId))}
        />
        <Button label={STRINGS.startAgain} variant="secondary" onPress={onStart} />
      </HeroCard>
      <RowGroup>
        <ComingOffLinkRow />
      </RowGroup>
    </>
  );
}
