import {
  addressListCall,
  imposeLineCall,
  oneSlipCall,
  startPaperworkCall,
} from '../../../domain/fulfilment/contracts';
import { onDemand, serve, type Feature } from '../common/feature';
import { addressList } from './addressList';
import { imposeLine } from './imposeLine';
import { paperworkJob, startPaperwork } from './paperworkJob';

export const fulfilment: Feature = {
  useCases: [
    serve(startPaperworkCall, startPaperwork),
    serve(
      oneSlipCall,
      onDemand(async () => (await import('./oneSlip')).oneSlip),
    ),
    serve(addressListCall, addressList),
    serve(imposeLineCall, imposeLine),
  ],
  jobs: [paperworkJob],
};
