import once from 'lodash/once';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from './App';
import type { Connections } from './services/appServices';
import { nativeDevice } from './services/native';

export function registerNativeApp(connect: () => Connections): void {
  const services = once(() => ({ ...nativeDevice, ...connect() }));
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
