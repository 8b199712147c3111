import { registerNativeApp } from './src/registerNativeApp';
import { connectFirebase } from './src/services/firebase';
import { keychainPersistence } from './src/services/native/keychainPersistence';
import settings from './firebase.app.json';

registerNativeApp(() => ({ firebase: connectFirebase(settings, keychainPersistence) }));
