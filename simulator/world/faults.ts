/** Each fault's chance, where it is on: for every request, every disk write, or every turn of the outside world. */
const REQUEST_FAULTS = {
  'dropped request': 0.05,
  'dropped reply': 0.1,
  duplicate: 0.08,
  reordering: 0.1,
  '5xx before the write': 0.03,
  '5xx after the write': 0.04,
} as const;

const DISK_FAULTS = { 'failed disk write': 0.04 } as const;

export const MISHAPS = {
  'link down': 0.25,
  'server down': 0.05,
  'captive portal': 0.08,
  'app killed': 0.3,
  'full disk': 0.06,
  'expired token': 0.06,
  'session ended': 0.02,
  'locked by the wider system': 0.08,
  'voided by someone else': 0.05,
  'edited by someone else': 0.2,
  'branch taken away': 0.03,
  'role taken away': 0.03,
  'wrong clock': 0.05,
} as const;

export const FAULTS = { ...REQUEST_FAULTS, ...DISK_FAULTS, ...MISHAPS };
export type Fault = keyof typeof FAULTS;
export type Mishap = keyof typeof MISHAPS;
