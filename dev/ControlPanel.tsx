import type { ReactNode } from 'react';

import { getPhoneState, phoneControls } from './phoneState';

const PERMISSION_VALUES = ['granted', 'denied'];

const CONTROLS = [
  { label: 'Network', name: 'network', values: ['online', 'offline'] },
  { label: 'App', name: 'appStatus', values: ['active', 'inactive', 'background'] },
  {
    label: 'Screen lock',
    name: 'unlockMethod',
    values: ['face', 'fingerprint', 'passcode', 'none'],
  },
  { label: 'Unlock result', name: 'unlockResult', values: ['success', 'failed', 'cancelled'] },
  { label: 'Camera', name: 'camera', values: PERMISSION_VALUES },
  { label: 'Location', name: 'location', values: PERMISSION_VALUES },
  { label: 'Notifications', name: 'notifications', values: PERMISSION_VALUES },
  { label: 'Text size after restart', name: 'textScale', values: ['1', '1.5', '2'] },
] as const;

function reinstallApp(): void {
  localStorage.clear();
  location.reload();
}

export function ControlPanel(): ReactNode {
  return (
    <>
      <h2>Simulated phone</h2>
      {CONTROLS.map(({ label, name, values }) => (
        <label key={name}>
          {label}
          <select
            defaultValue={getPhoneState()[name]}
            onChange={(event) => phoneControls.setState({ [name]: event.target.value })}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => location.reload()}>Restart app</button>
      <button onClick={reinstallApp}>Reinstall app</button>
    </>
  );
}
