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
  deletion: {
    title: 'Delete your Palier account',
    intro: 'Enter the email address you sign in with. We’ll send you a link to confirm.',
    consequences:
      'Your profile, email address and photos are erased for good. What you wrote stays under “Deleted user”, unless you choose to delete it too.',
    emailLabel: 'Email address',
    sendLink: 'Send me the link',
    sentTitle: 'Check your inbox',
    sentIntro:
      'We’ve sent you an email. If this address has an account, it holds a link that works once, for {{duration}}.',
    mailIntro:
      'Open this link to delete your account. It works once, for {{duration}}. Nothing is deleted until you confirm.',
    mailAction: 'Continue',
    mailNoAccount:
      'There is no Palier account for this address, so there is nothing to delete. You may have signed in with another address.',
    confirmTitle: 'Delete your account for good?',
    confirmIntro: 'This deletes the account of {{email}}.',
    deleteContent: 'Also delete everything I wrote',
    confirm: 'Delete my account',
    doneTitle: 'Your account is deleted',
    doneIntro: 'You are signed out on every device. You can close this page.',
  },
  errorPage: {
    invalidLink: {
      title: 'This link doesn’t work',
      body: 'It may be incomplete. Check that you copied all of it, or ask for a new one.',
    },
    expiredLink: {
      title: 'This link is no longer valid',
      body: 'It has expired or was already used. Please ask for a new one.',
    },
    invalidEmail: {
      title: 'Check your email address',
      body: 'That doesn’t look like an email address. Go back and correct it.',
    },
    rateLimited: {
      title: 'Too many attempts',
      body: 'Please try again in an hour.',
    },
    mailUnavailable: {
      title: 'We couldn’t send the email',
      body: 'Go back and try again in a few minutes.',
    },
    unexpected: {
      title: 'Something went wrong',
      body: 'Please try again in a few minutes.',
    },
    contact: 'Write to {{operatorName}}',
  },
  privacy: {
    title: 'Privacy notice',
    operator: {
      title: 'Who is responsible',
      contact:
        '{{operatorName}} (the operator) runs this Palier server and is responsible for your data. Contact: {{operatorEmail}}',
    },
    data: {
      title: 'What is stored',
      account:
        'Your email address, name and apartment, which you need to join a building. Also your memberships, language and settings, and a photo and bio if you add them.',
      content:
        'Your posts, comments, messages, photos, reactions, event replies, votes, blocks and reports, and how far you have read each chat. Location and other metadata are removed from photos.',
      technical:
        'For each signed-in device: a random identifier, its platform, and when it signed in and was last used. Palier holds IP addresses in memory only, to limit abuse. The app keeps a copy of recent content on your phone.',
    },
    access: {
      title: 'Who sees it',
      neighbors:
        'Approved residents of your building see your profile, posts and comments, and which events you are going to. They see your email address only if you choose to show it.',
      admins:
        'When you ask to join, the building’s admins see your name, photo, apartment and email address, and any earlier rejection or removal. They also see reports: who sent them, why, and the reported text.',
      chats:
        'In the app, only you and the other person see a chat, unless one of you reports a message. Chats are not end-to-end encrypted.',
      votes:
        'Neighbors and admins see only the totals of a poll. Your vote is stored with your account.',
      operator:
        'The operator can read the database, including chats and votes, and all photos. The operator’s hosting and email providers handle data on their behalf. There are no ads and no trackers.',
    },
    purposes: {
      title: 'Why it is used',
      service:
        'To sign you in, connect you with your neighbors and notify you. The legal basis is providing the service you asked for (GDPR Article 6(1)(b)).',
      security:
        'To prevent abuse, handle reports, make backups and keep your neighbors’ conversations readable. The legal basis is legitimate interest (GDPR Article 6(1)(f)).',
    },
    retention: {
      title: 'How long it is kept',
      content:
        'Your account stays until you delete it. What you share stays until you or an admin delete it, even if you leave the building. A report stays until an admin resolves it.',
      deletion:
        'Deleting your account erases your profile and email address at once, and your photos within an hour. Your votes still count, with no link to you. What you wrote stays under “Deleted user”, unless you choose to delete it too.',
    },
    periods: {
      signInLink: 'Links to sign in or to delete an account: {{duration}}.',
      signInFailure: 'Failed attempts at a sign-in code: {{duration}}.',
      idleSession: 'A device’s sign-in: {{duration}} after its last use.',
      unattachedUpload: 'Photos uploaded but never shared: {{duration}}.',
      archivedBuilding:
        'A building and all its content: {{duration}} after its last resident leaves.',
      backup: 'Backups, which can still hold deleted data: {{duration}}.',
    },
    rights: {
      title: 'Your rights',
      selfService:
        'In the app you can correct your profile, download your data and delete your account. You can also delete your account without the app: {{deletionUrl}}',
      requests:
        'You have the right to access, correct, erase and transfer your data, and to restrict or object to its use. Write to {{operatorEmail}}. You can also complain to your data protection authority.',
    },
  },
};
