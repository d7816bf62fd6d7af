// Outside src/services, whose tests run on the phone presets, where fetch is a stub.
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { BANANA_FACTS } from '@dev/fakes/fakeFruitFacts';

import { createFruityviceClient } from '@/services/device/fruityviceClient';

const BANANA_BODY =
  '{"name":"Banana","id":1,"family":"Musaceae","order":"Zingiberales","genus":"Musa","nutritions":{"calories":96,"fat":0.2,"sugar":17.2,"carbohydrates":22.0,"protein":1.0}}';
const SHORT_TIMEOUT_MS = 1000;

let server: Server;

/** Resolves to the base URL of a loopback server. */
async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function createResponder(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('returns the facts of a 200 response', async () => {
  const baseUrl = await startServer(createResponder(200, BANANA_BODY));
  expect(await createFruityviceClient(baseUrl).get('banana')).toEqual(BANANA_FACTS);
});

test.each([
  ['Horned Melon', '/api/fruit/horned%20melon'],
  ['a/b?c#d', '/api/fruit/a%2Fb%3Fc%23d'],
])('requests the key "%s" as %s', async (key, expectedUrl) => {
  const listener = jest.fn(createResponder(404, ''));
  await createFruityviceClient(await startServer(listener)).get(key);
  expect(listener.mock.calls[0]?.[0]).toMatchObject({ method: 'GET', url: expectedUrl });
});

test.each([
  ['404', 404, '{"error":"Not found"}'],
  ['500 with a valid body', 500, BANANA_BODY],
  ['202 with a valid body', 202, BANANA_BODY],
  ['200 with HTML', 200, '<!doctype html><title>Sign in to Wi-Fi</title>'],
  ['200 with an array', 200, `[${BANANA_BODY}]`],
  ['200 with an empty body', 200, ''],
])('returns null after one request for %s', async (_description, status, body) => {
  const listener = jest.fn(createResponder(status, body));
  expect(await createFruityviceClient(await startServer(listener)).get('banana')).toBeNull();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('returns null when the connection is reset', async () => {
  const baseUrl = await startServer((request) => request.socket.destroy());
  expect(await createFruityviceClient(baseUrl).get('banana')).toBeNull();
});

test('returns null at timeoutMs when no headers arrive', async () => {
  const baseUrl = await startServer(() => undefined);
  expect(await createFruityviceClient(baseUrl, SHORT_TIMEOUT_MS).get('banana')).toBeNull();
});

test('closes the connection at timeoutMs when the body stalls', async () => {
  const closeEvents: Promise<unknown>[] = [];
  const baseUrl = await startServer((_request, response) => {
    closeEvents.push(once(response, 'close'));
    response.writeHead(200).write('{"name":"Ban');
  });
  expect(await createFruityviceClient(baseUrl, SHORT_TIMEOUT_MS).get('banana')).toBeNull();
  expect(await Promise.all(closeEvents)).toHaveLength(1);
});
