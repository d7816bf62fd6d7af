import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface GroupLabelProps {
  children: string;
}

/** The small uppercase heading above a group of rows. */
export function GroupLabel({ children }: GroupLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="textSecondary">
      {children}
    </AppText>
  );
}
