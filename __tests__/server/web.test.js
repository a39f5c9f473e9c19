import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { call, serverPerTest, verdict } from './client.js';

const HASH = '0123456789abcdef'.repeat(2);
const FOREVER = 'public, max-age=31536000, immutable';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'lampstep-web-'));
const server = serverPerTest({
  webFolders: ['web', 'unbuilt', 'assets'].map(name => path.join(root, name)),
});

beforeAll(() => {
  for (const file of [
    'web/index.html',
    'web/sw.js',
    'web/.stamp',
    `web/_expo/index-${HASH}.js`,
    `web/assets/node_modules/@icons/back.${HASH}@2x.png`,
    'assets/content/catalog.json',
  ]) {
    fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
    fs.writeFileSync(path.join(root, file), file);
  }
});

afterAll(() => fs.rmSync(root, { recursive: true }));

test.each([
  ['/', 200, 'no-cache'],
  ['/index.html?v=1', 200, 'no-cache'],
  ['/sw.js', 200, 'no-cache'],
  ['/content/catalog.json', 200, 'no-cache'],
  ['/content/catalog.json?v=abc', 200, FOREVER],
  [`/_expo/index-${HASH}.js`, 200, FOREVER],
  [`/assets/node_modules/@icons/back.${HASH}@2x.png`, 200, FOREVER],
  ['/content/missing.json?v=abc', 404, 'no-cache'],
  ['/api/health', 200, 'no-store'],
])('%s gives %i and %s', async (address, status, caching) => {
  const response = await fetch(server.url + address);
  await response.text();
  expect([response.status, response.headers.get('cache-control')]).toEqual([
    status,
    caching,
  ]);
});

test('the page has a policy that works over plain HTTP', async () => {
  const response = await fetch(server.url);
  expect(await response.text()).toBe('web/index.html');
  const policy = response.headers.get('content-security-policy').split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "script-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
    ]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each([
  '/.stamp',
  '/content/',
  '/content',
  '/api/nothing',
  '/a%00b',
  '/..%2fassets/content/catalog.json',
  `/${'a'.repeat(5000)}`,
])('what is not a file of the app is refused (%#)', async address => {
  expect(verdict(await call(server.url, `GET ${address}`))).toMatch(
    /^40[034] \w+$/,
  );
});
