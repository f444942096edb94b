export const commonIds = {
  confirm: 'confirm-dialog',
  confirmYes: 'confirm-yes',
  confirmNo: 'confirm-no',
  sheetClose: 'sheet-close',
  toast: 'toast',
  toastAction: 'toast-action',
} as const;
