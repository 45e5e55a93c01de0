import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Tracks a service's permission, reading it again when the actor returns from Settings.
 * @param {{ getPermission: Function, requestPermission: Function }} service
 * @returns {{ status: ?string, requestPermission: () => Promise<boolean> }} `status` is null until
 *   it has been read.
 */
export function usePermission(service) {
  const { appState } = useServices();
  const [status, setStatus] = useState(null);
  const { getPermission } = service;

  useEffect(() => {
    const refreshStatus = () => getPermission().then(setStatus);
    refreshStatus();
    return appState.onForeground(refreshStatus);
  }, [appState, getPermission]);

  async function requestPermission() {
    const newStatus = await service.requestPermission();
    setStatus(newStatus);
    return newStatus === 'granted';
  }

  return { status, requestPermission };
}
