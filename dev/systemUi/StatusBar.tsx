import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBatteryFull} from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faSignal} from '@fortawesome/free-solid-svg-icons/faSignal';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {format} from 'date-fns/format';
import type {CSSProperties, ReactNode} from 'react';
import type {Phone} from '../phone/Phone';

function createMaskStyle({icon}: IconDefinition): CSSProperties {
  const [width, height, , , path] = icon;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><path d="${path}"/></svg>`;
  return {maskImage: `url(data:image/svg+xml;base64,${btoa(svg)})`};
}

export function StatusBar({phone}: {phone: Phone}): ReactNode {
  const timePattern = phone.settings.timeFormat === '24h' ? 'HH:mm' : 'h:mm';
  const networkIcons = phone.network.isOnline()
    ? [faSignal, faWifi]
    : [faPlane];
  return (
    // The time is generated content, so that a test's text query cannot match it.
    <div
      className="status-bar"
      aria-hidden
      data-time={format(phone.clock.getNow(), timePattern)}>
      {[...networkIcons, faBatteryFull].map(icon => (
        <div
          key={icon.iconName}
          className="status-icon"
          style={createMaskStyle(icon)}
        />
      ))}
    </div>
  );
}
