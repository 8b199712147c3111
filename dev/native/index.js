import { Platform } from 'react-native';
import { registerNativeApp } from '../../src/registerNativeApp';
import { keychainPersistence } from '../../src/services/native/keychainPersistence';
import { DEV_PORT, LOOPBACK, portsFrom } from '../addresses';
import { localConnections } from '../app/localConnections';

// A virtual Android device reaches its host's loopback at this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : LOOPBACK;

registerNativeApp(() => localConnections(host, portsFrom(DEV_PORT), keychainPersistence));
