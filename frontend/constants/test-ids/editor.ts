import type { MergePart, PartyType, Side } from '@waybills/domain';

export const editorIds = {
  screen: 'editor',
  back: 'editor-back',
  summary: 'editor-summary',
  status: 'editor-status',
  number: 'editor-number',
  numberAuto: 'editor-number-auto',
  numberScan: 'editor-number-scan',
  numberOnSubmit: 'editor-number-on-submit',
  customerRef: 'editor-customer-ref',
  customerRefScan: 'editor-customer-ref-scan',
  date: 'editor-date',
  originCity: 'editor-origin-city',
  destCity: 'editor-dest-city',
  party: (type: PartyType, element: 'name' | 'phone' | 'address' | 'pick' | 'save') => `editor-${type}-${element}`,
  lastShipment: 'editor-last-shipment',
  remarks: 'editor-remarks',
  saveDraft: 'editor-save-draft',
  submit: 'editor-submit',
  submitAndNext: 'editor-submit-next',
  print: 'editor-print',
  repeat: 'editor-repeat',
  void: 'editor-void',
  delete: 'editor-delete',
  failure: 'editor-failure',
  readOnly: 'editor-read-only',
  attention: 'editor-attention',
  review: 'editor-review',
  discard: 'editor-discard',
  previous: 'editor-previous',
  previousPrint: 'editor-previous-print',
  kept: 'editor-kept',
  keptResume: 'editor-kept-resume',
  resumed: 'editor-resumed',
  missing: 'editor-missing',
  switchBranch: 'editor-switch-branch',
  history: 'editor-history',
} as const;

export const cargoIds = {
  line: (element: 'name' | 'packages' | 'weight' | 'volume' | 'remove', at: number) => `cargo-${element}-${at}`,
  sum: (measure: 'packages' | 'weight' | 'volume') => `cargo-sum-${measure}`,
  add: 'cargo-add',
  restore: 'cargo-restore',
} as const;

export const pickerIds = {
  search: 'picker-search',
  option: (at: number) => `picker-option-${at}`,
  create: 'picker-create',
} as const;

export const conflictIds = {
  sheet: 'conflict',
  side: (part: MergePart, side: Side) => `conflict-${part}-${side}`,
  confirm: 'conflict-confirm',
  takeTheirs: 'conflict-take-theirs',
} as const;

export const voidIds = { reason: 'void-reason', confirm: 'void-confirm', cancel: 'void-cancel' } as const;
