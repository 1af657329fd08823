export const auth = {
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{minLength}} characters',
    code: 'Code',
  },
  validation: {
    emailInvalid: 'Enter your email, like name@company.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{minLength}} characters.',
    passwordTooLong: 'Use at most {{maxLength}} characters.',
    codeInvalid: 'Enter the {{length}} digits from the email.',
  },
  signIn: {
    title: 'Sign in to\nRoomtrue',
    subtitle: 'Every room checked before guests arrive.',
    forgotPassword: 'Forgot password?',
    submit: 'Sign in',
    noAccount: 'Ask your administrator for an account.',
    sessionExpired: 'Your session ended. Sign in again to continue.',
  },
  forgotPassword: {
    title: 'Reset your password',
    subtitle: "We'll send a code to your work email.",
    submit: 'Send code',
    noMailbox: 'No access to your email? Ask your administrator for a temporary password.',
  },
  resetPassword: {
    title: 'Check your email',
    subtitle: 'If {{email}} has an account, a code is on its way. It works for 15 minutes.',
    resend: 'Send a new code',
    resent: 'New code sent',
    submit: 'Save and sign in',
  },
  setPassword: {
    title: 'Choose your own password',
    subtitle: 'You signed in with a temporary password. Replace it with one that only you know.',
    submit: 'Save and continue',
  },
  changePassword: {
    title: 'Change password',
    note: 'Your other devices will be signed out.',
    saved: 'Password changed',
  },
} as const;
