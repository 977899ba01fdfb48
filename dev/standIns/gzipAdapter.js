import axios from 'axios';

const compressText = text =>
  new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();

/**
 * Returns an axios adapter that compresses a body with `Content-Encoding: gzip`, as React Native's
 * networking module does, and then hands the request to `adapter`.
 *
 * @param {import('axios').AxiosAdapter | string} adapter
 */
export const createGzipAdapter = adapter => async config => {
  const isGzipped = config.headers.get('Content-Encoding') === 'gzip';
  const data = isGzipped ? await compressText(config.data) : config.data;
  return axios.getAdapter(adapter)({ ...config, data });
};
