import type { GuidelineText } from '@/domain/guideline';

import { weekFourGuidelines } from './weekFour';
import { weekOneGuidelines } from './weekOne';
import { weekThreeGuidelines } from './weekThree';
import { weekTwoGuidelines } from './weekTwo';

export const guidelineTexts: GuidelineText[] = [
  ...weekOneGuidelines,
  ...weekTwoGuidelines,
  ...weekThreeGuidelines,
  ...weekFourGuidelines,
];
