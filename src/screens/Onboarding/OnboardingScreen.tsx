import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {toggleItem} from '../../lib/arrays';
import {
  enablePlatform,
  getEnabledPlatforms,
} from '../../lib/platforms/platforms';
import {useStores} from '../../lib/store/StoresContext';
import {DEFAULT_SETTINGS} from '../../types/settings';
import {LimitStep} from './LimitStep';
import {PlatformsStep} from './PlatformsStep';
import {PurposesStep} from './PurposesStep';
import {WelcomeStep} from './WelcomeStep';

type StepName = 'WelcomeStep' | 'PurposesStep' | 'PlatformsStep' | 'LimitStep';

const Steps = createNativeStackNavigator<Record<StepName, undefined>>();

/** Holds the choices above the steps, so that going back keeps them. */
export function OnboardingScreen(): ReactNode {
  const stores = useStores();
  const [platformIds, setPlatformIds] = useState(() =>
    getEnabledPlatforms(stores.platforms.getValue()).map(({id}) => id),
  );
  const [dailyLimitMin, setDailyLimitMin] = useState(
    DEFAULT_SETTINGS.defaultDailyLimitMin,
  );

  function finishOnboarding(): void {
    stores.platforms.updateValue(platforms =>
      platformIds.reduce(
        (result, id) => enablePlatform(result, id, dailyLimitMin),
        platforms,
      ),
    );
    stores.settings.updateValue(settings => ({
      ...settings,
      onboarded: true,
      defaultDailyLimitMin: dailyLimitMin,
    }));
  }

  return (
    <Steps.Navigator screenOptions={{headerShown: false}}>
      <Steps.Screen name="WelcomeStep">
        {({navigation}) => (
          <WelcomeStep onContinue={() => navigation.navigate('PurposesStep')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="PurposesStep">
        {({navigation}) => (
          <PurposesStep
            onContinue={() => navigation.navigate('PlatformsStep')}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="PlatformsStep">
        {({navigation}) => (
          <PlatformsStep
            selectedIds={platformIds}
            onToggle={id => setPlatformIds(ids => toggleItem(ids, id))}
            onContinue={() => navigation.navigate('LimitStep')}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="LimitStep">
        {() => (
          <LimitStep
            dailyLimitMin={dailyLimitMin}
            onChange={setDailyLimitMin}
            onContinue={finishOnboarding}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
