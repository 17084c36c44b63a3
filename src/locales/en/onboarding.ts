export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  welcome: {
    title: 'Get what you came for. Skip the feed.',
    message:
      'Errand opens your social apps on the task you choose, with short videos and endless feeds left out.',
    action: 'Get started',
    examples: {
      messages: 'Reply to a friend',
      search: 'Find that recipe',
      following: 'Watch one creator',
    },
  },
  purposes: {
    title: 'Every visit starts with a purpose',
    message:
      'You decide what you came for. Errand keeps the rest out of the way.',
    choose: {
      title: 'Pick a purpose',
      message:
        'Search, catch up with people you follow, or browse for a few minutes.',
    },
    block: {
      title: 'Land right on it',
      message:
        'Reels, Shorts and recommendation feeds stay blocked. Long videos still play.',
    },
    finish: {
      title: 'Leave on time',
      message:
        'A timer runs while you’re there and tells you when you’re done.',
    },
  },
  platforms: {
    title: 'Where does your time go?',
    message: 'You can change this later.',
    action: 'Continue with {{total}}',
    noneChosen: 'Choose at least one',
  },
  limit: {
    title: 'How much is enough for a day?',
    message:
      'Each platform gets this limit. When it runs out, you can still drop in for 2 minutes to search.',
    privacyTitle: 'Stays on your phone',
    privacyMessage: 'No account. Your time and sign-ins are never uploaded.',
    action: 'Start using Errand',
  },
};
