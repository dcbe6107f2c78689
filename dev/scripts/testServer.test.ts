import { startTestServer } from './testServer';

const FIRST_BUILD_TIMEOUT_MS = 600_000;
const EMAIL = 'collector@example.com';

function postJson(url, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

describe('startTestServer', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
  }, FIRST_BUILD_TIMEOUT_MS);

  afterAll(() => server.stop());

  it('reads the latest of several codes from the inbox', async () => {
    for (let count = 0; count < 3; count += 1) {
      await postJson(`${server.url}/auth/code`, { email: EMAIL });
    }
    const code = await server.readLatestCode(EMAIL);

    const response = await postJson(`${server.url}/auth/verify`, { email: EMAIL, code });

    expect(response.status).toBe(200);
  });

  it('fails to read a code for an address that has no mail', async () => {
    await expect(server.readLatestCode('other@example.com')).rejects.toThrow('no sign-in code');
  });
});
