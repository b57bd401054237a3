export const auth = {
  welcome: {
    titleStart: 'Outdoor sport,',
    titleEnd: 'better together.',
    pitch:
      'Run, hike or ride with people at your level, near home or wherever you travel in France.',
    commitments: {free: 'Free', noAds: 'No ads', noResale: 'Data never sold'},
    signIn: 'Sign in with e-mail',
    consent: 'By continuing, you accept:',
  },
  email: {
    title: 'What’s your e-mail?',
    introduction:
      'We’ll send you a {{signInCodeLength}}-digit code, so there’s no password to remember. New here? This creates your account.',
    label: 'E-mail address',
    placeholder: 'name@example.org',
    hint: 'Other members never see it.',
    send: 'Send me a code',
  },
  code: {
    title: 'Check your inbox',
    introduction:
      'We sent a {{signInCodeLength}}-digit code to <address>{{email}}</address>.\nIt works for {{signInCodeLifetimeMinutes}} minutes.',
    label: 'Sign-in code',
    hint: 'Nothing yet? Have a look in your spam folder.',
    checking: 'Checking your code…',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeAddress: 'Use another address',
  },
  slow: 'This is taking longer than usual.',
  rateLimited: 'Too many codes have been requested. Try again later.',
};
