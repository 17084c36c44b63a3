import type {ReactNode} from 'react';
import {INSTALLED_APPS} from '../fakes/installedApps';
import type {PhoneControls} from '../phone/PhoneControls';
import type {SettingName} from '../phone/phoneSettings';
import {usePolling} from '../usePolling';
import {ClockSection} from './ClockSection';
import {SettingSelect} from './SettingSelect';

function Sections({controls}: {controls: PhoneControls}): ReactNode {
  const {isForeground, scheduledReminders, settings} = controls.getStatus();
  const isAndroid = settings.os === 'android';
  const renderSettings = (...names: SettingName[]): ReactNode =>
    names.map(name => (
      <SettingSelect key={name} name={name} controls={controls} />
    ));

  return (
    <div className="sections">
      <section>
        <h2>Device</h2>
        {renderSettings('os', 'language', 'timeFormat', 'network')}
      </section>
      <ClockSection controls={controls} />
      <section>
        <h2>Apps</h2>
        {isAndroid && renderSettings('accessibility')}
        <label>
          Native app
          <select
            value=""
            onChange={event => controls.launchNativeApp(event.target.value)}>
            <option value="">Launch…</option>
            {INSTALLED_APPS.map(({packageName, label}) => (
              <option key={packageName} value={packageName}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <div className="buttons">
          {isForeground ? (
            <button onClick={() => controls.goToLauncher()}>
              Leave Errand
            </button>
          ) : (
            <button onClick={() => controls.returnToApp()}>
              Return to Errand
            </button>
          )}
          <button onClick={() => controls.relaunchApp()}>
            Kill and reopen
          </button>
        </div>
      </section>
      <section>
        <h2>Data</h2>
        {renderSettings('storage')}
        <div className="buttons">
          <button onClick={() => controls.loadSampleData()}>
            Load sample data
          </button>
          <button onClick={() => controls.resetPhone()}>Reset phone</button>
        </div>
      </section>
      <section>
        <h2>Reminders</h2>
        {renderSettings('notifications', 'notificationPrompt')}
        {isAndroid && renderSettings('exactAlarms')}
        <button
          disabled={scheduledReminders.length === 0}
          onClick={() => controls.fireNextReminder()}>
          Fire the next reminder ({scheduledReminders.length})
        </button>
      </section>
      <section>
        <h2>Web view</h2>
        {isAndroid && renderSettings('webProfiles')}
        {renderSettings('pageLoad')}
        <button onClick={() => controls.crashRenderer()}>
          Crash the renderer
        </button>
      </section>
      <section>
        <h2>Billing</h2>
        {renderSettings('store', 'purchaseOutcome')}
        <button onClick={() => controls.deliverReceipt()}>
          Complete or renew the purchase
        </button>
        <button onClick={() => controls.expireSubscription()}>
          Move the clock past expiry
        </button>
      </section>
    </div>
  );
}

export function ControlPanel({
  phoneFrame,
}: {
  phoneFrame: HTMLIFrameElement;
}): ReactNode {
  const rerender = usePolling();
  const controls = phoneFrame.contentWindow?.phoneControls;
  return (
    <div onChange={rerender} onClick={rerender}>
      <h1>Errand preview</h1>
      <p>
        The real app and server, on a simulated phone with mock platform sites.
      </p>
      {controls ? <Sections controls={controls} /> : <p>Starting the phone…</p>}
    </div>
  );
}
