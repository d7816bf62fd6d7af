import { ingredients } from '@/content/ingredients';

import { APPEARANCES } from './index';

describe('APPEARANCES', () => {
  test('has an entry for exactly the ingredients in the catalogue', () => {
    expect(Object.keys(APPEARANCES).sort()).toEqual(ingredients.map(({ id }) => id).sort());
  });
});
