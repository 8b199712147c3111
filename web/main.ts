import { indexedDBLocalPersistence } from 'firebase/auth';
import settings from '../firebase.app.json';
import { connectFirebase } from '../src/services/firebase';
import { mountWebApp } from './mountWebApp';

mountWebApp(() => ({ firebase: connectFirebase(settings, indexedDBLocalPersistence) }));
