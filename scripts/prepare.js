import { sep } from 'node:path';

import { root, run } from './shell.js';

// npm runs this before it makes a package, from `npm pack` or from a git address, but also after every install in a
// checkout, where nothing needs building.
const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const startedInCheckout = (startedIn + sep).startsWith(root + sep);

if (command === 'pack' || command === 'publish' || !startedInCheckout) {
  // Standard output is left to npm, which prints the tarball's name there.
  const env = { npm_config_global: 'false', npm_config_dry_run: 'false' };
  run('node scripts/install.js 1>&2 && node scripts/build.js 1>&2', { env });
}
