export function createFakeSecureStorage(deviceStore) {
  return {
    getItem: async (key) => deviceStore.getState().secureItems[key] ?? null,
    async setItem(key, value) {
      deviceStore.setState(({ secureItems }) => ({
        secureItems: { ...secureItems, [key]: value },
      }));
    },
    async deleteItem(key) {
      const secureItems = { ...deviceStore.getState().secureItems };
      delete secureItems[key];
      deviceStore.setState({ secureItems });
    },
  };
}
