import {
  addShipmentCall,
  closeRestCall,
  correctTrackingCall,
  markAllDeliveredCall,
  markDeliveredCall,
  startProductionCall,
} from '../../../domain/shipments/contracts';
import { serve, type Feature } from '../common/feature';
import { addShipment } from './addShipment';
import { announceShipment } from './announceShipment';
import { closeRest, closingSweep } from './closeRest';
import { correctTracking } from './correctTracking';
import { arrivalSweep, markAllDelivered, markDelivered } from './markDelivered';
import { shippedEmail } from './shippedEmail';
import { startProduction } from './startProduction';

export const shipments: Feature = {
  useCases: [
    serve(startProductionCall, startProduction),
    serve(addShipmentCall, addShipment),
    serve(markDeliveredCall, markDelivered),
    serve(markAllDeliveredCall, markAllDelivered),
    serve(correctTrackingCall, correctTracking),
    serve(closeRestCall, closeRest),
  ],
  reactions: [announceShipment],
  jobs: [closingSweep.job, arrivalSweep.job],
  emails: { shipped: shippedEmail },
};
