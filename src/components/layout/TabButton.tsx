import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TabButtonProps {
  title: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ title, icon, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      // iOS shows a large label on long press, in place of scaling the bar.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} size={22} color={isSelected ? 'accent' : 'textTertiary'} />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textTertiary'}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.tabBar,
  },
  selectedIndicator: { backgroundColor: colors.tabIndicator },
  title: { fontFamily: FONT_FAMILIES.semiBold },
}));
