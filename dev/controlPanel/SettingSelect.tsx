import type {ReactNode} from 'react';
import type {PhoneControls} from '../phone/PhoneControls';
import {SETTING_OPTIONS, type SettingName} from '../phone/phoneSettings';

export function SettingSelect({
  name,
  controls,
}: {
  name: SettingName;
  controls: PhoneControls;
}): ReactNode {
  const {label, values} = SETTING_OPTIONS[name];
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={controls.getStatus().settings[name]}
        onChange={event =>
          controls.updateSettings({[name]: event.target.value})
        }>
        {Object.entries(values).map(([value, valueLabel]) => (
          <option key={value} value={value}>
            {valueLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
