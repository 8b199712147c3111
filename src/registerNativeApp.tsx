import memoize from 'lodash/memoize';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from './App';
import type { Connections } from './services/appServices';
import { nativeDevice } from './services/native';

export function registerNativeApp(connect: () => Connections): void {
  // Unlike `once`, this throws again when React retries a render that failed.
  const services = memoize(() => ({ ...nativeDevice, ...connect() }));
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
