import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../../scripts/paths.js';

const LOCKED = {
  '': {},
  'node_modules/always': { version: '2.0.0' },
  'node_modules/mac-only': { version: '1.0.0', optional: true },
};

/** Runs a copy of the script, with an `npm` that prints its arguments and fails. */
const installOver = installed => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'lampstep-install-'));
  const write = (file, text) => {
    fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
    fs.writeFileSync(path.join(root, file), text, { mode: 0o755 });
  };
  for (const file of [
    'package.json',
    'scripts/install.js',
    'scripts/paths.js',
  ]) {
    write(file, fs.readFileSync(path.join(ROOT, file)));
  }
  write('bin/npm', '#!/bin/sh\necho "npm $1"\nexit 7\n');
  write('package-lock.json', JSON.stringify({ packages: LOCKED }));
  if (installed) {
    write(
      'node_modules/.package-lock.json',
      JSON.stringify({ packages: installed }),
    );
  }
  const result = spawnSync(process.execPath, ['scripts/install.js'], {
    cwd: root,
    encoding: 'utf8',
    env: { PATH: path.join(root, 'bin') },
  });
  fs.rmSync(root, { recursive: true });
  return result;
};

test('does nothing when only an optional package is absent', () => {
  expect(
    installOver({ 'node_modules/always': { version: '2.0.0' } }),
  ).toMatchObject({ status: 0, stdout: '', stderr: '' });
});

test.each([
  ['nothing is installed', undefined],
  ['a package is missing', {}],
  ['a version differs', { 'node_modules/always': { version: '1.0.0' } }],
])('installs, and passes on a failure, when %s', (_, installed) => {
  expect(installOver(installed)).toMatchObject({
    status: 7,
    stdout: '',
    stderr: expect.stringContaining('npm ci'),
  });
});
