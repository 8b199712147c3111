import {
  addShipmentCall,
  markDeliveredCall,
  startProductionCall,
} from '../../../domain/shipments/contracts';
import { serve, type Feature } from '../common/feature';
import { emailOrdererOn } from '../orders/orderEmails';
import { addShipment } from './addShipment';
import { markDelivered } from './markDelivered';
import { shippedEmail } from './shippedEmail';
import { startProduction } from './startProduction';

export const shipments: Feature = {
  useCases: [
    serve(startProductionCall, startProduction),
    serve(addShipmentCall, addShipment),
    serve(markDeliveredCall, markDelivered),
  ],
  reactions: [emailOrdererOn('order.shipped', 'shipped')],
  emails: { shipped: shippedEmail },
};
