import { createDice, type Dice } from '../../backend/src/demo/dice';
import { createJournal, type Journal } from '../oracle/journal';
import { FAULTS, type Fault } from './faults';
import { createScheduler, type Scheduler } from './scheduler';
import { startServer, type Sabotage, type Server } from './server';

/** Late in the evening, so that many runs cross midnight. */
const START = new Date(2025, 2, 14, 23, 45).getTime();

export type Tally = Record<string, number>;

/** All that one seed's devices share. */
export type World = Scheduler & {
  dice: Dice;
  server: Server;
  journal: Journal;
  /** The right time. */
  now(): number;
  /** Moves every clock on without running a timer, as when all phones sleep. */
  skip(ms: number): void;
  /** Rolls for a fault, and counts it if it strikes. */
  strikes(fault: Fault): boolean;
  /** Faults strike from now on, until `heal`. */
  sicken(): void;
  heal(): void;
  /** Counts something that happened, and adds it to the trace. */
  note(what: string, detail?: string): void;
  tally: Tally;
  trace: string[];
};

export async function createWorld(seed: number, sabotage?: Sabotage): Promise<World> {
  const dice = createDice(seed);
  const scheduler = createScheduler();
  const journal = createJournal();
  const tally: Tally = {};
  const trace: string[] = [];
  let skipped = 0;
  const now = (): number => START + scheduler.elapsed() + skipped;

  let active: string[] = [];

  function note(what: string, detail = ''): void {
    tally[what] = (tally[what] ?? 0) + 1;
    trace.push(`${(scheduler.elapsed() / 1_000).toFixed(3).padStart(8)} ${what} ${detail}`);
  }

  return {
    ...scheduler,
    dice,
    journal,
    tally,
    trace,
    note,
    now,
    server: await startServer(now, journal, sabotage),
    skip: (ms) => void (skipped += ms),
    // Each seed leaves some faults out, because the rest then reach states that a mix of all would cut short.
    sicken: () => void (active = Object.keys(FAULTS).filter(() => dice.chance(0.7))),
    heal: () => void (active = []),
    strikes(fault) {
      const struck = active.includes(fault) && dice.chance(FAULTS[fault]);
      if (struck) note(`fault: ${fault}`);
      return struck;
    },
  };
}
