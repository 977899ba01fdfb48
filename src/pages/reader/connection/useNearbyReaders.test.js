import { renderHook, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/testServices';
import { READER_ERROR } from '../../../bluetooth';
import { ServicesContext } from '../../../hooks';
import { useNearbyReaders } from './useNearbyReaders';

it('reports a refused Bluetooth permission', async () => {
  const services = createTestServices({ permissions: { requestBluetooth: async () => 'blocked' } });
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

  const { result } = renderHook(useNearbyReaders, { wrapper });

  await waitFor(() => expect(result.current.error?.code).toBe(READER_ERROR.PERMISSION_DENIED));
});
