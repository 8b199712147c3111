import { saveLocationCall, saveStoreAttributeCall } from '../../../domain/locations/contracts';
import { serve, type Feature } from '../common/feature';
import { saveLocation } from './saveLocation';
import { saveStoreAttribute } from './storeAttributes';

export const locations: Feature = {
  useCases: [
    serve(saveLocationCall, saveLocation),
    serve(saveStoreAttributeCall, saveStoreAttribute),
  ],
};
