import type { ReactElement, ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** `radio` for one of several, `checkbox` for a toggle. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isInset?: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
    />
  );
}
