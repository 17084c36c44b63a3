// `npm run generate` writes docs/privacy-policy.md and docs/terms.md from `privacy` and `terms`.
export const legal = {
  about: {
    title: 'About',
    appName: 'Errand',
    version: 'Version {{version}}',
    tagline: 'Get what you came for. Skip the feed.',
  },
  independence: {
    summary: 'Errand is independent and is not endorsed by any platform.',
    trademarks:
      'Platform names and logos belong to their owners. Errand shows them only so that you can tell the platforms apart.',
  },
  licenses: {
    title: 'Licenses',
    summary: 'Errand is built with these open-source works.',
    show: {label: 'Show license', description: 'Show license: {{license}}'},
    hide: {label: 'Hide license', description: 'Hide license: {{license}}'},
  },
  privacy: {
    title: 'Privacy policy',
    updated: 'Updated on January 9, 2027',
    summary:
      'Errand has no account, no ads and no analytics. What you set up in it stays on your phone.',
    sections: {
      device: {
        title: 'What stays on your phone',
        body: 'Your platforms, limits, routines, rules, pinned creators, drafts, check-ins, profiles, protected apps and settings are stored only on your phone. So is your usage: daily totals for 400 days, and each session’s platform, purpose and length for 90 days. Errand keeps no record of what you search for or which pages you open.',
      },
      platforms: {
        title: 'Signing in and browsing',
        body: 'You sign in on each platform’s own website. Errand never receives your password and does not read what you type there. Each profile keeps that site’s cookies and cached data on your phone, as a browser does. To block feeds, Errand checks page addresses and hides parts of pages, on your phone. The platform sees your visit as it would in a browser, under its own privacy policy.',
      },
      ruleUpdates: {
        title: 'Rule updates',
        body: 'When it starts, Errand downloads the current blocking rules from its server. While it is in the foreground, it also keeps a connection open, a WebSocket, on which the server announces new rules. Errand sends no messages on it. Neither carries an identifier or anything about your activity.\n\nAs with any connection, the server sees your IP address. It writes none to its logs or its database, and holds one briefly in memory only to limit repeated purchase checks.',
      },
      purchases: {
        title: 'Buying Pro',
        body: 'Apple or Google handles the payment, and Errand never sees your payment details. Errand sends the store’s receipt to its server, which checks it with that store: after a purchase or Restore, when Errand starts, and when a period ends.\n\nThe server does not keep the receipt. It keeps one-way fingerprints of the receipt and the subscription, the store’s name, the subscription’s status, its end date and the time of the last check. It deletes that record 60 days after the subscription ends.',
      },
      protection: {
        title: 'App Protection on Android',
        body: 'If you turn on App Protection, Errand uses Android’s accessibility service to learn the name of the app that has just opened, and compares it with the apps you chose. It cannot read your screen or what you type. To let you choose, it lists the apps on your phone. None of this is sent to Errand’s server, and you can turn it off at any time.',
      },
      permissions: {
        title: 'Reminders and permissions',
        body: 'Reminders are scheduled on your phone, with no push service. Errand cannot read notifications from other apps. Your camera, microphone, photos and files are used only when you choose to give a platform’s page something, to save an image, or to import a backup.',
      },
      backups: {
        title: 'Backups',
        body: 'A backup is a file that you export and send wherever you choose. It is not encrypted. It has your limits, protected apps, routines, rules, pinned creators, drafts, check-ins and daily usage, and never your cookies, profiles or Pro status.',
      },
      deletion: {
        title: 'Deleting your data',
        body: '“Delete all data” in Settings removes what Errand has stored on your phone, signs every profile out and cancels your reminders. It does not cancel Pro, and it does not touch your accounts on the platforms or backups you have exported.',
      },
      contact: {
        title: 'Changes and questions',
        body: 'A change to this policy comes with an app update and a new date. For questions, use the support contact on Errand’s page in the App Store or Google Play.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    updated: 'Updated on January 9, 2027',
    summary:
      'Errand is a browser that helps you use social platforms on purpose. By using it, you agree to these terms.',
    sections: {
      license: {
        title: 'Using Errand',
        body: 'You may use Errand on phones that you own or control, under the rules of the store you got it from. Don’t use it to break the law, to disrupt its server, or to get Pro without paying. Its open-source parts keep their own licenses, listed under About.',
      },
      platforms: {
        title: 'The platforms',
        body: 'Errand is independent and is not endorsed by any platform. It shows each platform’s own website, and that platform’s terms apply to your account and to what you do there. Errand never posts for you.',
      },
      blocking: {
        title: 'What blocking can do',
        body: 'Platforms change their websites without notice, and features differ by platform, region and account. A feed can appear, or a page can stop working, until the rules are updated. Features marked Beta are less certain to work. Your phone can delay a reminder or stop App Protection, so don’t rely on either for anything critical. Errand is not medical care or a parental control.',
      },
      subscription: {
        title: 'Errand Pro',
        body: 'Pro is a monthly subscription. The App Store or Google Play charges your store account the price shown before you buy, and renews it each month until you cancel. To avoid the next charge, cancel in the store’s subscription settings at least 24 hours before the period ends. Deleting Errand or its data does not cancel it. The store handles refunds.\n\nWhich Pro purposes are available differs by platform, and each platform’s list shows this before you buy. When Pro ends, its purposes lock. Your drafts remain, and your custom rules and theme are kept but inactive.',
      },
      content: {
        title: 'Your content',
        body: 'Your drafts and notes are yours. They are stored only on your phone, so they cannot be recovered if you lose the phone or delete Errand, unless you exported a backup.',
      },
      liability: {
        title: 'Warranty and liability',
        body: 'Errand is provided as it is, without warranties. As far as the law allows, its makers are not liable for lost data, for what a platform shows or does, or for indirect damages. Nothing here limits rights that consumer law gives you.',
      },
      contact: {
        title: 'Changes and questions',
        body: 'A change to these terms comes with an app update and a new date. For questions, use the support contact on Errand’s page in the App Store or Google Play.',
      },
    },
  },
};
