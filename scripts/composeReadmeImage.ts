import sharp from 'sharp';

import { THEME_COLORS } from '@/constants/tokens';

const SCREENSHOT_NAMES = [
  'dark/today-day-9',
  'light/recipes-list',
  'dark/recipe-detail',
  'light/plan-current-week',
  'dark/progress-day-9',
];

void sharp(
  SCREENSHOT_NAMES.map((name) => `dist/screenshots/${name}.png`),
  {
    join: { across: SCREENSHOT_NAMES.length, shim: 24, background: THEME_COLORS.dark.textTertiary },
  },
)
  .resize({ width: 2000 })
  .webp({ quality: 85 })
  .toFile('docs/screens.webp');
