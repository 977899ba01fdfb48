import { useEffect, useState } from 'react';

import { Section } from './Section';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const CLOCK_STEPS = {
  '+2 min': 2 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+24 h': 24 * HOUR_MS,
  '+72 h': 72 * HOUR_MS,
};

const Checkbox = ({ label, onChange }) => (
  <label className="checkbox">
    <input type="checkbox" onChange={event => onChange(event.target.checked)} />
    {label}
  </label>
);

export const PhoneSection = ({ standIns }) => {
  const { appState, clock, notifications, permissions, storage } = standIns;
  const [time, setTime] = useState(clock.getTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), 500);
    return () => clearInterval(timer);
  }, [clock]);

  // A user changes a permission in the system's settings and then returns to the app.
  const blockBluetooth = isBlocked => {
    permissions.setBluetoothStatus(isBlocked ? 'blocked' : 'granted');
    appState.setActive(true);
  };

  const blockNotifications = isBlocked => {
    notifications.setPermission(isBlocked ? 'denied' : 'granted');
    appState.setActive(true);
  };

  return (
    <Section title="Phone" description="Clock, permissions, storage">
      <p>Clock: {new Date(time).toLocaleString()}</p>
      {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
        <button key={label} type="button" onClick={() => clock.advanceTime(advanceMs)}>
          {label}
        </button>
      ))}
      <hr />
      <Checkbox label="Deny Bluetooth" onChange={blockBluetooth} />
      <Checkbox label="Block notifications" onChange={blockNotifications} />
      <Checkbox label="Storage full" onChange={write => storage.setFaults({ write })} />
      <p>To go offline, use the browser&apos;s network tools.</p>
    </Section>
  );
};
