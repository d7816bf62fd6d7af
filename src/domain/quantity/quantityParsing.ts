import { parseDecimalInput } from '@/domain/numbers';
import { foldText, getInflections } from '@/domain/textFolding';

import {
  GRAMS_PER_OUNCE,
  METRIC_UNIT_RATIO,
  MILLILITRES_PER_TEASPOON,
  OUNCES_PER_POUND,
  TEASPOONS_PER_FLUID_OUNCE,
} from './measureFormat';
import { convertAmount, type UnitFamily } from './quantity';

/** Units that add up only with themselves, as singular and plural. */
export const PACKAGE_UNIT_PLURALS = {
  bag: 'bags',
  bottle: 'bottles',
  box: 'boxes',
  bunch: 'bunches',
  can: 'cans',
  head: 'heads',
  jar: 'jars',
  pack: 'packs',
  punnet: 'punnets',
  tin: 'tins',
} as const;

type PackageUnit = keyof typeof PACKAGE_UNIT_PLURALS;

export interface ParsedQuantity {
  /** In the base unit of `family`: pieces, teaspoons, grams or packages. */
  amount: number;
  family: UnitFamily | PackageUnit;
  /** Spoons, cups and counts are neutral: they do not choose the unit system of a total. */
  notation: 'metric' | 'standard' | 'neutral';
}

type UnitRow = [
  names: string[],
  amount: number,
  family: ParsedQuantity['family'],
  notation: ParsedQuantity['notation'],
];

const UNIT_ROWS: UnitRow[] = [
  [['', 'x', 'pc', 'piece'], 1, 'count', 'neutral'],
  [['pinch'], convertAmount(1, 'pinch', 'tsp'), 'volume', 'neutral'],
  [['tsp', 'teaspoon'], 1, 'volume', 'neutral'],
  [['tbsp', 'tbs', 'tablespoon'], convertAmount(1, 'tbsp', 'tsp'), 'volume', 'neutral'],
  [['cup'], convertAmount(1, 'cup', 'tsp'), 'volume', 'neutral'],
  [['fl oz', 'floz', 'fluid ounce'], TEASPOONS_PER_FLUID_OUNCE, 'volume', 'standard'],
  [['ml', 'millilitre', 'milliliter'], 1 / MILLILITRES_PER_TEASPOON, 'volume', 'metric'],
  [['l', 'litre', 'liter'], METRIC_UNIT_RATIO / MILLILITRES_PER_TEASPOON, 'volume', 'metric'],
  [['g', 'gr', 'gram'], 1, 'weight', 'metric'],
  [['kg', 'kilo', 'kilogram'], METRIC_UNIT_RATIO, 'weight', 'metric'],
  [['oz', 'ounce'], GRAMS_PER_OUNCE, 'weight', 'standard'],
  [['lb', 'pound'], GRAMS_PER_OUNCE * OUNCES_PER_POUND, 'weight', 'standard'],
  ...(Object.keys(PACKAGE_UNIT_PLURALS) as PackageUnit[]).map((name): UnitRow => [
    [name],
    1,
    name,
    'neutral',
  ]),
];

const UNITS_BY_NAME = new Map<string, ParsedQuantity>(
  UNIT_ROWS.flatMap(([names, amount, family, notation]) =>
    names.flatMap(getInflections).map((name) => [name, { amount, family, notation }] as const),
  ),
);

const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;
const NUMBER_AND_UNIT = /^([\d.,/ ]+)([a-z. ]*)$/;
const MIXED_FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?([1-9]\d*)$/;
/** "1,250" is either 1.25 or 1250, so it is not read as a number. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** Rewrites "1½" as "1 1/2". NFKD gives the digits around a fraction slash, U+2044. */
function expandFractionGlyphs(text: string): string {
  return text
    .replace(FRACTION_GLYPH, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/\u2044/g, '/');
}

function parseNumber(text: string): number | null {
  const fractionMatch = MIXED_FRACTION.exec(text);
  if (!fractionMatch) return AMBIGUOUS_COMMA.test(text) ? null : parseDecimalInput(text);
  const [, wholePart = '0', numerator, denominator] = fractionMatch;
  return Number(wholePart) + Number(numerator) / Number(denominator);
}

/** Returns null unless `text` is one positive number followed by a known unit or by nothing. */
export function parseQuantity(text: string): ParsedQuantity | null {
  const match = NUMBER_AND_UNIT.exec(foldText(expandFractionGlyphs(text)));
  if (!match) return null;
  const [, numberText = '', unitText = ''] = match;
  const value = parseNumber(numberText.trim());
  const unit = UNITS_BY_NAME.get(unitText.replace(/\./g, '').trim());
  if (!unit || value === null || value === 0 || !Number.isFinite(value)) return null;
  return { ...unit, amount: value * unit.amount };
}
