import * as fc from 'fast-check';

export interface Random {
  /** Inclusive of both bounds. */
  pickInteger: (min: number, max: number) => number;
  pickBoolean: (probability?: number) => boolean;
  pickElement: <Value>(values: readonly Value[]) => Value;
  pickSubset: <Value>(values: readonly Value[], probability: number) => Value[];
}

export function createRandom(seed: number): Random {
  const [integers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });

  function pickInteger(min: number, max: number): number {
    return min + (Number(integers?.next().value) % (max - min + 1));
  }

  function pickBoolean(probability = 0.5): boolean {
    return pickInteger(0, 999) < probability * 1000;
  }

  return {
    pickInteger,
    pickBoolean,
    pickElement(values) {
      const value = values[pickInteger(0, values.length - 1)];
      if (value === undefined) throw new Error('values must not be empty');
      return value;
    },
    pickSubset: (values, probability) => values.filter(() => pickBoolean(probability)),
  };
}
