import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PageBackground } from './PageBackground';
import { ScrollContent } from './ScrollContent';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

/** Depends on neither the database nor the router, so it can replace either. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <PageBackground>
      <ScrollContent style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
        <EmptyState title={title} message={message}>
          <Button label={COMMON_STRINGS.tryAgain} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </PageBackground>
  );
}
