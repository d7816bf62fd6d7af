import type { PresentationsById } from './presentation';

export const SNACK_PRESENTATIONS: PresentationsById = {
  'apple-rounds-with-seed-butter': { mixtureIds: ['sunflower-seed-butter'] },
  'apricot-falafel-poppers': {
    mixtureIds: ['sunflower-seed', 'pumpkin-seed', 'carrot', 'cumin'],
    preparations: { parsley: 'chopped', 'dried-apricot': 'chopped' },
  },
  'avocado-and-mango-nori-cones': { variant: 'cones' },
  'banana-sushi': {
    mixtureIds: ['sunflower-seed-butter', 'cacao-powder'],
    variant: 'coatedSlices',
  },
  'celery-with-miso-almond-butter': { mixtureIds: ['almond-butter', 'miso'] },
  'cucumber-rounds-with-herb-cream': { mixtureIds: ['cashew'], preparations: { radish: 'minced' } },
  'endive-with-pear-and-walnut': {
    mixtureIds: ['pear', 'walnut'],
    preparations: { pear: 'diced' },
  },
  'fruit-skewers-with-lime-cream': { preparations: { pineapple: 'chunks' } },
  'halva-stuffed-dates': { mixtureIds: ['tahini'], preparations: { pistachio: 'chopped' } },
  'pesto-stuffed-tomatoes': { mixtureIds: ['basil', 'pumpkin-seed'] },
  'raspberry-and-almond-tartlets': {
    mixtureIds: ['raspberry'],
    preparations: { almond: 'sliced' },
    variant: 'tartlets',
  },
  'sikil-pak-with-pepper-scoops': { preparations: { 'yellow-bell-pepper': 'wedges' } },
  'strawberry-cheesecake-jars': { mixtureIds: ['cashew', 'lemon'] },
  'street-corn-lettuce-cups': { mixtureIds: ['avocado', 'corn-cob', 'hemp-seed'] },
  'sunflower-ranch-with-crudites': { mixtureIds: ['sunflower-seed', 'water'] },
  'sweetcorn-guacamole': { preparations: { kohlrabi: 'wedges' } },
  'watermelon-and-olive-skewers': { preparations: { pistachio: 'chopped' } },
  'zucchini-hummus-with-carrots': { preparations: { zucchini: 'peeled', carrot: 'sliced' } },
  'zucchini-pizza-bites': { mixtureIds: ['sun-dried-tomato', 'cherry-tomato'] },
};
