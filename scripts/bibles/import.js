import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildContent } from '../content/build.js';
import { InputError, runCommand } from './command.js';
import { importEdition } from './importEdition.js';

const USAGE =
  'Usage: npm run bible:import -- ESV <USFM folder or zip> [--name ..] [--language ..] [--rights ..]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      name: { type: 'string' },
      language: { type: 'string' },
      rights: { type: 'string' },
    },
  });
  if (positionals.length !== 2) {
    throw new InputError(USAGE);
  }
  // npm runs scripts in the project's root; INIT_CWD is where the person was.
  const source = path.resolve(process.env.INIT_CWD ?? '', positionals[1]);
  const report = importEdition({ ...values, id: positionals[0], source });
  await buildContent({ download: false, log: console.log });
  console.log(report.join('\n'));
});
