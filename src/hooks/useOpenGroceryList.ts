import { useNavigationContainerRef } from 'expo-router';

/**
 * Returns the current tab to its first screen and shows the grocery list. `router.navigate` would
 * push a second list onto a Grocery stack that is not at its first screen.
 */
export function useOpenGroceryList(): () => void {
  const navigation = useNavigationContainerRef();
  return () => {
    const params = { screen: 'grocery', pop: true };
    navigation.dispatch({ type: 'POP_TO_TOP' });
    navigation.dispatch({ type: 'NAVIGATE', payload: { name: '(grocery)', params } });
  };
}
