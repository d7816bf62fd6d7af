export const MAX_NOTE_LENGTH = 500;

/** Matches SQLite's `length()`; `String.length` counts an emoji as two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return countCodePoints(text.trim()) <= maxLength;
}

export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : trimmedText;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
