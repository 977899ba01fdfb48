import { AxiosError } from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitForTimeout } from '../tasks';
import { createApiClient } from './apiClient';

let server;
let handleRequest;

beforeAll(async () => {
  server = createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const setResponse = (status, body, headers = {}) => {
  handleRequest = (request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
};

const createClient = overrides => {
  const callbacks = { onTokenRenewed: jest.fn(), onUnauthorized: jest.fn() };
  const baseUrl = `http://127.0.0.1:${server.address().port}/api`;
  const api = createApiClient({ baseUrl, getToken: () => 'token-1', ...callbacks, ...overrides });
  return { api, ...callbacks };
};

describe('requests', () => {
  beforeEach(() => {
    handleRequest = ({ url, headers }, response) => response.end(JSON.stringify({ url, headers }));
  });

  it.each([
    ['token-1', 'Bearer token-1'],
    [null, undefined],
  ])('sends the token %p as the header %p', async (token, expectedHeader) => {
    const { data } = await createClient({ getToken: () => token }).api.get('/lists');

    expect(data.headers.authorization).toBe(expectedHeader);
  });

  it('keeps the path of baseUrl', async () => {
    const { data } = await createClient().api.get('/lists');

    expect(data.url).toBe('/api/lists');
  });

  it('has a timeout of 15 seconds', () => {
    expect(createClient().api.defaults.timeout).toBe(15000);
  });
});

describe('errors', () => {
  it.each([
    [409, { code: 'email_taken', message: 'Taken' }, 'email_taken'],
    [503, { code: 'database_unavailable', message: 'Retry' }, 'server_error'],
    [502, { code: 'store_failed', message: 'Retry' }, 'store_failed'],
    [404, '<html>Not Found</html>', 'server_error'],
  ])('converts status %i with the body %j to %s', async (status, body, expectedCode) => {
    setResponse(status, body);

    await expect(createClient().api.get('/lists')).rejects.toMatchObject({
      code: expectedCode,
      details: { status },
    });
  });

  it('rounds the Retry-After header up to minutes', async () => {
    setResponse(429, { code: 'rate_limited' }, { 'Retry-After': '90' });

    await expect(createClient().api.get('/lists')).rejects.toMatchObject({
      details: { retryAfterMinutes: 2 },
    });
  });

  it('reports a dropped connection as network_unavailable', async () => {
    handleRequest = request => request.socket.destroy();

    await expect(createClient().api.get('/lists')).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });

  it("reports Android's network error after the timeout as request_timeout", async () => {
    const sendRequest = async config => {
      await waitForTimeout(2 * config.timeout);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };

    await expect(
      createClient().api.get('/lists', { adapter: sendRequest, timeout: 10 })
    ).rejects.toMatchObject({
      code: 'request_timeout',
    });
  });

  it.each([
    ['', 'network_unavailable'],
    ['<html>Maintenance</html>', 'server_error'],
  ])('converts status 200 with the body %j to %s', async (body, expectedCode) => {
    setResponse(200, body);

    await expect(createClient().api.get('/lists')).rejects.toMatchObject({ code: expectedCode });
  });

  it('reports an unanswered request as request_timeout', async () => {
    handleRequest = () => {};

    await expect(createClient().api.get('/lists', { timeout: 20 })).rejects.toMatchObject({
      code: 'request_timeout',
    });
  });
});

describe('tokens', () => {
  it('passes on a renewed token', async () => {
    setResponse(200, {}, { 'X-Renewed-Token': 'token-2' });
    const { api, onTokenRenewed } = createClient();

    await api.get('/lists');

    expect(onTokenRenewed).toHaveBeenCalledWith('token-2');
  });

  it.each([
    [401, 1],
    [403, 0],
  ])(
    'after two responses with status %i calls onUnauthorized %i times',
    async (status, expectedCount) => {
      setResponse(status, {});
      const { api, onUnauthorized } = createClient();

      await Promise.allSettled([api.get('/lists'), api.get('/sessions')]);

      expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
    }
  );
});

describe('cancellation', () => {
  it.each(['client', 'request'])('cancels a request when the %s signal aborts', async owner => {
    const controllers = { client: new AbortController(), request: new AbortController() };
    handleRequest = () => controllers[owner].abort();
    const { api } = createClient({ signal: controllers.client.signal });

    await expect(api.get('/lists', { signal: controllers.request.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('sends nothing after the client signal has aborted', async () => {
    const controller = new AbortController();
    handleRequest = jest.fn();
    controller.abort();

    await Promise.allSettled([createClient({ signal: controller.signal }).api.get('/lists')]);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
