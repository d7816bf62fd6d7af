import { getColorDistance, getLuminance, parseColor } from '../graphics/color';
import { createFood, getPureeColor } from './food';

function mixFoods(gramsById: Record<string, number>): string {
  return getPureeColor(Object.entries(gramsById).map(([id, grams]) => createFood(id, grams)));
}

function getChroma(color: string): number {
  return Math.max(...parseColor(color)) - Math.min(...parseColor(color));
}

describe('getPureeColor', () => {
  test('lets 40 g of beet dominate 180 g of apple', () => {
    expect(getColorDistance(mixFoods({ beet: 40, apple: 180 }), '#A01850')).toBeLessThan(30);
  });

  test('turns a banana brown with a tablespoon of cacao', () => {
    expect(getColorDistance(mixFoods({ banana: 118, 'cacao-powder': 5 }), '#6E4428')).toBeLessThan(
      30,
    );
  });

  test('turns a banana green with a cup of spinach', () => {
    expect(getColorDistance(mixFoods({ banana: 118, spinach: 30 }), '#64AA3C')).toBeLessThan(30);
  });

  test('gives berries with greens a low chroma', () => {
    expect(getChroma(mixFoods({ blueberry: 100, spinach: 30 }))).toBeLessThan(25);
  });

  test('lightens raspberries with hemp seeds', () => {
    expect(getLuminance(mixFoods({ raspberry: 120, 'hemp-seed': 40 }))).toBeGreaterThan(
      getLuminance(mixFoods({ raspberry: 120 })),
    );
  });

  test('barely changes a colour with an equal weight of water', () => {
    expect(
      getColorDistance(mixFoods({ carrot: 200, water: 200 }), mixFoods({ carrot: 200 })),
    ).toBeLessThan(10);
  });
});

describe('createFood', () => {
  test('uses the green variety when the preparation of grapes says green', () => {
    expect(createFood('grape', 100, 'green, seedless').pureeColor).toBe('#C4DA78');
  });

  test('throws for an ingredient without an appearance', () => {
    expect(() => createFood('durian', 100)).toThrow(
      'APPEARANCES has no entry for ingredientId durian',
    );
  });
});
