import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { listEditions, openEdition } from './bibles/index.js';
import { buildContent } from './content/build.js';
import { runExpo } from './expo.js';
import { ASSETS, BUILD, ROOT } from './paths.js';
import { filesAt } from './whenStale.js';

const HERMES_COMPILERS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const fail = message => {
  console.error(message);
  process.exit(1);
};

const hermesCompiler = () => {
  const system = `${process.platform}-${process.arch}`;
  const file =
    HERMES_COMPILERS[system] ?? fail(`Hermes has no compiler for ${system}.`);
  return path.join(ROOT, 'node_modules/hermes-compiler/hermesc', file);
};

const compile = async platform => {
  const compiler = hermesCompiler();
  const script = path.join(BUILD, `${platform}.js`);
  const bytecode = path.join(BUILD, `${platform}.hbc`);
  await runExpo([
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--assets-dest=${path.join(BUILD, platform)}`,
  ]);
  execFileSync(compiler, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    script,
  ]);
  return bytecode;
};

/** The opening verse of every book, which no code holds by chance. */
const sampleVerses = editions =>
  editions.flatMap(({ id, books }) => {
    const edition = openEdition(id);
    return books
      .map(book => `${book}.1.1`)
      .map(ref => ({ name: `${id} ${ref}`, text: edition.verse(ref)?.text }))
      .filter(({ text }) => text);
  });

// A script may escape its strings, but bytecode holds them as ASCII or UTF-16.
const holds = (bytes, text) =>
  bytes.includes(text, 'utf8') || bytes.includes(text, 'utf16le');

const printSize = target => {
  const bytes = filesAt(target).reduce(
    (sum, file) => sum + fs.statSync(file).size,
    0,
  );
  console.log(`${path.relative(ROOT, target)}: ${(bytes / 1e6).toFixed(2)} MB`);
};

const { values: flags } = parseArgs({
  options: { 'allow-missing-bibles': { type: 'boolean' } },
});

await buildContent({ download: true, log: console.log });

const editions = listEditions();
const missing = editions.filter(
  ({ installed, licensed }) => !installed && !licensed,
);
if (missing.length > 0 && !flags['allow-missing-bibles']) {
  fail(
    `These Bibles are not built: ${missing.map(({ id }) => id).join(', ')}.\n` +
      'To go on without them: npm run bundle -- --allow-missing-bibles',
  );
}

const verses = sampleVerses(editions);
for (const platform of ['android', 'ios']) {
  console.log(`Bundling for ${platform}…`);
  const bytecode = await compile(platform);
  const bytes = fs.readFileSync(bytecode);
  const found = verses.find(({ text }) => holds(bytes, text));
  if (found) {
    fail(
      `The ${platform} bundle holds Bible text (${found.name}). ` +
        'Read it with readAsset, so that it does not slow every launch.',
    );
  }
  printSize(bytecode);
}
printSize(ASSETS);
