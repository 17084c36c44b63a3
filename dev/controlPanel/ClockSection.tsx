import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import {format} from 'date-fns/format';
import type {ReactNode} from 'react';
import type {PhoneControls} from '../phone/PhoneControls';

const FAST_FORWARD_MINUTES = [1, 5];

export function ClockSection({controls}: {controls: PhoneControls}): ReactNode {
  const {nowMs} = controls.getStatus();

  function setLocalTime(text: string): void {
    // The value is empty while the field is incomplete.
    if (text) {
      controls.setClock(new Date(text).getTime());
    }
  }

  return (
    <section>
      <h2>Clock</h2>
      <label>
        {format(nowMs, 'EEE')}
        <input
          aria-label="Date and time"
          type="datetime-local"
          value={format(nowMs, "yyyy-MM-dd'T'HH:mm")}
          onChange={event => setLocalTime(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button onClick={() => controls.setClock(nowMs + millisecondsInHour)}>
          +1 hour
        </button>
        <button onClick={() => controls.setClock(nowMs + millisecondsInDay)}>
          +1 day
        </button>
        <button onClick={() => controls.setClock(Date.now())}>Real time</button>
      </div>
      <div className="buttons">
        {FAST_FORWARD_MINUTES.map(minutes => (
          <button
            key={minutes}
            onClick={() =>
              controls.advanceTime(minutes * millisecondsInMinute)
            }>
            Run timer {minutes} min
          </button>
        ))}
      </div>
    </section>
  );
}
