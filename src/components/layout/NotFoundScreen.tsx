import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { BackHeader } from './BackHeader';
import { goBack } from './goBack';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export function NotFoundScreen(): ReactElement {
  const { title, message, action } = COMMON_STRINGS.notFound;
  return (
    <Screen hasBottomInset header={<BackHeader />}>
      <ScrollContent>
        <EmptyState title={title} message={message}>
          <Button label={action} onPress={goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
