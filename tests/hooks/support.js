import { renderHook } from '@testing-library/react-native';

import { ClientContext } from '../../src/context/ClientContext';
import { ServicesContext } from '../../src/context/ServicesContext';

export function renderClientHook(useHook, client) {
  function Providers({ children }) {
    return (
      <ServicesContext value={client.services}>
        <ClientContext value={client}>{children}</ClientContext>
      </ServicesContext>
    );
  }
  return renderHook(useHook, { wrapper: Providers });
}
