/**
 * Adapts the pair of permission functions of an Expo module. After one denial Android reports
 * the status "denied" although it can still prompt, so this reads `canAskAgain` instead.
 */
export function createPermission({ getResponse, requestResponse }) {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestResponse();
      return granted ? 'granted' : 'denied';
    },
  };
}
