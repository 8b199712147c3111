import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { portsFrom } from '../addresses';
import { localServices } from './localServices';

export = {
  ...createFunctions(() =>
    localServices(initializeApp(), portsFrom(Number(process.env.CROPMARK_PORT))),
  ),
  /** What benchmarks compare the real callables with. */
  empty: onCall(() => null),
};
