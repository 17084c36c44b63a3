import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import type {ReactNode} from 'react';
import {App} from '../src/App';
import {createPreviewServices} from './phone/createPreviewServices';
import {loadPhone, savePhone} from './phone/persistence';
import {PhoneControls} from './phone/PhoneControls';
import {SafeAreaProvider} from './systemUi/SafeAreaProvider';
import {SystemUi} from './systemUi/SystemUi';

const DUE_EVENT_INTERVAL_MS = 1_000;

const FONTS = {
  'PlusJakartaSans-Medium': require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  'PlusJakartaSans-SemiBold': require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  'PlusJakartaSans-Bold': require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
  'PlusJakartaSans-ExtraBold': require('../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};

const phone = loadPhone();
const services = createPreviewServices(phone);
const controls = new PhoneControls(phone);

window.phoneControls = controls;
window.addEventListener('pagehide', () => savePhone(phone));
setInterval(() => controls.deliverDueEvents(), DUE_EVENT_INTERVAL_MS);

function Preview(): ReactNode {
  const [areFontsLoaded] = useFonts(FONTS);
  return (
    <SafeAreaProvider os={phone.device.os}>
      {areFontsLoaded && <App services={services} />}
      <SystemUi phone={phone} controls={controls} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Preview);
