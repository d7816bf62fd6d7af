import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: require('@assets/fonts/GoogleSans-Regular.ttf'),
  [FONT_FAMILIES.semiBold]: require('@assets/fonts/GoogleSans-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('@assets/fonts/GoogleSans-Bold.ttf'),
  ...Ionicons.font,
};
