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
    eventReminder: {
      title: 'Reminder: {{subject}}',
      body: 'This event starts within 24 hours, and you said you’re going.',
    },
    eventMoved: {
      title: '{{subject}} has moved',
      body: 'The time or the place has changed. Open Palier for the details.',
    },
    eventCancelled: {
      title: '{{subject}} is cancelled',
      body: 'You had said you were going to this event.',
    },
    notice: {
      title: 'Notice for {{subject}}',
      body: 'An admin pinned this notice to the top of the feed.',
    },
    unread: {
      title_one: 'You have {{count}} unread message on Palier',
      title_other: 'You have {{count}} unread messages on Palier',
      body: 'A neighbor has written to you. We won’t email you about messages again until you have opened the app.',
    },
  },
  invite: {
    title: 'Your neighbors invite you to Palier',
    intro:
      'Palier is a private app for the people who share your front door. An admin of the building approves each request.',
    codeHint: 'Don’t have the app yet? Install it, sign in, and enter this invite code:',
    getIosApp: 'Get Palier for iPhone',
    getAndroidApp: 'Get Palier for Android',
    askOperator: 'Ask {{operatorName}} for the app',
    promise: 'Free. No password. No ads. No trackers.',
  },
  poster: {
    tagline: 'News, events and a helping hand from the people who share your front door.',
    code: 'Invite code',
    scanStep: 'Scan the QR code and get the Palier app.',
    signInStep: 'Sign in with your email and enter the invite code.',
    approvalStep: 'An admin approves you, and you meet your neighbors.',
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
