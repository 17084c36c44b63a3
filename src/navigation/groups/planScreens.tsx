import {CheckInEditorScreen} from '../../screens/CheckInEditor/CheckInEditorScreen';
import {DraftEditorScreen} from '../../screens/DraftEditor/DraftEditorScreen';
import {SLIDE_UP_OPTIONS, Stack} from '../Stack';

export const planScreens = (
  <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
    <Stack.Screen name="CheckInEditor" component={CheckInEditorScreen} />
    <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
  </Stack.Group>
);
