import type {
  acceptFontCall,
  acceptProfileCall,
  acceptTemplateImageCall,
} from '../../../domain/templates/contracts';
import { LIMITS } from '../../../domain/limits';
import type { Handler } from '../common/feature';
import { readUpload } from '../files/upload';
import { inspectFont } from '../fonts/inspectFont';
import { inspectProfile } from '../pdf/colourProfiles';
import { storeAsset, UNTIL_USED } from './assets';
import { storePrintImage } from './storePrintImage';

export const acceptFont: Handler<typeof acceptFontCall> = async (call, input) => {
  const { file, bytes } = await readUpload(call, input.fileId);
  const name = (inspectFont(bytes).name.trim() || file.name).slice(0, LIMITS.nameLength);
  const font = { ...UNTIL_USED, name: file.name, contentType: 'font/sfnt' };
  return { name, fileId: await storeAsset(call, { ...font, checkedAs: 'font' }, bytes) };
};

export const acceptProfile: Handler<typeof acceptProfileCall> = async (call, input) => {
  const { file, bytes } = await readUpload(call, input.fileId);
  inspectProfile(bytes);
  const name = file.name.slice(0, LIMITS.nameLength);
  const profile = { ...UNTIL_USED, name, contentType: 'application/vnd.iccprofile' };
  return { name, fileId: await storeAsset(call, { ...profile, checkedAs: 'iccProfile' }, bytes) };
};

export const acceptTemplateImage: Handler<typeof acceptTemplateImageCall> = async (call, input) => {
  const { file, bytes } = await readUpload(call, input.fileId);
  return storePrintImage(call, { ...UNTIL_USED, name: file.name }, bytes);
};
