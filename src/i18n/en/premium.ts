export const premium = {
  name: 'Sillage Premium',
  monthly: 'Monthly',
  manage: 'Manage subscription',
  renewal: 'Renews monthly until cancelled in your store account.',
  unlocked: 'Welcome to Premium.',
  expired: 'Your Premium ended on {{date}}. Your activities and groups are still there.',
  grace:
    'Your last payment didn’t go through. Update it in your store account before {{date}} to keep Premium.',
  offer: {
    title: 'Organise without limits',
    reasons: {
      none: 'The free plan allows {{freeOpenActivityCount}} open activities at a time. Premium takes you further.',
      activityLimit:
        'The free limit is {{freeOpenActivityCount}} open activities. Your draft is saved.',
      groupCreation: 'Creating a group needs Premium. Joining one is always free.',
    },
    perMonth: '/ month',
    storeUnreachable: 'Store unreachable',
    subscribe: 'Subscribe',
    restore: 'Restore',
  },
  benefits: {
    activities: {title: 'Unlimited open activities', description: 'Plan the whole season ahead'},
    groups: {title: 'Create groups', description: 'Your club’s outings and chat in one place'},
  },
  outcomes: {
    verified: 'Purchase confirmed. Activating Premium…',
    unverified:
      'Your purchase went through, but we couldn’t confirm it yet. Tap Restore to try again: you won’t pay twice.',
    pending:
      'Your purchase is waiting for approval. Once it’s approved, reopen Sillage or tap Restore.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    nothingToRestore: 'This store account has no subscription to restore.',
  },
  membership: {
    title: 'You’re Premium',
    message: 'Thank you for supporting an app without ads.',
  },
};
