import { createApiClient } from './client';

function createTestClient(sendRequest, timeoutMs = 15_000) {
  return createApiClient({
    apiUrl: 'https://api.example.com',
    network: { sendRequest },
    token: 'session-token',
    timeoutMs,
    onError: jest.fn(),
  });
}

test('sends the session token as a bearer token', async () => {
  const sendRequest = jest.fn(async () => new Response('{}'));

  await createTestClient(sendRequest).GET('/me');

  expect(sendRequest.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer session-token');
});

test("rejects with the server's error code", async () => {
  const client = createTestClient(
    async () => new Response('{"code": "slot_taken", "message": "Slot taken"}', { status: 409 }),
  );

  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'slot_taken' });
});

test("rejects with network_unreachable for a proxy's error page", async () => {
  const client = createTestClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('rejects with timeout after timeoutMs', async () => {
  const rejectOnAbort = (_request, signal) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(createTestClient(rejectOnAbort, 1).GET('/me')).rejects.toMatchObject({ code: 'timeout' });
});
