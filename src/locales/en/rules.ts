export const rules = {
  title: 'Block rules',
  platform: 'Platform',
  yourRules: 'Your rules',
  newRule: 'New rule',
  editRule: 'Edit rule',
  toggle: 'Rule {{pattern}}',
  inactive: 'Inactive',
  empty: {
    title: 'Still getting pulled in?',
    message: 'Block or hide more of {{platform}}.',
    add: 'Add a rule',
    unlock: 'Add rules with Pro',
  },
  expired: {
    title: 'Your rules are kept, but inactive',
    message: 'They work again as soon as you have Pro.',
    action: 'See Pro',
  },
  builtIn: {
    title: 'Always on',
    note: 'Errand keeps these up to date. They are free and can’t be switched off.',
    shortVideoPages: {title: 'Short videos', detail: 'Their feeds never open'},
    feedPages: {
      title: 'Endless feeds',
      detail: 'Home and explore feeds never open',
    },
    videoPaging: {
      title: 'The next video',
      detail: 'A video sent to you plays, and then stops',
    },
    autoplay: {title: 'Autoplay', detail: 'Nothing starts when a video ends'},
    shortVideoLinks: {
      title: 'Ways into short videos',
      detail: 'Their tabs and shelves are hidden',
    },
    feedLinks: {title: 'Ways into feeds', detail: 'Their tabs are hidden'},
    recommendations: {
      title: 'Recommendations',
      detail: 'Suggested content is hidden',
    },
    appPrompts: {
      title: '“Open in app” prompts',
      detail: 'Their banners are hidden',
    },
  },
  kindLabel: 'Kind of rule',
  kinds: {
    pathPrefix: {
      name: 'Block a page',
      summary: 'Blocks these pages',
      label: 'Link or path',
      hint: 'Paste a link from {{platform}}, or type its path. Pages below it are blocked too.',
      effect: 'Blocks this page and those below it',
    },
    cssSelector: {
      name: 'Hide a part',
      summary: 'Hides this part',
      label: 'CSS selector',
      hint: 'Everything on {{platform}} that matches is hidden, except on sign-in pages.',
      effect: 'Hides everything that matches',
    },
  },
  save: 'Save rule',
  delete: 'Delete rule',
  saved: 'Rule saved.',
  deleted: 'Rule deleted.',
  errors: {
    empty: 'Enter what to block or hide.',
    tooLong: 'Use at most {{maxLength}} characters.',
    tooManyRules: 'You can have {{maxCount}} rules. Delete one first.',
    duplicate: 'You already have this rule.',
    invalidPath:
      'Use a link, or a path such as /trending, without spaces or *.',
    otherSite: 'That link isn’t on {{platform}}.',
    invalidSelector:
      'That isn’t a CSS selector. Check its brackets and quotes, and leave out { }.',
    blocksStartUrl:
      'This would block a page that Errand opens for you. Choose something narrower.',
    blocksSignIn:
      'This would stop you from signing in. Choose something narrower.',
  },
};
