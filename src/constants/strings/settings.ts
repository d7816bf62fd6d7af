import type { ThemePreference, UnitSystem } from '@/domain/settings';

import { formatCount } from './common';

export const SETTINGS_STRINGS = {
  title: 'Settings',
  groups: {
    preferences: 'Preferences',
    cleanse: 'Your cleanse',
    data: 'Your data',
    about: 'Health and about',
  },
  waterGoal: {
    label: 'Water goal',
    glassSize: (volume: string) => `${volume} a glass`,
    value: (glassCount: number) => formatCount(glassCount, 'glass', 'glasses'),
    decrease: 'Decrease water goal',
    increase: 'Increase water goal',
  },
  theme: 'Theme',
  foodPreferences: 'Food preferences',
  reminders: 'Reminders',
  remindersHint: 'Daily guide, water and evening prep',
  startDateEditable: 'Change it until day 1',
  startDateFixed: 'Fixed once day 1 begins',
  abandon: {
    action: 'Abandon cleanse',
    hint: 'Stop now and keep your logs',
    plannedHint: 'Call it off before it starts',
    confirmation: {
      title: 'Abandon this cleanse?',
      message:
        'It is always fine to stop. Everything you logged stays in Progress. This cleanse cannot be resumed, but you can start a new one at any time.',
      confirmLabel: 'Abandon',
      cancelLabel: 'Keep going',
      isDestructive: true,
    },
    done: 'Cleanse ended. Your logs are kept in Progress.',
  },
  dataFootnote:
    'Upbeet has no account, so your data lives on this phone. Keep a backup somewhere else too.',
  about: 'About Upbeet',
  aboutHint: 'Content, privacy and credits',
  version: (version: string) => `Version ${version}`,
};

export const UNIT_SYSTEM_HINTS: Record<UnitSystem, string> = {
  standard: 'Pounds and fluid ounces',
  metric: 'Kilograms and millilitres',
};

export const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const ABOUT_SECTIONS = [
  {
    id: 'content',
    heading: 'The content',
    paragraphs: [
      'The recipes, daily guides and articles were written by an AI model. They have not been kitchen-tested or reviewed by a clinician. Nutrition figures are estimates.',
    ],
  },
  {
    id: 'privacy',
    heading: 'What leaves your phone',
    paragraphs: [
      'A fruit’s name, sent to Fruityvice when you open its nutrition facts. Like any website, Fruityvice also sees your internet address.',
      'The files and lists that you choose to share.',
      'Your phone’s own backup to iCloud or Google, if you have it turned on.',
      'Nothing else: there are no accounts, adverts or analytics.',
    ],
  },
  {
    id: 'credits',
    heading: 'Credits',
    paragraphs: [
      'Nutrition data: USDA National Nutrient Database for Standard Reference, Release 28.',
      'Fruit facts: Fruityvice.',
      'Typeface: Google Sans, under the SIL Open Font License.',
      'Icons: Ionicons, under the MIT License.',
    ],
  },
] as const;
