import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../appServices';
import { nativeFiles } from './files';
import { NativeBitmap } from './NativeBitmap';
import { NativeDayInput } from './NativeDayInput';

export const nativeDevice: DeviceServices = {
  storage: createAsyncStorage('cropmark'),
  files: nativeFiles,
  Bitmap: NativeBitmap,
  DayInput: NativeDayInput,
};
