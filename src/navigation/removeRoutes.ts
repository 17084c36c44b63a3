import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type {StackParamList} from './routes';

interface StackNavigation {
  getState(): NavigationState | undefined;
  dispatch(action: NavigationAction): void;
}

/** Removes the routes called `names` from anywhere in the stack. The others stay mounted. */
export function removeRoutes(
  navigation: StackNavigation,
  names: readonly (keyof StackParamList)[],
): void {
  const state = navigation.getState();
  if (!state) {
    return;
  }
  const routes = state.routes.filter(
    route => !names.some(name => name === route.name),
  );
  if (routes.length < state.routes.length) {
    navigation.dispatch(
      CommonActions.reset({...state, routes, index: routes.length - 1}),
    );
  }
}
