import {LimitEditorScreen} from '../../screens/LimitEditor/LimitEditorScreen';
import {RoutineEditorScreen} from '../../screens/RoutineEditor/RoutineEditorScreen';
import {SLIDE_UP_OPTIONS, Stack} from '../Stack';

export const limitsScreens = (
  <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
    <Stack.Screen name="LimitEditor" component={LimitEditorScreen} />
    <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
  </Stack.Group>
);
