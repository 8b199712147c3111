import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { portsFrom } from '../addresses';
import { localServices } from './localServices';

export = createFunctions(() =>
  localServices(initializeApp(), portsFrom(Number(process.env.CROPMARK_PORT))),
);
