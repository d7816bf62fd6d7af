import type { PresentationsById } from './presentation';

export const PUREE_PRESENTATIONS: PresentationsById = {
  'ajo-blanco-with-grapes': { preparations: { cucumber: 'peeled', almond: 'blanched, sliced' } },
  'garden-gazpacho': { preparations: { cucumber: 'diced' } },
  'korean-sesame-noodle-soup': { preparations: { cucumber: 'noodles' } },
  'miso-broth-with-daikon-and-nori': { preparations: { cucumber: 'noodles' } },
  'mint-choc-chip-bowl': {
    mixtureIds: ['spinach', 'banana', 'mint'],
    preparations: { date: 'chopped' },
  },
  'smoky-sweetcorn-chowder': { preparations: { 'red-bell-pepper': 'diced' } },
  'summer-soupe-au-pistou': {
    preparations: { zucchini: 'diced', carrot: 'diced', asparagus: 'sliced' },
  },
  'thai-coconut-and-lemongrass-soup': { preparations: { zucchini: 'noodles' } },
  'watermelon-gazpacho': { preparations: { cucumber: 'diced' } },
  'moroccan-carrot-and-apricot-soup': { preparations: { 'dried-apricot': 'chopped' } },
  'peach-melba-bowl': { preparations: { almond: 'sliced' } },
  'papaya-coconut-bowl': { preparations: { papaya: 'sliced' } },
};
