import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { TODAY_STRINGS } from '@/constants/strings/today';

import { LinkRow } from '../common/LinkRow';

export function PlanLinkRow(): ReactElement {
  return (
    <LinkRow
      route={ROUTES.plan}
      icon="calendar"
      title={TODAY_STRINGS.yourPlan}
      subtitle={TODAY_STRINGS.yourPlanHint}
    />
  );
}
