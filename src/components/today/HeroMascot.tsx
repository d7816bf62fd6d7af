import type { ReactElement } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Mascot } from '../common/Mascot';

/** The mascot before day 1, sized so that the hero card's button stays in view. */
export function HeroMascot(): ReactElement {
  return <Mascot height={useIsShortWindow() ? 84 : 140} leafCount={1} />;
}
