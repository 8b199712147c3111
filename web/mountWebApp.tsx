import '@fontsource-variable/inter/wght.css';
import './page.css';
import once from 'lodash/once';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { preloadMemberArea } from '../src/navigation/AppNavigator';
import type { Connections } from '../src/services/appServices';
import { webDevice } from '../src/services/web';
import { followReleases } from './followReleases';

export function mountWebApp(connect: () => Connections): void {
  const services = once(() => ({ ...webDevice, ...connect() }));
  // Once the app is installed, its code comes from the device and holds up no download.
  if (navigator.serviceWorker?.controller) preloadMemberArea();
  const root = document.getElementById('root');
  if (root) createRoot(root).render(<App services={services} />);
  followReleases();
}
