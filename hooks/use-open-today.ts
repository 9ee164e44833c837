import { useSessionController } from './use-player';
import { useRootNavigation } from './use-root-navigation';

/**
 * For a tap outside the app, in a component beside the root navigator. The function returns false,
 * and Today stays closed, during a session or when a screen with unsaved input refuses to close.
 */
export function useOpenToday(): () => boolean {
  const navigation = useRootNavigation();
  const sessionController = useSessionController();
  return () => {
    if (sessionController.getState().status !== 'idle') return false;
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    return navigation.getState().routes.length === 1;
  };
}
