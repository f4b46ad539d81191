export const en = {
  openApp: 'Open Palier',
  openPage: {
    title: 'Your building, in one place',
    intro: 'Open this page on the phone where Palier is installed.',
  },
  notifications: {
    footer: 'You can turn these emails off in Palier, under Settings.',
    joinRequest: {
      title: '{{subject}} asks to join your building',
      body: 'Open Palier, then Settings and Members, to approve or reject the request.',
    },
    approved: {
      title: 'Welcome to {{subject}}',
      body: 'An admin approved your request. Open Palier to meet your neighbors.',
    },
    rejected: {
      title: 'Your request to join {{subject}} was declined',
      body: 'If you live there, talk to a neighbor and ask again with the invite code.',
    },
    unread: {
      title_one: 'You have {{count}} unread message on Palier',
      title_other: 'You have {{count}} unread messages on Palier',
      body: 'A neighbor has written to you. We won’t email you about messages again until you have opened the app.',
    },
  },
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
