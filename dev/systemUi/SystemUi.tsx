import {type CSSProperties, type ReactNode, useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Phone} from '../phone/Phone';
import type {PhoneControls} from '../phone/PhoneControls';
import {usePolling} from '../usePolling';
import {OtherApp} from './OtherApp';
import {StatusBar} from './StatusBar';

/** Everything that the operating system draws over Errand. Styled by public/phone.css. */
export function SystemUi({
  phone,
  controls,
}: {
  phone: Phone;
  controls: PhoneControls;
}): ReactNode {
  const {appLifecycle, reminders} = phone;
  const insets = useSafeAreaInsets();
  const rerender = usePolling();
  useEffect(() => appLifecycle.subscribe(rerender), [appLifecycle, rerender]);

  function openReminder(id: string): void {
    controls.returnToApp();
    reminders.tapReminder(id);
  }

  const insetVariables = {'--top-inset': `${insets.top}px`} as CSSProperties;
  return (
    <div
      className="system-ui"
      style={insetVariables}
      onChange={rerender}
      onClick={rerender}>
      {!appLifecycle.isForeground() && (
        <OtherApp phone={phone} controls={controls} />
      )}
      <StatusBar phone={phone} />
      {insets.bottom > 0 && <div className="home-indicator" />}
      <div className="notifications">
        {reminders.state.delivered.map(({id, text}) => (
          <div key={id} className="notification">
            <button data-testid="notification" onClick={() => openReminder(id)}>
              <b>{text.title}</b>
              {text.body}
            </button>
            <button
              aria-label="Clear notification"
              onClick={() => reminders.dismissReminder(id)}>
              ×
            </button>
          </div>
        ))}
      </div>
    </div>
  );
}
