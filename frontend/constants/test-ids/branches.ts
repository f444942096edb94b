export const branchIds = {
  switch: 'branch-switch',
  sidebarSwitch: 'branch-switch-sidebar',
  picker: 'branch-picker',
  search: 'branch-search',
  lost: 'branch-lost',
  stranded: 'branch-stranded-form',
  none: 'branch-none',
  option: (code: string) => `branch-option-${code}`,
} as const;
