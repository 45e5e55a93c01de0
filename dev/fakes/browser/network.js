const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
