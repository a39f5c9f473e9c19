import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { readContent } from '../../server/content.js';
import { phoneOf, signUp, verdict } from './client.js';
import { answer, statusesOf } from './events.js';

// These run the real commands as processes, on a database file.

let folder;
let dataDir;
let children;

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lampstep-'));
  dataDir = path.join(folder, 'data');
  children = [];
});

afterEach(async () => {
  children.forEach(({ child }) => child.kill('SIGKILL'));
  await Promise.all(children.map(({ exited }) => exited));
  fs.rmSync(folder, { recursive: true });
});

const launch = (script, args, env) => {
  const file = fileURLToPath(
    new URL(`../../server/${script}`, import.meta.url),
  );
  const child = spawn(process.execPath, [file, ...args], {
    env: { PORT: '0', DATA_DIR: dataDir, ...env },
  });
  const launched = { child, exited: once(child, 'exit') };
  children.push(launched);
  return launched;
};

const finish = async ({ child, exited }) => {
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    exited,
  ]);
  return { code, output: (out + error).trim() };
};

const start = async env => {
  const { child, exited } = launch('main.js', [], env);
  const [line] = await once(child.stdout, 'data');
  const stop = signal => {
    child.kill(signal);
    return exited;
  };
  return { url: String(line).match(/http:\S+/)[0], stop };
};

const admin = (...args) => finish(launch('admin/main.js', args));

const buy = phone =>
  phone.send('POST /api/billing/purchase', { productId: 'premium.yearly' });

const isPremium = async phone => (await phone.sync()).progress.isPremium;

describe('the server', () => {
  test('keeps an answered event through a kill, in files of its owner’s alone', async () => {
    const [{ id: lessonId, steps }] = readContent().lessons;
    const stepIndex = steps.findIndex(({ type }) => type !== 'verse');
    const sent = [answer({ lessonId, stepIndex })];
    const first = await start();
    expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    const phone = await signUp(first.url);
    await phone.sync(sent);
    await first.stop('SIGKILL');

    const modes = ['.', ...fs.readdirSync(dataDir)].map(name =>
      fs.statSync(path.join(dataDir, name)).mode.toString(8).slice(-3),
    );
    expect(modes).toEqual(['700', '600', '600', '600']);
    const reply = await phoneOf((await start()).url, phone).sync(sent);
    expect([statusesOf(reply), reply.progress.xp]).toEqual([['duplicate'], 10]);
  });

  test.each(['SIGINT', 'SIGTERM'])(
    'closes its database on %s',
    async signal => {
      const server = await start();
      await signUp(server.url);
      expect(await server.stop(signal)).toEqual([0, null]);
      expect(fs.readdirSync(dataDir)).toEqual(['lampstep.sqlite']);
    },
  );

  test('says in one line that its port is taken', async () => {
    const { port } = new URL((await start()).url);
    expect(await finish(launch('main.js', [], { PORT: port }))).toEqual({
      code: 1,
      output: `Port ${port} is taken. Stop what is using it, or set PORT to another.`,
    });
  });

  test.each([
    ['DATABASE_URL', 'postgres:///lampstep'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
  ])('says in one line that it cannot use %s=%s', async (name, value) => {
    expect(await finish(launch('main.js', [], { [name]: value }))).toEqual({
      code: 1,
      output: expect.stringMatching(new RegExp(`^${name} .+$`)),
    });
  });

  test('leaves a file that is not a database as it found it', async () => {
    const file = path.join(folder, 'lampstep.sqlite');
    fs.writeFileSync(file, 'Not a database.');
    expect(await finish(launch('main.js', [], { DATA_DIR: folder }))).toEqual({
      code: 1,
      output: `Cannot open ${file}: file is not a database`,
    });
    expect(fs.readFileSync(file, 'utf8')).toBe('Not a database.');
  });

  test.each([{}, { LOCAL_MODE: '1', NODE_ENV: 'production' }])(
    'with %j honours no local purchase, old or new',
    async env => {
      const local = await start({ LOCAL_MODE: '1' });
      const buyer = await signUp(local.url);
      await buy(buyer);
      expect(await isPremium(buyer)).toBe(true);
      await local.stop('SIGTERM');

      const moved = phoneOf((await start(env)).url, buyer);
      expect(await isPremium(moved)).toBe(false);
      expect(verdict(await buy(moved))).toBe('403 purchases_unavailable');
    },
  );
});

describe('the admin command, beside a running server,', () => {
  const email = 'ana@example.com';
  const signUpAna = async () => signUp((await start()).url, { email });

  test('makes and removes a moderator', async () => {
    const phone = await signUpAna();
    expect(await admin('moderator', 'Ana@Example.com')).toEqual({
      code: 0,
      output: `${email} is now a moderator.`,
    });
    expect(verdict(await phone.send('GET /api/reports'))).toBe('200');
    await admin('moderator', email, '--remove');
    expect(verdict(await phone.send('GET /api/reports'))).toBe('403 forbidden');
  });

  test('grants Premium, and ends it with no grace', async () => {
    const phone = await signUpAna();
    await admin('grant-premium', email, '--days', '2');
    const { progress, state } = await phone.sync([], { since: 0 });
    const [{ startsAt, expiresAt }] = state.premium;
    expect([progress.isPremium, expiresAt - startsAt]).toEqual([
      true,
      2 * 86_400_000,
    ]);
    expect((await admin('end-premium', email)).output).toContain('no longer');
    expect(await isPremium(phone)).toBe(false);
    expect((await admin('end-premium', email)).output).toContain('no Premium');
  });

  test('explains each mistake', async () => {
    const fails = async (args, words) =>
      expect(await admin(...args)).toEqual({
        code: 1,
        output: expect.stringContaining(words),
      });
    await fails(['moderator', email], 'There is no database');
    await signUpAna();
    await Promise.all([
      fails([], 'npm run admin -- end-premium <email>'),
      fails(['moderator'], 'Give one email address.'),
      fails(['moderator', email, '--days', '3'], "Unknown option '--days'"),
      fails(['moderator', 'bo@example.com'], 'No account has the email'),
      fails(['grant-premium', email, '--days', '0'], '--days must be'),
    ]);
  });
});
