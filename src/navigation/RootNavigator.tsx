import type {ReactElement, ReactNode} from 'react';
import {Portal} from 'react-native-paper';
import {useCollection} from '../lib/store/StoresContext';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {PlatformsScreen} from '../screens/Platforms/PlatformsScreen';
import {PurposePickerScreen} from '../screens/PurposePicker/PurposePickerScreen';
import {limitsScreens} from './groups/limitsScreens';
import {planScreens} from './groups/planScreens';
import {proScreens} from './groups/proScreens';
import {protectionScreens} from './groups/protectionScreens';
import {sessionScreens} from './groups/sessionScreens';
import {settingsScreens} from './groups/settingsScreens';
import {SLIDE_UP_OPTIONS, Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** With a host per screen, an open sheet cannot cover a screen that is pushed above it. */
function renderScreenLayout({children}: {children: ReactNode}): ReactElement {
  return <Portal.Host>{children}</Portal.Host>;
}

export function RootNavigator(): ReactNode {
  const {onboarded} = useCollection('settings');
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
            <Stack.Screen name="Platforms" component={PlatformsScreen} />
            <Stack.Screen
              name="PurposePicker"
              component={PurposePickerScreen}
            />
          </Stack.Group>
          {sessionScreens}
          {limitsScreens}
          {planScreens}
          {proScreens}
          {protectionScreens}
          {settingsScreens}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
