import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { RADII, SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../../common/AppText';

interface FactTileProps {
  label: string;
  /** Undefined shows a dash. */
  value: string | undefined;
  /** A measurement is a filled tile, and a name is an outlined one. */
  kind: 'headline' | 'measurement' | 'name';
}

const VALUE_VARIANTS = { headline: 'largeTitle', measurement: 'heading', name: 'label' } as const;

export function FactTile({ label, value, kind }: FactTileProps): ReactElement {
  const styles = useStyles();
  const isFullWidth = useIsLargeText() || kind === 'headline';
  const valueText = value ?? COMMON_STRINGS.noValue;
  const valueColor = kind === 'headline' ? 'success' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      style={[styles.tile, isFullWidth && styles.fullWidth, kind === 'name' && styles.outlined]}
    >
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
      <AppText variant={VALUE_VARIANTS[kind]} color={value ? valueColor : 'textTertiary'}>
        {valueText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  fullWidth: { flexBasis: '100%' },
  outlined: { backgroundColor: 'transparent' },
}));
