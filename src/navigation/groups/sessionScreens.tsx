import {ProfilesScreen} from '../../screens/Profiles/ProfilesScreen';
import {SessionScreen} from '../../screens/Session/SessionScreen';
import {SignInScreen} from '../../screens/SignIn/SignInScreen';
import {SLIDE_UP_OPTIONS, Stack} from '../Stack';

/** From iOS 26, a swipe anywhere would close the screen, also across a carousel in the page. */
const EDGE_SWIPE_OPTIONS = {fullScreenGestureEnabled: false};

export const sessionScreens = (
  <>
    <Stack.Screen name="Profiles" component={ProfilesScreen} />
    <Stack.Group screenOptions={EDGE_SWIPE_OPTIONS}>
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Group>
  </>
);
