/** More writes are waiting than can be answered in time. */
export class Overloaded extends Error {}

export class NewerDatabase extends Error {
  constructor() {
    super('This database was written by a newer release of Waybills. Upgrade before opening it.');
  }
}

const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);

/** Another process is writing to the SQLite file. */
export function isBusy(error: unknown): boolean {
  return codeOf(error).startsWith('SQLITE_BUSY');
}

const SQLITE_OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/;
// Classes 08 (connection), 53 (resources) and 57 (shutdown, cancellation), lock and idle timeouts, and socket errors.
const POSTGRES_OUTAGE = /^(08|53|57|55P03|25P03|E[A-Z_]{4,}$)/;
// The driver gives no code when a connection ends or cannot be had in time.
const LOST_CONNECTION = /^(Connection terminated|Client has encountered|timeout exceeded)/;

/** Whether the same request may succeed later. */
export function isUnavailable(error: unknown): boolean {
  if (error instanceof Overloaded) return true;
  const code = codeOf(error);
  return SQLITE_OUTAGE.test(code) || POSTGRES_OUTAGE.test(code) || LOST_CONNECTION.test((error as Error).message);
}
