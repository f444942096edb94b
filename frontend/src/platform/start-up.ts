import { keepAppOffline } from './offline-copy';
import './page-exit';
import { storage } from './storage';

// zod would compile its parsers with `new Function`, which the content security policy forbids and Hermes runs slowly.
// It reads this global when it loads, which `config()` would make it do now.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
keepAppOffline();

// The first read opens the database, which can be done while the rest of the app is loading.
storage.get('').catch(() => undefined);
