import { DAY, MINUTE } from '../../rules/dates.js';
import {
  account,
  call,
  iso,
  PASSWORD,
  serverPerTest,
  setClock,
  signIn,
  signUp,
  START,
  verdict,
} from './client.js';

const server = serverPerTest();

const register = changes =>
  call(server.url, 'POST /api/auth/sign-up', { body: account(changes) });

const use = async token =>
  verdict(await call(server.url, 'GET /api/billing/subscription', { token }));

const refresh = async token =>
  (await call(server.url, 'POST /api/auth/refresh', { token })).body.token;

const signOut = token => call(server.url, 'POST /api/auth/sign-out', { token });

const times = (count, action) =>
  Promise.all(Array.from({ length: count }, action));

describe('signing up', () => {
  test('gives a token and the user, with their language’s Bible', async () => {
    const { body } = await register({
      email: 'ana@example.com',
      language: 'fr',
    });
    expect(body).toEqual({
      token: expect.any(String),
      serverTime: iso(START),
      user: {
        id: expect.any(String),
        email: 'ana@example.com',
        displayName: 'Ana',
        language: 'fr',
        translation: 'LSG',
        tradition: 'other',
        dailyGoal: 50,
        createdAt: iso(START),
      },
    });
    expect(await use(body.token)).toBe('200');
  });

  test.each(['李明', "O'Brien", 'José', '𠮷'.repeat(30)])(
    'takes the name %s',
    async displayName => {
      expect((await register({ displayName })).body.user.displayName).toBe(
        displayName,
      );
    },
  );

  test.each([
    [{ email: 'ana' }, 'email_invalid'],
    [{ password: undefined }, 'password_missing'],
    [{ password: 'short' }, 'password_length'],
    [{ displayName: ' A ' }, 'name_length'],
    [{ language: 'xx' }, 'language_invalid'],
    [{ tradition: 7 }, 'tradition_invalid'],
    [{ dailyGoal: 51 }, 'goal_invalid'],
  ])('refuses %j as %s', async (changes, code) => {
    expect(verdict(await register(changes))).toBe(`400 ${code}`);
  });

  test('twice at once with one email makes one account', async () => {
    const replies = await Promise.all(
      ['ana@example.com', 'ANA@example.com'].map(email => register({ email })),
    );
    expect(replies.map(verdict).sort()).toEqual(['200', '409 email_taken']);
  });

  test('stores neither the password nor the token', async () => {
    const { token } = await signUp(server.url);
    const stored = JSON.stringify([
      await server.db.selectFrom('users').selectAll().execute(),
      await server.db.selectFrom('tokens').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });

  test('100 people behind one address can all join and play', async () => {
    const phones = await times(100, () => signUp(server.url));
    const replies = await Promise.all(phones.map(phone => phone.sync()));
    expect(replies.map(reply => reply.progress.hearts)).toEqual(
      Array(100).fill(5),
    );
  });
});

describe('signing in', () => {
  const email = 'ana@example.com';
  const attempt = async password =>
    verdict(await signIn(server.url, email, password));
  let phone;
  beforeEach(async () => {
    phone = await signUp(server.url, { email });
  });

  test('forgives spaces and capitals in the email', async () => {
    const { body } = await signIn(server.url, ' Ana@Example.com ');
    expect(body).toMatchObject({ user: phone.user, serverTime: iso(START) });
    expect(await use(body.token)).toBe('200');
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const wrong = await signIn(server.url, email, 'not the password');
    const unknown = await signIn(server.url, 'nobody@example.com');
    expect(verdict(wrong)).toBe('401 wrong_credentials');
    expect(unknown.body).toEqual(wrong.body);
  });

  test('after ten wrong passwords, that account alone waits 15 minutes', async () => {
    expect((await times(12, () => attempt('wrong'))).sort()).toEqual([
      ...Array(10).fill('401 wrong_credentials'),
      ...Array(2).fill('429 too_many_requests'),
    ]);
    setClock(START + 5 * MINUTE);
    const early = await signIn(server.url, email);
    expect(verdict(early)).toBe('429 too_many_requests');
    expect(early.headers.get('retry-after')).toBe('600');

    const { user } = await signUp(server.url);
    expect(verdict(await signIn(server.url, user.email))).toBe('200');
    expect(await use(phone.token)).toBe('200');
    setClock(START + 15 * MINUTE);
    expect(await attempt(PASSWORD)).toBe('200');
  });

  test('the right password clears the count', async () => {
    await times(9, () => attempt('wrong'));
    expect(await attempt(PASSWORD)).toBe('200');
    expect(await attempt('wrong')).toBe('401 wrong_credentials');
  });
});

describe('tokens', () => {
  const REFUSED = '401 token_refused';
  let first;
  let user;
  beforeEach(async () => {
    ({ token: first, user } = await signUp(server.url));
  });

  test.each([undefined, 'unknown', 'two words'])(
    '%s is refused',
    async token => {
      expect(await use(token)).toBe(REFUSED);
    },
  );

  test('last 90 days from when they were issued', async () => {
    setClock(START + 90 * DAY - 1);
    const second = await refresh(first);
    setClock(START + 90 * DAY);
    expect(await use(first)).toBe(REFUSED);
    expect(await use(second)).toBe('200');
  });

  test('a lost refresh signs nobody out, and first use retires the rest', async () => {
    const lost = await refresh(first);
    expect(await use(first)).toBe('200');
    const second = await refresh(first);
    expect(await times(5, () => use(second))).toEqual(Array(5).fill('200'));
    expect([await use(first), await use(lost)]).toEqual([REFUSED, REFUSED]);
  });

  test.each([0, 1])(
    'signing out with token %i of a pair revokes both',
    async index => {
      const otherPhone = (await signIn(server.url, user.email)).body.token;
      const pair = [first, await refresh(first)];
      expect(verdict(await signOut(pair[index]))).toBe('200');
      expect(await Promise.all(pair.map(use))).toEqual([REFUSED, REFUSED]);
      expect(await use(otherPhone)).toBe('200');
    },
  );
});
