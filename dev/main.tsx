// Browser preview: the app with stand-ins for everything native.
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { ControlPanel } from './ControlPanel';
import { previewDevice } from './device';
import { phoneControls } from './phoneState';

// Browser tests operate the simulated phone through this object.
Object.assign(globalThis, { phoneControls });

createRoot(document.querySelector('#phone') as Element).render(
  <App apiOrigin={`${location.origin}/api`} device={previewDevice} />,
);
createRoot(document.querySelector('#panel') as Element).render(<ControlPanel />);
