export const settingsIds = {
  user: 'settings-user',
  branch: 'settings-branch',
  printHeader: 'settings-print-header',
  syncNow: 'settings-sync-now',
  ages: 'settings-ages',
  method: (method: string) => `settings-method-${method}`,
  queueEmpty: 'queue-empty',
  queueItem: 'queue-item',
  queueRetry: 'queue-retry',
  queueOpen: 'queue-open',
  queueDiscard: 'queue-discard',
} as const;
