import '@fontsource-variable/inter/wght.css';
import './page.css';
import memoize from 'lodash/memoize';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { preloadMemberArea } from '../src/navigation/AppNavigator';
import type { Connections } from '../src/services/appServices';
import { webDevice } from '../src/services/web';
import { followReleases } from './followReleases';

export function mountWebApp(connect: () => Connections): void {
  // Unlike `once`, this throws again when React retries a render that failed.
  const services = memoize(() => ({ ...webDevice, ...connect() }));
  const root = document.getElementById('root');
  // Mounting starts to read the device's copy, which then goes on while the next code runs.
  if (root) flushSync(() => createRoot(root).render(<App services={services} />));
  // Once the app is installed, its code comes from the device and holds up no download.
  if (navigator.serviceWorker?.controller) preloadMemberArea();
  followReleases();
}
