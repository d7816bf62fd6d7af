import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { LINKED_ARTICLE_IDS } from '@/domain/article';

import { LinkRow } from '../common/LinkRow';

export function ComingOffLinkRow(): ReactElement {
  return (
    <LinkRow
      route={ROUTES.article(LINKED_ARTICLE_IDS.comingOff)}
      icon="book"
      title={TODAY_STRINGS.completion.comingOff}
      subtitle={TODAY_STRINGS.completion.comingOffHint}
    />
  );
}
