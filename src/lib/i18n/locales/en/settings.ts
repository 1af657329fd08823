export const settings = {
  title: 'Settings',
  subscription: {
    managed: 'Managed by your administrator',
    statuses: {
      active: 'Subscription active',
      past_due: 'Subscription past due',
      canceled: 'Subscription canceled',
    },
  },
  uploads: {
    title: 'Uploads',
    unsent_zero: 'All photos are uploaded',
    unsent_one: '{{count}} photo waiting',
    unsent_other: '{{count}} photos waiting',
  },
  language: {
    title: 'Language',
    description: 'Notifications and emails use it too.',
    options: {
      system: 'Same as this phone',
      en: 'English',
      es: 'Español',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "You'll need a connection and your password to sign in again.",
    unsentTitle_zero: "Some work isn't uploaded yet",
    unsentTitle_one: "{{count}} photo isn't uploaded yet",
    unsentTitle_other: "{{count}} photos aren't uploaded yet",
    unsentMessage:
      'Your work stays on this phone, hidden from other people, and uploads the next time you sign in here.',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Delete your data?',
    effects: {
      notice: {
        title: 'Your administrator is told',
        detail: 'You can keep working until then.',
      },
      account: {
        title: 'Removed within 30 days',
        detail: 'Your name, email and account, for good.',
      },
      photos: {
        title: 'Room photos stay',
        detail: 'Your inspections will show “Former staff”.',
      },
    },
    confirm: 'Request deletion',
    requested: 'Deletion requested',
    dueDate: 'Your personal data will be removed by {{date}}.',
    successor: {
      label: 'Next administrator',
      none: 'Nobody',
      warning:
        'You are the only administrator. Without a successor, the subscription is canceled when your data is deleted.',
      promotion: '{{name}} becomes an administrator right away.',
    },
  },
  version: 'Roomtrue {{version}}',
} as const;
