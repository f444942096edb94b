import { config } from 'zod';

import { keepAppOffline } from './offline-copy';
import './page-exit';

// zod would compile its parsers with `new Function`, which the content security policy forbids and Hermes runs slowly.
config({ jitless: true });
keepAppOffline();
