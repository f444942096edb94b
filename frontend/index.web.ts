import './src/platform/start-up';

// Libraries throw and catch as they load. With developer tools attached, V8 would parse the whole bundle a second time
// for each such stack that held its top level, so the app starts once that has returned.
// eslint-disable-next-line @typescript-eslint/no-require-imports
queueMicrotask(() => require('expo-router/entry'));
