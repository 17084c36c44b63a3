import {AppLimitEditorScreen} from '../../screens/AppLimitEditor/AppLimitEditorScreen';
import {AppPickerScreen} from '../../screens/AppPicker/AppPickerScreen';
import {AppProtectionScreen} from '../../screens/AppProtection/AppProtectionScreen';
import {InterceptScreen} from '../../screens/Intercept/InterceptScreen';
import {ProtectionDisclosureScreen} from '../../screens/ProtectionDisclosure/ProtectionDisclosureScreen';
import {SLIDE_UP_OPTIONS, Stack} from '../Stack';

export const protectionScreens = (
  <>
    <Stack.Screen name="AppProtection" component={AppProtectionScreen} />
    <Stack.Screen
      name="Intercept"
      component={InterceptScreen}
      options={{animation: 'none'}}
    />
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen
        name="ProtectionDisclosure"
        component={ProtectionDisclosureScreen}
      />
      <Stack.Screen name="AppPicker" component={AppPickerScreen} />
      <Stack.Screen name="AppLimitEditor" component={AppLimitEditorScreen} />
    </Stack.Group>
  </>
);
