import path from 'node:path';
import { LANGUAGE_CODES } from '../../rules/languages.js';
import { ROOT } from '../paths.js';
import { languageFaults } from './checks/index.js';
import { usedKeyFaults } from './checks/usedKeys.js';
import { runCommand } from './contentError.js';
import { readLanguage } from './sources.js';

const MAX_SHOWN = 40;

const faultsOf = (code, english) => [
  ...languageFaults(code, readLanguage(code), english),
  ...(code === 'en' ? usedKeyFaults(path.join(ROOT, 'src'), english) : []),
];

const check = codes => {
  const english = readLanguage('en');
  for (const code of codes) {
    const faults = faultsOf(code, english);
    const shown = codes.length > 1 ? faults.slice(0, MAX_SHOWN) : faults;
    shown.forEach(({ key, cause }) => console.log(`${code}: ${key} ${cause}`));
    console.log(
      `${code}: ${faults.length ? `${faults.length} to mend` : 'ok'}`,
    );
    if (faults.length > 0) {
      process.exitCode = 1;
    }
  }
};

const named = process.argv.slice(2);

if (named.every(code => LANGUAGE_CODES.includes(code))) {
  await runCommand(() => check(named.length > 0 ? named : LANGUAGE_CODES));
} else {
  console.error(
    `Usage: npm run content:check -- [${LANGUAGE_CODES.join('|')}]`,
  );
  process.exitCode = 1;
}
