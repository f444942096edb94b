export const authIds = {
  email: 'sign-in-email',
  password: 'sign-in-password',
  server: 'sign-in-server',
  submit: 'sign-in-submit',
  error: 'sign-in-error',
  expired: 'sign-in-expired',
  signOut: 'sign-out',
} as const;
