import type {ReactNode} from 'react';
import {SettingSelect} from '../controlPanel/SettingSelect';
import type {Phone} from '../phone/Phone';
import type {PhoneControls} from '../phone/PhoneControls';

interface Props {
  phone: Phone;
  controls: PhoneControls;
}

function SystemSettings({phone, controls}: Props): ReactNode {
  return (
    <>
      <h1>Mock system settings</h1>
      <SettingSelect name="notifications" controls={controls} />
      {phone.device.os === 'android' && (
        <>
          <SettingSelect name="exactAlarms" controls={controls} />
          <SettingSelect name="accessibility" controls={controls} />
        </>
      )}
    </>
  );
}

function Launcher({phone, controls}: Props): ReactNode {
  return (
    <>
      <h1>Mock launcher</h1>
      <div className="launcher">
        {phone.appProtection.installedApps.map(
          ({packageName, label, iconUri}) => (
            <button
              key={packageName}
              onClick={() => controls.launchNativeApp(packageName)}>
              <img src={iconUri} alt="" />
              {label}
            </button>
          ),
        )}
      </div>
    </>
  );
}

function ForegroundScreen({phone, controls}: Props): ReactNode {
  const {systemScreen, appProtection} = phone;
  if (systemScreen?.kind === 'settings') {
    return <SystemSettings phone={phone} controls={controls} />;
  }
  if (systemScreen?.kind === 'browser') {
    return (
      <>
        <h1>Mock system browser</h1>
        <p>{systemScreen.url}</p>
      </>
    );
  }
  const app = appProtection.installedApps.find(
    ({packageName}) => packageName === appProtection.foregroundPackage,
  );
  return app ? (
    <>
      <img src={app.iconUri} alt="" />
      <h1>Mock {app.label} app</h1>
    </>
  ) : (
    <Launcher phone={phone} controls={controls} />
  );
}

/** Covers Errand while it is in the background. */
export function OtherApp({phone, controls}: Props): ReactNode {
  return (
    <div className="other-app">
      <main>
        <ForegroundScreen phone={phone} controls={controls} />
      </main>
      <nav>
        <button onClick={() => controls.goToLauncher()}>Launcher</button>
        <button onClick={() => controls.returnToApp()}>Return to Errand</button>
      </nav>
    </div>
  );
}
