import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { BitmapProps } from './bitmap';
import type { CardTokeniser } from './cardTokeniser';
import type { DayInputProps } from './dayInput';
import type { FileServices } from './files';
import type { FirebaseServices } from './firebase';

/** What differs between a native app and a browser. */
export interface DeviceServices {
  storage: AsyncStorage;
  files: FileServices;
  Bitmap: ComponentType<BitmapProps>;
  DayInput: ComponentType<DayInputProps>;
}

/** What differs between one deployment and another. */
export interface Connections {
  firebase: FirebaseServices;
  /** Without one, Card is not offered. */
  cardTokeniser?: CardTokeniser;
}

export type AppServices = DeviceServices & Connections;

let handedIn: AppServices | undefined;

export function provideServices(services: AppServices): void {
  handedIn = services;
}

export function appServices(): AppServices {
  if (!handedIn) throw new Error('The entry point has not handed in its services yet');
  return handedIn;
}
