export const scannerIds = {
  screen: 'scanner',
  camera: 'scanner-camera',
  close: 'scanner-close',
  torch: 'scanner-torch',
  timeout: 'scanner-timeout',
  retry: 'scanner-retry',
  type: 'scanner-type',
  denied: 'scanner-denied',
  broken: 'scanner-broken',
  settings: 'scanner-settings',
  manual: 'scanner-manual',
  manualUse: 'scanner-manual-use',
} as const;
