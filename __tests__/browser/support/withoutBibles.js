import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { ASSETS, BUILD, ROOT } from '../../../scripts/paths.js';

const COPY = path.join(BUILD, 'without-bibles');
const SOURCES = [
  'content',
  'package.json',
  'package-lock.json',
  'rules',
  'scripts',
  'src/ui/art',
];

export const ASSETS_WITHOUT_BIBLES = path.join(
  COPY,
  path.relative(ROOT, ASSETS),
);

/** Runs the real content build in a copy of its sources, with an empty mirror. */
export const buildWithoutBibles = async () => {
  const mirror = path.join(COPY, 'mirror');
  const packages = path.join(COPY, 'node_modules');
  await fs.mkdir(mirror, { recursive: true });
  for (const source of SOURCES) {
    const target = path.join(COPY, source);
    await fs.rm(target, { recursive: true, force: true });
    await fs.cp(path.join(ROOT, source), target, { recursive: true });
  }
  await fs.rm(packages, { force: true });
  await fs.symlink(path.join(ROOT, 'node_modules'), packages, 'junction');
  await promisify(execFile)(process.execPath, ['scripts/content/main.js'], {
    cwd: COPY,
    env: { ...process.env, BIBLE_MIRROR: mirror },
  });
};
