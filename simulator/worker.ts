import { runSeed } from './run-seed';

// Runs each seed that `simulate.ts` sends, and sends back its result.
process.on('message', async (seed: number) => process.send!({ ...(await runSeed(seed)), trace: [] }));
