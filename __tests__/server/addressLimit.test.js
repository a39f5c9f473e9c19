import { ADDRESS_LIMIT } from '../../server/auth/routes.js';
import { call, serverPerTest, setClock, START, verdict } from './client.js';

const LIMITED = '429 too_many_requests';
const LET_IN = '400 email_invalid';

describe.each([
  ['behind a trusted proxy, each client has a limit', ['127.0.0.1'], LET_IN],
  ['with no trusted proxy, a forwarded address is ignored', false, LIMITED],
])('%s', (_, trustProxy, otherClientGets) => {
  const server = serverPerTest({ trustProxy });
  const signUpFrom = async address =>
    verdict(
      await call(server.url, 'POST /api/auth/sign-up', {
        body: {},
        headers: { 'x-forwarded-for': address },
      }),
    );

  test('until its five minutes are over', async () => {
    for (let sent = 0; sent < ADDRESS_LIMIT.max; sent++) {
      expect(await signUpFrom('192.0.2.1')).toBe(LET_IN);
    }
    expect(await signUpFrom('192.0.2.1')).toBe(LIMITED);
    expect(await signUpFrom('192.0.2.2')).toBe(otherClientGets);
    setClock(START + ADDRESS_LIMIT.timeWindow + 1);
    expect(await signUpFrom('192.0.2.1')).toBe(LET_IN);
  });
});
