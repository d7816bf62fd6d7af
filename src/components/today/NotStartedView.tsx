import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { LINKED_ARTICLE_IDS } from '@/domain/article';

import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { HeroCard } from './HeroCard';
import { HeroMascot } from './HeroMascot';
import { PlanLinkRow } from './PlanLinkRow';

interface NotStartedViewProps {
  isAfterAbandon: boolean;
  onStart: () => void;
}

const STRINGS = TODAY_STRINGS.start;

export function NotStartedView({ isAfterAbandon, onStart }: NotStartedViewProps): ReactElement {
  return (
    <>
      <HeroCard
        illustration={<HeroMascot />}
        title={STRINGS.title}
        message={isAfterAbandon ? STRINGS.afterAbandon : STRINGS.message}
      >
        <Button label={STRINGS.action} onPress={onStart} />
      </HeroCard>
      <RowGroup>
        <PlanLinkRow />
        <LinkRow
          route={ROUTES.article(LINKED_ARTICLE_IDS.suitability)}
          icon="heart"
          color="favourite"
          title={ONBOARDING_STRINGS.suitability}
          subtitle={STRINGS.suitabilityHint}
        />
      </RowGroup>
    </>
  );
}
