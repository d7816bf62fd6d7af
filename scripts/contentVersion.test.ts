import * as content from '@/content';
import { CONTENT_VERSION } from '@/content/version';

import { computeContentVersion } from './contentVersion';

test('CONTENT_VERSION matches the content; update it with `npm run content:version`', () => {
  expect(CONTENT_VERSION).toBe(computeContentVersion(content));
});

test('changes the version when a recipe is removed', () => {
  const reducedContent = { ...content, recipes: content.recipes.slice(1) };

  expect(computeContentVersion(reducedContent)).not.toBe(computeContentVersion(content));
});
