import { useState, useSyncExternalStore } from 'react';
import { DAY_MS, dayAt, instantAt, timeAt } from '../../core/days';
import { expireSubscription, loadSampleData } from './commands';
import { services } from './services';
import { switches } from './switches';

const ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/Chicago',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Australia/Sydney',
];
const OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'];
const TOGGLES = {
  offline: 'Offline',
  photosDenied: 'Photo access denied',
  notificationsDenied: 'Notifications denied',
  diskFull: 'Disk full',
};

const { clock, reminders } = services;
const localTime = (instant) => `${dayAt(instant, clock.zone())}T${timeAt(instant, clock.zone())}`;

function setClock({ target: { value } }) {
  const clockOffset = instantAt(...value.split('T'), clock.zone()) - Date.now();
  if (value && Number.isFinite(clockOffset)) switches.set({ clockOffset });
}

const listReminders = () =>
  reminders.scheduled.map(({ at, title }) => `${localTime(at)} ${title}`).join('\n') ||
  'None scheduled.';

export function Panel() {
  const values = useSyncExternalStore(switches.subscribe, switches.get);
  const [output, setOutput] = useState('');
  const moveClock = (days) => switches.set({ clockOffset: values.clockOffset + days * DAY_MS });
  const report = (command) =>
    command().then(
      () => setOutput('Done.'),
      (error) => setOutput(error.message),
    );
  const bound = (name) => ({
    value: values[name],
    onChange: ({ target }) => switches.set({ [name]: target.value }),
  });

  return (
    <aside className="panel" aria-label="Development">
      <h2>Development</h2>
      <button onClick={() => report(loadSampleData)}>Load sample data</button>

      <h3>Clock</h3>
      <input
        type="datetime-local"
        aria-label="Clock"
        value={localTime(clock.now())}
        onChange={setClock}
      />
      <div>
        <button onClick={() => moveClock(-1)}>−1 day</button>
        <button onClick={() => moveClock(1)}>+1 day</button>
        <button onClick={() => moveClock(7)}>+7 days</button>
        <button onClick={() => switches.set({ clockOffset: 0 })}>Now</button>
      </div>
      <select aria-label="Time zone" {...bound('zone')}>
        <option value="">This computer’s zone</option>
        {ZONES.map((zone) => (
          <option key={zone}>{zone}</option>
        ))}
      </select>

      <h3>Phone</h3>
      {Object.entries(TOGGLES).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            role="switch"
            checked={values[name]}
            onChange={({ target }) => switches.set({ [name]: target.checked })}
          />
          {label}
        </label>
      ))}
      <button onClick={() => setOutput(listReminders())}>List reminders</button>

      <h3>Store</h3>
      <label>
        Next purchase
        <select {...bound('purchaseOutcome')}>
          {OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <button onClick={() => report(expireSubscription)}>Expire the subscription</button>
      <pre>{output}</pre>
    </aside>
  );
}
