import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {Portal} from 'react-native-paper';
import {useCollection} from '../lib/store/StoresContext';
import {AboutScreen} from '../screens/About/AboutScreen';
import {AppLimitEditorScreen} from '../screens/AppLimitEditor/AppLimitEditorScreen';
import {AppPickerScreen} from '../screens/AppPicker/AppPickerScreen';
import {AppProtectionScreen} from '../screens/AppProtection/AppProtectionScreen';
import {BackupScreen} from '../screens/Backup/BackupScreen';
import {BlockRulesScreen} from '../screens/BlockRules/BlockRulesScreen';
import {CheckInEditorScreen} from '../screens/CheckInEditor/CheckInEditorScreen';
import {DraftEditorScreen} from '../screens/DraftEditor/DraftEditorScreen';
import {InterceptScreen} from '../screens/Intercept/InterceptScreen';
import {LanguageScreen} from '../screens/Language/LanguageScreen';
import {LegalDocumentScreen} from '../screens/LegalDocument/LegalDocumentScreen';
import {LicensesScreen} from '../screens/Licenses/LicensesScreen';
import {LimitEditorScreen} from '../screens/LimitEditor/LimitEditorScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {PaywallScreen} from '../screens/Paywall/PaywallScreen';
import {PlatformsScreen} from '../screens/Platforms/PlatformsScreen';
import {ProfilesScreen} from '../screens/Profiles/ProfilesScreen';
import {ProtectionDisclosureScreen} from '../screens/ProtectionDisclosure/ProtectionDisclosureScreen';
import {PurposePickerScreen} from '../screens/PurposePicker/PurposePickerScreen';
import {RoutineEditorScreen} from '../screens/RoutineEditor/RoutineEditorScreen';
import {RuleEditorScreen} from '../screens/RuleEditor/RuleEditorScreen';
import {SessionScreen} from '../screens/Session/SessionScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {ThemeScreen} from '../screens/Theme/ThemeScreen';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** Slides up like a modal but stays in the stack, so that the iOS back swipe works. */
const SLIDE_UP_OPTIONS = {animation: 'slide_from_bottom'} as const;
/** From iOS 26, a swipe anywhere would close the screen, also across a carousel in the page. */
const EDGE_SWIPE_OPTIONS = {fullScreenGestureEnabled: false};

const ONBOARDED_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="AppProtection" component={AppProtectionScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="BlockRules" component={BlockRulesScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="Profiles" component={ProfilesScreen} />
    <Stack.Screen name="Theme" component={ThemeScreen} />
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen name="AppLimitEditor" component={AppLimitEditorScreen} />
      <Stack.Screen name="AppPicker" component={AppPickerScreen} />
      <Stack.Screen name="CheckInEditor" component={CheckInEditorScreen} />
      <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
      <Stack.Screen name="LimitEditor" component={LimitEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Platforms" component={PlatformsScreen} />
      <Stack.Screen
        name="ProtectionDisclosure"
        component={ProtectionDisclosureScreen}
      />
      <Stack.Screen name="PurposePicker" component={PurposePickerScreen} />
      <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
    </Stack.Group>
    <Stack.Group screenOptions={EDGE_SWIPE_OPTIONS}>
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Group>
    <Stack.Screen
      name="Intercept"
      component={InterceptScreen}
      options={{animation: 'none'}}
    />
  </>
);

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
        ONBOARDED_SCREENS
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
