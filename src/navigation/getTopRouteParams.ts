import type {NavigationState} from '@react-navigation/native';
import type {StackParamList} from './routes';

/** Returns the params of the stack's top route, or null when its name is not `name`. */
export function getTopRouteParams<Name extends keyof StackParamList>(
  navigation: {getState(): NavigationState | undefined},
  name: Name,
): StackParamList[Name] | null {
  const route = navigation.getState()?.routes.at(-1);
  return route?.name === name ? (route.params as StackParamList[Name]) : null;
}
