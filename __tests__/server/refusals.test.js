import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readContent } from '../../server/content.js';
import { account, call, serverPerTest, signUp } from './client.js';
import { event } from './events.js';

const { en } = readContent().refusals;
const labelled = language =>
  Object.fromEntries(
    Object.keys(en).map(code => [code, `${language} ${code}`]),
  );

const server = serverPerTest({
  content: { refusals: { en, de: labelled('de'), tl: labelled('tl'), fr: {} } },
});

const sourcesIn = folder => {
  const root = fileURLToPath(new URL(`../../${folder}/`, import.meta.url));
  return fs
    .readdirSync(root, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => fs.readFileSync(root + file, 'utf8'));
};

test('every code in the rules and the server has an English message', () => {
  const codes = [...sourcesIn('rules'), ...sourcesIn('server')].flatMap(
    source => source.match(/(?<=')[a-z]+(_[a-z]+)+(?=')/g) ?? [],
  );
  expect(codes).toContain('run_unfinished');
  expect(codes.filter(code => !en[code])).toEqual([]);
});

test.each([
  ['sv, de-CH;q=0.9, en;q=0.8', 'tl', 'de password_length'],
  ['fil-PH', 'de', 'tl password_length'],
  ['*', 'de', 'de password_length'],
  ['sv', 'sv', en.password_length],
  ['fr', 'de', en.password_length],
])(
  'a sign-up that accepts %s and chooses %s reads "%s"',
  async (accepted, language, message) => {
    const { body } = await call(server.url, 'POST /api/auth/sign-up', {
      body: account({ language, password: 'short' }),
      headers: { 'accept-language': accepted },
    });
    expect(body).toEqual({ error: { code: 'password_length', message } });
  },
);

test('a learner reads their own language, from the moment they change it', async () => {
  const phone = await signUp(server.url, { language: 'de' });
  const { body } = await phone.send('GET /api/reports', undefined, {
    'accept-language': 'en',
  });
  expect(body.error.message).toBe('de forbidden');

  const change = event('profileChanged', { changes: { language: 'tl' } });
  const { results } = await phone.sync([change, null]);
  expect(results[1].message).toBe('tl event_invalid');
});
