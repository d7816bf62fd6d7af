import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '@/constants/tokens';
import { createIntegerSequence } from '@/domain/numbers';

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/google-sans'));
const OUTPUT_DIRECTORY = 'assets/fonts';

const SOURCE_WEIGHTS = {
  [FONT_FAMILIES.regular]: '400Regular',
  [FONT_FAMILIES.semiBold]: '600SemiBold',
  [FONT_FAMILIES.bold]: '700Bold',
};

/** Latin, punctuation, fractions and signs. Other characters fall back to the system font. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2009, 0x202f],
  [0x2150, 0x215e],
  [0x2212, 0x2212],
] as const;

async function subsetFonts(): Promise<void> {
  const characters = String.fromCodePoint(
    ...CODE_POINT_RANGES.flatMap(([first, last]) => createIntegerSequence(first, last)),
  );
  for (const [familyName, weight] of Object.entries(SOURCE_WEIGHTS)) {
    const source = await readFile(path.join(SOURCE_DIRECTORY, weight, `GoogleSans_${weight}.ttf`));
    const subset = await subsetFont(source, characters, { targetFormat: 'sfnt' });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${familyName}.ttf`), subset);
  }
  await copyFile(
    path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
  );
}

void subsetFonts();
