import { randomUUID } from 'node:crypto';
import { startServer } from '../support/server.js';
import { content } from './events.js';

export const PASSWORD = 'a lamp to my feet';

/** Sends `body` as JSON, or `text` as it is, and gives `{status, headers, body}`. */
export const call = async (url, route, { token, body, text, headers } = {}) => {
  const [method, path] = route.split(' ');
  const response = await fetch(`${url}${path}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: text ?? JSON.stringify(body),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
};

/** A reply's status and refusal code, as in `401 token_refused` or `200`. */
export const verdict = ({ status, body }) =>
  `${status} ${body.error?.code ?? ''}`.trim();

export const account = changes => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  displayName: 'Ana',
  language: 'en',
  tradition: 'other',
  dailyGoal: 50,
  ...changes,
});

/** A phone that holds a token. */
export const phoneOf = (url, { token, user }) => {
  const send = (route, body, headers) =>
    call(url, route, { token, body, headers });
  const sync = async (events = [], rest = {}) =>
    (await send('POST /api/sync', { utcOffset: 0, events, ...rest })).body;
  return { token, user, send, sync };
};

export const signUp = async (url, changes) => {
  const body = account(changes);
  const reply = await call(url, 'POST /api/auth/sign-up', { body });
  return phoneOf(url, reply.body);
};

export const signIn = (url, email, password = PASSWORD) =>
  call(url, 'POST /api/auth/sign-in', { body: { email, password } });

/** Holds `Date.now` at a moment, for the server and the test alike. */
export const setClock = time =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());

export const START = Date.parse('2027-01-04T12:00:00Z');

export const iso = time => new Date(time).toISOString();

/** Gives each test of a file a new server, with the clock held at START. */
export const serverPerTest = options => {
  const server = {};
  beforeEach(async () => {
    setClock(START);
    Object.assign(server, await startServer({ content, ...options }));
  });
  afterEach(async () => {
    await server.close();
    jest.restoreAllMocks();
  });
  return server;
};
