export interface NumberRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}

export function isInRange(value: number, range: NumberRange): boolean {
  return range.min <= value && value <= range.max;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createIntegerSequence(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Accepts a decimal point or comma and surrounding spaces; returns null for anything else. */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
