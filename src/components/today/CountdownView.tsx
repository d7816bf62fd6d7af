import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { LINKED_ARTICLE_IDS } from '@/domain/article';
import type { Cleanse } from '@/domain/cleanse';
import { countDaysBetween } from '@/domain/localDate';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { PreferencesPromptCard } from '../preferences/PreferencesPromptCard';
import { PrepareTonightCard } from '../preparation/PrepareTonightCard';
import { HeroCard } from './HeroCard';
import { HeroMascot } from './HeroMascot';
import { PlanLinkRow } from './PlanLinkRow';

interface CountdownViewProps {
  cleanse: Cleanse;
}

const STRINGS = TODAY_STRINGS.countdown;

export function CountdownView({ cleanse }: CountdownViewProps): ReactElement {
  const { formatDate } = useRegionFormat();
  const remainingDayCount = countDaysBetween(useCurrentDate(), cleanse.startDate);
  return (
    <>
      <HeroCard
        illustration={<HeroMascot />}
        title={STRINGS.title(remainingDayCount)}
        message={STRINGS.message(formatDate(cleanse.startDate, 'weekdayDayMonth'))}
      >
        <Button
          label={STRINGS.shop}
          icon="basket"
          onPress={() => router.navigate(ROUTES.shopping)}
        />
      </HeroCard>
      <PrepareTonightCard cleanse={cleanse} />
      <PreferencesPromptCard />
      <RowGroup>
        <PlanLinkRow />
        <LinkRow
          route={ROUTES.article(LINKED_ARTICLE_IDS.weekBefore)}
          icon="leaf"
          color="success"
          title={STRINGS.weekBefore}
          subtitle={STRINGS.weekBeforeHint}
        />
        <LinkRow
          route={ROUTES.guideline(1, cleanse.id)}
          icon="sunny"
          color="workout"
          title={STRINGS.firstDay}
          subtitle={STRINGS.firstDayHint}
        />
      </RowGroup>
    </>
  );
}
