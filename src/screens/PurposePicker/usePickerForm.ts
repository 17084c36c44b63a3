import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useIsPro} from '../../hooks/useIsPro';
import {upsertById} from '../../lib/arrays';
import type {Capability, PlatformConfig} from '../../lib/config/appConfig';
import type {PinError} from '../../lib/pins/pins';
import {getPlatform} from '../../lib/platforms/platforms';
import {getPlatformProfiles} from '../../lib/profiles/profiles';
import {resolveStart, type StartError} from '../../lib/purposes/resolveStart';
import {
  selectProfile,
  type ProfileChoice,
} from '../../lib/purposes/selectProfile';
import {
  useCollection,
  useConfig,
  useStores,
} from '../../lib/store/StoresContext';
import {TIMED_BROWSE_RANGE} from '../../types/inputLimits';
import type {Profile} from '../../types/profile';
import type {SessionRequest} from '../../types/session';

interface PickerValues {
  query: string;
  creator: string;
  /** Null until edited: the handle stored on the profile then applies. */
  ownHandle: string | null;
  browseMin: number;
  profileChoice: ProfileChoice;
}

export interface PickerForm {
  platform: PlatformConfig;
  /** The platform's profiles. */
  profiles: Profile[];
  values: PickerValues;
  error: StartError | PinError | null;
  /** Also clears the error. */
  setValues(values: Partial<PickerValues>): void;
  setError(error: PinError | null): void;
  getProfile(capability: Capability): Profile | null;
  /** Returns the content of the purpose's text field. */
  getText(capability: Capability): string;
  getPlannedMin(capability: Capability): number;
  submitForm(capability: Capability, text?: string): void;
}

interface PickerFormOptions {
  platform: PlatformConfig;
  link?: string;
  onSubmit(request: SessionRequest): void;
}

export function usePickerForm({
  platform,
  link = '',
  onSubmit,
}: PickerFormOptions): PickerForm {
  const platformId = platform.id;
  const navigation = useNavigation();
  const stores = useStores();
  const config = useConfig();
  const isPro = useIsPro();
  const profiles = getPlatformProfiles(useCollection('profiles'), platformId);
  const {defaultDailyLimitMin} = useCollection('settings');
  const {defaultSessionMin} = getPlatform(
    useCollection('platforms'),
    platformId,
    defaultDailyLimitMin,
  );
  const [error, setError] = useState<PickerForm['error']>(null);
  const [values, setAllValues] = useState<PickerValues>({
    query: link,
    creator: '',
    ownHandle: null,
    browseMin: Math.min(defaultSessionMin, TIMED_BROWSE_RANGE.max),
    profileChoice: null,
  });

  function setValues(changedValues: Partial<PickerValues>): void {
    setAllValues(currentValues => ({...currentValues, ...changedValues}));
    setError(null);
  }

  function getProfile({requiresProfile}: Capability): Profile | null {
    return selectProfile(profiles, values.profileChoice, requiresProfile);
  }

  function getText(capability: Capability): string {
    switch (capability.purpose) {
      case 'following':
        return values.creator;
      case 'profile':
        return values.ownHandle ?? getProfile(capability)?.handle ?? '';
      default:
        return values.query;
    }
  }

  function getPlannedMin({purpose}: Capability): number {
    return purpose === 'timedBrowse' ? values.browseMin : defaultSessionMin;
  }

  function submitForm(
    capability: Capability,
    text = getText(capability),
  ): void {
    const {purpose, requiresProfile} = capability;
    const profile = getProfile(capability);
    if (requiresProfile && !profile) {
      navigation.navigate('SignIn', {platformId, profileId: profiles[0]?.id});
      return;
    }
    const customRules = isPro ? stores.customRules.getValue() : [];
    const result = resolveStart({
      config,
      capability,
      isSignedIn: profile !== null,
      text,
      customRules,
    });
    if (result.kind === 'error') {
      setError(result.error);
      return;
    }
    if (result.kind === 'otherPlatform') {
      navigation.dispatch(
        StackActions.replace('PurposePicker', {
          platformId: result.platformId,
          link: result.link,
        }),
      );
      return;
    }
    const {startUrl, query = null, handle} = result;
    if (purpose === 'profile' && profile && handle) {
      stores.profiles.updateValue(allProfiles =>
        upsertById(allProfiles, {...profile, handle}),
      );
    }
    onSubmit({
      platformId,
      purpose,
      profileId: profile?.id ?? null,
      startUrl,
      plannedMin: getPlannedMin(capability),
      query,
    });
  }

  return {
    platform,
    profiles,
    values,
    error,
    setValues,
    setError,
    getProfile,
    getText,
    getPlannedMin,
    submitForm,
  };
}
