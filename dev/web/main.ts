import { indexedDBLocalPersistence } from 'firebase/auth';
import { mountWebApp } from '../../web/mountWebApp';
import { LOOPBACK, portsFrom } from '../addresses';
import { localConnections } from '../app/localConnections';

mountWebApp(() =>
  localConnections(LOOPBACK, portsFrom(Number(location.port)), indexedDBLocalPersistence),
);
