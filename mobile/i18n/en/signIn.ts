export const signIn = {
  tagline: 'Your helpdesk, with or without a signal.',
  title: 'Sign in',
  intro: "We'll send a one-time code to your work address.",
  email: 'E-mail address',
  emailExample: 'you@company.com',
  sendCode: 'Send code',
  disabled: 'Account disabled.',
  alreadySetUp: 'Someone else set up this helpdesk first. Sign in once they have invited you.',
  noServer:
    "This app was built without its server's address. Ask your admin to build it with ROVEDESK_API_URL set.",
  codeTitle: 'Check your e-mail',
  codeIntro: 'We sent a six-digit code to {{email}}. It works for ten minutes.',
  code: 'Six-digit code',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another address',
  setup: {
    title: 'Set up your helpdesk',
    intro:
      "You're the first one here, so you'll be its admin. Invite your team afterwards, from Settings.",
    name: 'Helpdesk name',
    nameExample: 'Acme Support',
    timeZone: 'Time zone',
    timeZoneHint: 'Times in e-mails use this zone.',
    searchZones: 'Search by city or country',
    submit: 'Create helpdesk',
  },
} as const;
