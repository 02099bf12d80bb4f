import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';

import { createFailure } from '../../fakes/cloud/cloudResults';
import { generateTestId } from '../../fakes/createFakeIdGenerator';
import { listenOnLoopback } from '../../server/support/listenOnLoopback';

test('joins a page to a base URL with a path and a trailing slash', () => {
  const api = createHttpCloudApi('https://cloud.test/api/');

  expect(api.getPageUrl('manual')).toBe('https://cloud.test/api/manual');
});

describe('with a server outside the protocol', () => {
  let stubServer: Server;
  afterEach(() => {
    jest.useRealTimers();
    stubServer.close().closeAllConnections();
  });

  async function connectToStub(handleRequest: RequestListener) {
    stubServer = createServer(handleRequest);
    return createHttpCloudApi(`http://${await listenOnLoopback(stubServer)}`);
  }

  test.each([
    [9999, { status: 'ok' }],
    [10_000, createFailure('timeout')],
  ])('reports a response after %i ms as %j', async (delayMs, expectedResult) => {
    const api = await connectToStub(() => {});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const request = api.deleteSounds('token');
    const [, response] = await once(stubServer, 'request');

    jest.advanceTimersByTime(delayMs);
    response.writeHead(204).end();

    expect(await request).toEqual(expectedResult);
  });

  test('reports a dropped connection as a network failure, without a retry', async () => {
    const handleRequest = jest.fn((request) => request.socket.destroy());
    const api = await connectToStub(handleRequest);

    const result = await api.fetchChanges('token', null);

    expect(result).toEqual(createFailure('network'));
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test.each([200, 401, 404, 410, 502])(
    'reports an HTML page with status %i as a server error',
    async (status) => {
      const api = await connectToStub((_request, response) =>
        response.writeHead(status).end('<p>'),
      );

      const results = [await api.fetchChanges('token', null), await api.deleteAccount('token')];

      expect(results).toEqual([createFailure('serverError'), createFailure('serverError')]);
    },
  );

  test('reports an HTML error page for a download as a server error', async () => {
    const api = await connectToStub((_request, response) => response.writeHead(404).end('<p>'));

    const result = await api.downloadSound('token', generateTestId());

    expect(result).toEqual(createFailure('serverError'));
  });
});
