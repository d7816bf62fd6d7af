import type { PresentationsById } from './presentation';

export const SALAD_PRESENTATIONS: PresentationsById = {
  'cinnamon-citrus-salad': { preparations: { orange: 'sliced', tangerine: 'sliced' } },
  'coconut-kachumber': { preparations: { cucumber: 'diced' } },
  'fennel-orange-olive-salad': { preparations: { orange: 'sliced' } },
  'garden-nicoise-platter': {
    mixtureIds: ['sunflower-seed', 'caper', 'shallot'],
    variant: 'mezze',
  },
  'georgian-beet-walnut-salad': { preparations: { walnut: 'chopped' } },
  'greek-village-salad': { preparations: { tomato: 'wedges', cashew: 'chopped' } },
  'miso-cucumber-ribbon-salad': { preparations: { cucumber: 'ribbons', carrot: 'ribbons' } },
  'nordic-beet-dill-salad': { mixtureIds: ['buckwheat', 'beet'] },
  'persian-jewelled-salad': { mixtureIds: ['buckwheat', 'turmeric'] },
  'sicilian-cauliflower-salad': { preparations: { cauliflower: 'riced' } },
  'smashed-cucumber-salad': { preparations: { cucumber: 'chunks' } },
  'moroccan-carrot-date-salad': { preparations: { orange: 'sliced' } },
  'shaved-brussels-pear-slaw': { preparations: { pear: 'sliced' } },
  'rainbow-crunch-salad': { preparations: { kale: 'torn' } },
};
