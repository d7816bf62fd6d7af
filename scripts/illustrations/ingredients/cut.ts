/** In order of precedence: "sliced into ribbons" is a ribbon, not a slice. */
const CUT_PATTERNS = [
  ['ribbon', /ribbon/],
  ['shredded', /grate|shred|spiralis|julienne|matchstick|noodle|strip/],
  ['baton', /baton|stick|spear/],
  ['minced', /finely (diced|chopped)|minced|riced|pulsed|crushed/],
  ['diced', /dice|cube|chop|chunk/],
  ['wedge', /wedge|segment|quarter/],
  ['sliced', /slice|shave|round|coin|ring|half-moon/],
  ['halved', /halve/],
] as const;

export type Cut = (typeof CUT_PATTERNS)[number][0];

/** The knife cut that a recipe's `preparation` text names, if it names one. */
export function parseCut(preparation = ''): Cut | undefined {
  return CUT_PATTERNS.find(([, pattern]) => pattern.test(preparation.toLowerCase()))?.[0];
}
