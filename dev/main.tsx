// Browser preview: the app with stand-ins for everything native.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { ControlPanel } from './ControlPanel';
import { previewDevice } from './device';
import { DEFAULT_PHONE_STATE, phoneControls, type PhoneState } from './phoneState';
import { simulateTextScale } from './textScale';

const phoneElement = document.querySelector('#phone') as Element;
const phoneRoot = createRoot(phoneElement);
const app = <App apiOrigin={`${location.origin}/api`} device={previewDevice} />;

/** Starts the app anew on the given storage and state, in a fraction of a page load's time. */
function resetPhone(storage: Record<string, string>, state: Partial<PhoneState>): void {
  // Locking stops the previous session's sync.
  phoneControls.setState({ appStatus: 'background' });
  flushSync(() => phoneRoot.render(null));
  localStorage.clear();
  Object.assign(localStorage, storage);
  phoneControls.setState({ ...DEFAULT_PHONE_STATE, ...state });
  phoneRoot.render(app);
}

// Browser tests operate the simulated phone through these.
Object.assign(globalThis, { phoneControls, resetPhone });

simulateTextScale(phoneElement);
phoneRoot.render(app);
createRoot(document.querySelector('#panel') as Element).render(<ControlPanel />);
