import { useNavigationContainerRef } from 'expo-router';

export type TabName = 'today' | 'recipes' | 'grocery';

interface NavigatorState {
  type?: string;
  index?: number;
  routes: readonly { state?: NavigatorState }[];
}

/** `router.canDismiss` misses a stack that a link has opened, until the next navigation. */
function hasPushedScreen(state: NavigatorState | undefined): boolean {
  if (!state) return false;
  if (state.type === 'stack' && state.routes.length > 1) return true;
  return hasPushedScreen(state.routes[state.index ?? 0]?.state);
}

/**
 * Returns the current tab to its first screen, then shows the first screen of `tabName`.
 * `router.navigate` would push a second copy of that screen onto a stack that is not at its first.
 */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useNavigationContainerRef();
  return (tabName) => {
    if (hasPushedScreen(navigation.getRootState())) navigation.dispatch({ type: 'POP_TO_TOP' });
    const params = { screen: tabName === 'today' ? 'index' : tabName, pop: true };
    navigation.dispatch({ type: 'NAVIGATE', payload: { name: `(${tabName})`, params } });
  };
}
