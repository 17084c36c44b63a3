import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {StackParamList} from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Slides up like a modal but stays in the stack, so that the iOS back swipe works. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
