import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../src/services/Permission';
import type { FakeServices } from '../fakes/createFakeServices';
import { PERMISSION_OPTIONS } from '../fakes/deviceOptions';
import type { FakePermission } from '../fakes/FakePermission';
import {
  emitMovement,
  moveClock,
  MOVEMENTS,
  runInBackground,
  walkSteps,
  type MovementName,
} from './deviceActions';

const CLOCK_STEPS_MINUTES = {
  '+1 minute': 1,
  '+10 minutes': 10,
  '+1 hour': 60,
  '+1 day': 1_440,
  '+1 week': 10_080,
};
const PERMISSION_STATUSES: PermissionStatus[] = [
  'undetermined',
  'granted',
  'denied',
  'unavailable',
];

export function DeviceControls({ services }: { services: FakeServices }) {
  const [movementName, setMovementName] = useState<MovementName>('Still');
  const { displayed, scheduled } = services.notifications;

  useEffect(() => {
    const intervalId = setInterval(() => {
      emitMovement(services, movementName);
      services.notifications.deliverDueNotifications();
    }, 1_000);
    return () => clearInterval(intervalId);
  }, [movementName, services]);

  function setPermissionStatus(service: FakePermission, permissionStatus: string) {
    runInBackground(services, () => Object.assign(service, { permissionStatus }));
  }

  return (
    <>
      <fieldset>
        <legend>Movement</legend>
        <button onClick={() => walkSteps(services, 100)}>Walk 100 steps</button>
        <button onClick={() => walkSteps(services, 1_000)}>Walk 1,000 steps</button>
        <label>
          Keep moving
          <select
            value={movementName}
            onChange={({ target }) => setMovementName(target.value as MovementName)}
          >
            {Object.keys(MOVEMENTS).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      </fieldset>
      <fieldset>
        <legend>Clock: {services.clock.getCurrentTime().toLocaleString()}</legend>
        {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minuteCount]) => (
          <button key={label} onClick={() => moveClock(services, minuteCount * 60_000)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSION_OPTIONS.map(({ label, serviceName }) => (
          <label key={label}>
            {label}
            <select
              value={services[serviceName].permissionStatus}
              onChange={({ target }) => setPermissionStatus(services[serviceName], target.value)}
            >
              {PERMISSION_STATUSES.map(status => (
                <option key={status}>{status}</option>
              ))}
            </select>
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>
          Notifications ({displayed.length} posted, {scheduled.length} scheduled)
        </legend>
        {displayed.map(({ topic, title, body }, index) => (
          <button
            key={index}
            className="notification"
            onClick={() => services.notifications.pressNotification(topic)}
          >
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </fieldset>
    </>
  );
}
