import {useState, type ReactNode} from 'react';
import {
  findProfileLimit,
  getPlatformProfiles,
} from '../../lib/profiles/profiles';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {LabelStep} from './LabelStep';
import {ProfileLimitStep} from './ProfileLimitStep';
import {SignInPage} from './SignInPage';
import type {ProfileIdentity} from './useSignInPage';

export function SignInScreen({
  route: {
    params: {platformId, profileId},
  },
}: RouteProps<'SignIn'>): ReactNode {
  const {clock, device, webContainers} = useServices();
  const profiles = getPlatformProfiles(useCollection('profiles'), platformId);
  const [identity, setIdentity] = useState<ProfileIdentity | undefined>(() =>
    profiles.find(({id}) => id === profileId),
  );

  function handleLabel(label: string): void {
    const createdAt = clock.getNow().toISOString();
    setIdentity({id: device.createUuid(), platformId, label, createdAt});
  }

  if (identity) {
    return <SignInPage identity={identity} />;
  }
  const limit = findProfileLimit(
    profiles.length,
    webContainers.isIsolationSupported(),
  );
  if (limit) {
    return <ProfileLimitStep limit={limit} />;
  }
  return (
    <LabelStep
      platformId={platformId}
      otherProfiles={profiles}
      onSubmit={handleLabel}
    />
  );
}
