import { saveItemCall } from '../../../domain/catalog/contracts';
import { storeImageCall } from '../../../domain/files/images';
import { onDemand, serve, type Feature } from '../common/feature';
import { saveItem } from './saveItem';

const storeImage = onDemand(async () => (await import('../files/publicImages')).storeImage);

export const catalog: Feature = {
  useCases: [serve(saveItemCall, saveItem), serve(storeImageCall, storeImage)],
};
