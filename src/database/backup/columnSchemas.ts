import { z } from 'zod/v3';

import { isCleanseDayNumber } from '@/domain/cleanse';
import { isLocalDate } from '@/domain/localDate';
import { isLocalTime } from '@/domain/localTime';
import type { NumberRange } from '@/domain/numbers';
import { countCodePoints, MAX_NOTE_LENGTH } from '@/domain/text';

type TextSchema = z.ZodType<string>;

/** Returns undefined, which no JSON text denotes, when `text` is not valid JSON. */
export function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodType<number> {
  return z.number().int().safe().gte(min).lte(max);
}

/** SQLite's `length()` stops at the first NUL, so text that starts with one is empty. */
export const nonEmptyTextSchema = z.string().regex(/^[^\0]/);

export function createTextSchema(maxCodePointCount: number): TextSchema {
  // The first comparison rejects very long text without splitting it into code points.
  const isWithinLimit = (text: string): boolean =>
    text.length <= 2 * maxCodePointCount && countCodePoints(text) <= maxCodePointCount;
  return nonEmptyTextSchema.refine(isWithinLimit);
}

/** A text column that holds JSON. The text itself is kept, not its parsed value. */
export function createJsonSchema(isValidValue: (value: unknown) => boolean): TextSchema {
  return z.string().refine((text) => isValidValue(parseJsonText(text)));
}

/** A JSON array of strings, all from `allowedValues` when that is given. */
export function createListSchema(allowedValues?: readonly string[]): TextSchema {
  const isAllowed = (element: unknown): boolean =>
    typeof element === 'string' && (allowedValues?.includes(element) ?? true);
  return createJsonSchema((value) => Array.isArray(value) && value.every(isAllowed));
}

export const idSchema = z.string().min(1);
export const singletonIdSchema = z.literal(1);
export const booleanSchema = z.union([z.literal(0), z.literal(1)]);
export const indexSchema = z.number().int().safe().gte(0);
export const dateSchema = z.custom<string>(isLocalDate);
export const timeSchema = z.custom<string>(isLocalTime);
export const timestampSchema = z.string().datetime();
export const dayNumberSchema = z.number().refine(isCleanseDayNumber);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullable();
