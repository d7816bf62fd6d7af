import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BACKGROUND_GRADIENT_HEIGHT } from '@/constants/tokens';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

interface PageBackgroundProps {
  children: ReactNode;
}

export function PageBackground({ children }: PageBackgroundProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <LinearGradient
        colors={[colors.backgroundGradientStart, colors.background]}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: BACKGROUND_GRADIENT_HEIGHT },
}));
