export const en = {
  openApp: 'Open Palier',
  signIn: {
    title: 'Sign in to Palier',
    intro: 'Open this link on the phone where Palier is installed. It works once, for 30 minutes.',
    action: 'Sign in',
    codeLabel: 'Reading this on another device? Type this code in the app:',
    footer: 'If you didn’t ask for this email, you can ignore it.',
    pageIntro: 'One more tap and you’re in.',
    pageFooter: 'Not on your phone? Type the 8-digit code from the email in the app instead.',
  },
};
