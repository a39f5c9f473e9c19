import { parseArgs } from 'node:util';
import { buildContent } from './build.js';
import { runCommand } from './contentError.js';

const { values } = parseArgs({
  options: { 'no-download': { type: 'boolean' } },
});

await runCommand(() =>
  buildContent({ download: !values['no-download'], log: console.log }),
);
