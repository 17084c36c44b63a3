export const pro = {
  name: 'Errand Pro',
  stores: {ios: 'the App Store', android: 'Google Play'},
  card: {
    free: {summary: 'Messages, posts, your own rules', action: 'See Pro'},
    unverified: {summary: 'Confirming your subscription', action: 'Details'},
    active: {summary: 'Active until {{date}}', action: 'Manage'},
    expired: {summary: 'Your subscription has ended', action: 'Renew'},
  },
  headlines: {
    messages: 'Straight to your messages.',
    notifications: 'Straight to your notifications.',
    post: 'Post without the feed.',
    profile: 'Straight to your profile.',
    customRules: 'Hide whatever pulls you in.',
    customTheme: 'Errand in your own color.',
    active: 'You have Pro.',
    expired: 'Pro has ended.',
    unverified: 'Almost there.',
  },
  summaries: {
    free: 'Search, timed browsing and protection stay free.',
    active: 'Thank you for supporting Errand.',
    expired: 'Your drafts are still here, and your rules and theme are kept.',
    unverified: 'You don’t need to buy again.',
  },
  benefits: {
    inbox: {
      title: 'Messages and Notifications',
      detail: 'Open right in your inbox',
    },
    publishing: {
      title: 'Post and Profile',
      detail: 'Publish without passing the feed',
    },
    rules: {title: 'Custom block rules', detail: 'Hide whatever pulls you in'},
    theme: {title: 'Custom theme', detail: 'Pick your own color'},
  },
  price: '<amount>{{price}}</amount> a month',
  priceLoading: 'Getting the price…',
  renewalTerms: 'Renews until you cancel in {{store}}.',
  paidUntil: 'Paid until {{date}}',
  terms: 'Terms',
  privacy: 'Privacy',
  buy: 'Buy Pro',
  restore: 'Restore',
  restoring: 'Restoring…',
  checkAgain: 'Check again',
  manage: 'Manage subscription',
  unlocked: 'Pro is unlocked.',
  notices: {
    storeUnavailable: {
      title: 'Can’t reach {{store}}',
      message: 'Check your connection and your store account, then try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Pro unlocks by itself once {{store}} completes the payment.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Try again. If you were charged, tap Restore.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'Check that {{store}} is signed in to the account that bought Pro.',
    },
    unverified: {
      title: 'Your subscription is safe',
      message:
        'Errand can’t confirm it right now and will keep trying. Pro then unlocks by itself.',
    },
    refused: {
      title: 'That purchase couldn’t be confirmed',
      message: 'Tap Restore to try again, or ask {{store}} for a refund.',
    },
    inactive: {
      title: 'That subscription isn’t active',
      message: 'Check it in {{store}}, and check this phone’s date and time.',
    },
  },
};
