export const navigation = {
  label: 'Main',
  addShoot: 'Add shoot',
  destinations: {
    home: 'Home',
    shoots: 'Shoots',
    payments: 'Payments',
    review: 'Needs a look',
    forecast: 'Forecast',
    budget: 'Budget',
    earnings: 'Earnings',
    expenses: 'Expenses',
    contacts: 'Contacts',
    files: 'Files',
    profile: 'Profile',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this device.',
    storageFull:
      'Free up some space so Callwrap can finish its update. Everything you saved is still on this device.',
    action: 'Try again',
    back: 'Go back',
  },
  notFound: {
    title: 'Nothing here',
    message: 'It may have been deleted, here or on another\u00a0device.',
    action: 'Go to Home',
  },
  firstSync: {
    title: 'Getting your account ready',
    message: 'After this, Callwrap works without\u00a0signal.',
    progressLabel: 'Download progress',
    errorTitle: 'Can’t reach Callwrap',
    errorMessage: 'This device needs a connection once to load your shoots and pay rules.',
    outdatedTitle: 'Update Callwrap',
    outdatedMessage: 'This version can’t load your account. Your shoots are safe in your backup.',
  },
};
