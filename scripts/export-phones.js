import { run } from './shell.js';

// The phone bundles catch imports that only the web accepts. Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`expo export --platform ios --platform android ${bytecode} --output-dir ../dist/phones`, { cwd: 'frontend' });
