import axios from 'axios';

import { createSheetClient } from '../../../src/importer';

/** The real sheet client, with every request sent to the dev server's sheet fixtures instead. */
export const createSheetClientStandIn = ({ apiBaseUrl }) => {
  const sendRequest = axios.getAdapter('xhr');
  return createSheetClient({
    adapter: config =>
      sendRequest({
        ...config,
        url: `${apiBaseUrl}/dev/sheets/download`,
        params: { url: config.url },
      }),
  });
};
