/** Returns the camera's permission methods in the shape that `usePermission` takes. */
export function getCameraService({ getCameraPermission, requestCameraPermission }) {
  return { getPermission: getCameraPermission, requestPermission: requestCameraPermission };
}
