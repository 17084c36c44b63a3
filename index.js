import {registerRootComponent} from 'expo';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {App} from './src/App';
import {createNativeServices} from './src/lib/native/createNativeServices';
import {reloadOnTimeZoneChange} from './src/lib/native/reloadOnTimeZoneChange';

const services = createNativeServices();
reloadOnTimeZoneChange();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
