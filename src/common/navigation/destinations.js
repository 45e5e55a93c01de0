/** The top-level screens. `icon` names the filled glyph, which also has an `-outline` form. */
export const DESTINATIONS = {
  home: { id: 'home', href: '/', icon: 'home', isTab: true },
  shoots: { id: 'shoots', href: '/shoots', icon: 'film', isTab: true },
  payments: { id: 'payments', href: '/payments', icon: 'wallet', isTab: true },
  review: { id: 'review', href: '/review', icon: 'help-circle', isTab: false },
  forecast: { id: 'forecast', href: '/forecast', icon: 'bar-chart', isTab: false },
  budget: { id: 'budget', href: '/budget', icon: 'pie-chart', isTab: false },
  earnings: { id: 'earnings', href: '/earnings', icon: 'cash', isTab: false },
  expenses: { id: 'expenses', href: '/expenses', icon: 'receipt', isTab: false },
  contacts: { id: 'contacts', href: '/contacts', icon: 'people', isTab: false },
  files: { id: 'files', href: '/files', icon: 'folder', isTab: false },
  profile: { id: 'profile', href: '/profile', icon: 'person', isTab: true },
};

export const ADD_SHOOT_HREF = '/shoot/new';
