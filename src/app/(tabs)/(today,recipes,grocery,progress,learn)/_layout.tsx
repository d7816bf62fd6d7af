import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/layout/ScreenStack';

/** The first screen of each tab's stack. The routes beside this file open within any tab. */
export const unstable_settings = {
  today: { anchor: 'index' },
  recipes: { anchor: 'recipes' },
  grocery: { anchor: 'grocery' },
  progress: { anchor: 'progress' },
  learn: { anchor: 'learn' },
};

export default function TabStackLayout(): ReactElement {
  return <ScreenStack />;
}
