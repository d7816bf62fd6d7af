import type { PresentationsById } from './presentation';

export const ENTREE_PRESENTATIONS: PresentationsById = {
  'apple-crumble-buckwheat-bowl': { mixtureIds: ['buckwheat'], preparations: { date: 'chopped' } },
  'asparagus-lemon-risotto': { mixtureIds: ['cashew', 'basil', 'buckwheat'] },
  'beet-dill-buckwheat-bowl': {
    mixtureIds: ['beet', 'buckwheat'],
    preparations: { beet: 'diced' },
  },
  'bhel-puri-lettuce-boats': { mixtureIds: ['buckwheat', 'date'] },
  'carrot-cake-overnight-oats': { mixtureIds: ['oat', 'almond-butter', 'orange'] },
  'carrot-ribbon-pad-thai': { preparations: { carrot: 'ribbons' } },
  'corn-ceviche-avocado-stack': { mixtureIds: ['avocado'], preparations: { papaya: 'diced' } },
  'coronation-cauliflower-wraps': {
    mixtureIds: ['cashew', 'dried-apricot', 'curry-powder'],
    preparations: { cauliflower: 'minced', apple: 'diced' },
  },
  'dill-and-raisin-dolmades': {
    mixtureIds: ['buckwheat', 'sunflower-seed'],
    variant: 'parcels',
  },
  'falafel-collard-wraps': { mixtureIds: ['buckwheat', 'pumpkin-seed', 'carrot', 'parsley'] },
  'fig-fennel-tart': { mixtureIds: ['cashew'] },
  'golden-laksa-noodles': { mixtureIds: ['cashew', 'coconut-milk', 'turmeric'] },
  'jerk-pineapple-bowl': { preparations: { 'red-bell-pepper': 'sliced' } },
  'lemon-poppy-seed-oats': { mixtureIds: ['oat', 'cashew', 'lemon'] },
  'mango-chia-pudding': { mixtureIds: ['coconut-milk', 'chia-seed'] },
  'moroccan-apricot-couscous': {
    preparations: { cauliflower: 'riced', carrot: 'riced' },
  },
  'muhammara-mezze-platter': {
    mixtureIds: ['red-bell-pepper', 'walnut', 'oat', 'smoked-paprika'],
    preparations: { carrot: 'sticks' },
    variant: 'mezze',
  },
  'mushroom-larb-lettuce-wraps': {
    mixtureIds: ['mushroom', 'buckwheat', 'tamari'],
    preparations: { cucumber: 'diced', mushroom: 'sliced' },
  },
  'nicoise-stuffed-tomatoes': { mixtureIds: ['sunflower-seed', 'buckwheat', 'celery-stalk'] },
  'paella-stuffed-peppers': { mixtureIds: ['buckwheat', 'turmeric', 'smoked-paprika'] },
  'parsnip-rice-nori-rolls': { mixtureIds: ['parsnip', 'hemp-seed'] },
  'persian-jewelled-parsnip-rice': {
    mixtureIds: ['parsnip', 'turmeric'],
    preparations: { parsnip: 'riced' },
  },
  'sicilian-puttanesca-ribbons': {
    mixtureIds: ['sun-dried-tomato', 'tomato'],
    preparations: { zucchini: 'ribbons' },
  },
  'sweetcorn-carbonara': {
    mixtureIds: ['corn-cob', 'hemp-seed'],
    preparations: { zucchini: 'ribbons' },
  },
  'sunflower-taco-boats': {
    mixtureIds: ['sun-dried-tomato', 'sunflower-seed', 'pumpkin-seed', 'carrot', 'chilli-powder'],
  },
  'tomato-basil-lasagne': {
    mixtureIds: ['cashew', 'hemp-seed'],
    preparations: { tomato: 'sliced' },
    variant: 'lasagne',
  },
  'turkish-kofte-platter': {
    mixtureIds: ['buckwheat', 'sun-dried-tomato', 'pumpkin-seed', 'chilli-powder'],
    variant: 'patties',
  },
  'watermelon-poke-bowl': { preparations: { cauliflower: 'riced' } },
  'zucchini-pesto-noodles': { mixtureIds: ['basil', 'pumpkin-seed', 'olive-oil'] },
  'buckwheat-bibimbap': { preparations: { kale: 'chopped' } },
};
