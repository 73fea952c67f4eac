import { SIGN_IN_CODE } from '@pressleaf/core/api';

export const signInStrings = {
  title: 'Sign in',
  reasons: {
    account: 'Keep your quilts on every device',
    pattern: 'Sign in to get your pattern',
    buy: 'Sign in to buy gems or a pass',
    favorite: 'Sign in to keep your favorites',
    comment: 'Sign in to join the conversation',
    report: 'Sign in to send a report',
    block: 'Sign in to block a quilter',
    feedback: 'Sign in to send feedback',
    import: 'Sign in to import a drawing',
  },
  intro: 'We’ll e-mail you a code, so there is no password to remember. If you’re new, this creates your free account.',
  email: 'E-mail address',
  emailExample: 'name@example.com',
  sendCode: 'Send code',
  agreement: 'By signing in, you agree to our terms of use and privacy policy.',
  checkMail: 'Check your inbox',
  codeSent: (email: string) => `We sent a code to ${email}. It is good for ${SIGN_IN_CODE.minutes} minutes.`,
  code: 'Six-digit code',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another address',
  needed: { title: 'Sign in to continue', message: 'This part of Pressleaf needs an account. It’s free.' },
  expired: {
    title: 'You’ve been signed out',
    message: 'Your designs and edits are safe. Sign in again to pick up where you left off.',
    later: 'Not now',
  },
} as const;
