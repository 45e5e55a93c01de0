export function setPermission(deviceStore, name, status) {
  deviceStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

/** As on a phone, only an undetermined permission prompts. */
export function createFakePermission(deviceStore, name) {
  async function getPermission() {
    return deviceStore.getState().permissions[name];
  }

  async function requestPermission() {
    const { permissions, permissionPromptResult } = deviceStore.getState();
    if (permissions[name] === 'undetermined') {
      setPermission(deviceStore, name, permissionPromptResult);
    }
    return getPermission();
  }

  return { getPermission, requestPermission };
}

export function assertPermissionGranted(deviceStore, name) {
  const status = deviceStore.getState().permissions[name];
  if (status !== 'granted') {
    throw new Error(`The ${name} permission must be granted, but its status is ${status}`);
  }
}
