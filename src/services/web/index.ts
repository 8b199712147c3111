import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../appServices';
import { webFiles } from './files';
import { WebBitmap } from './WebBitmap';
import { WebDayInput } from './WebDayInput';

export const webDevice: DeviceServices = {
  storage: createAsyncStorage('cropmark'),
  files: webFiles,
  Bitmap: WebBitmap,
  DayInput: WebDayInput,
};
