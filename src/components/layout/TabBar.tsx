import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type AccessibilityProps } from 'react-native';

import { TABS } from '@/constants/tabs';
import { SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { TabButton } from './TabButton';

/** iOS has no trait for `tablist` or `tab`. VoiceOver names the children of a `tabbar` as tabs. */
const ROLE_PROPS: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    // The selected tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View {...ROLE_PROPS} style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, title, icon, selectedIcon }) => (
        <TabButton
          key={routeName}
          title={title}
          icon={routeName === selectedRouteName ? selectedIcon : icon}
          isSelected={routeName === selectedRouteName}
          onPress={() => selectTab(routeName)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
}));
