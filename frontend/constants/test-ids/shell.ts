export const shellIds = {
  tab: (name: string) => `tab-${name}`,
  sidebar: 'sidebar',
  syncBanner: 'sync-banner',
  crash: 'crash-screen',
  recovery: 'recovery-screen',
  recoveryRetry: 'recovery-retry',
  recoverySetAside: 'recovery-set-aside',
} as const;
