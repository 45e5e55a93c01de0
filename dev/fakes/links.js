import { appendItem } from './deviceStore';

export function createFakeLinks(deviceStore) {
  async function recordLink(link, hasApp = true) {
    if (hasApp) {
      appendItem(deviceStore, 'openedLinks', link);
    }
    return hasApp;
  }

  return {
    openDialer: (phone) => recordLink({ type: 'dialer', phone }, deviceStore.getState().hasDialer),
    openMessage: (phone) =>
      recordLink({ type: 'message', phone }, deviceStore.getState().hasDialer),
    openMail: (draft) => recordLink({ type: 'mail', ...draft }, deviceStore.getState().hasMailApp),
    openDirections: (destination) =>
      recordLink({ type: 'directions', destination }, deviceStore.getState().hasMapsApp),
    openBrowser: (url) => recordLink({ type: 'browser', url }),
    openSettings: () => recordLink({ type: 'settings' }),
  };
}
