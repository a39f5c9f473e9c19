// Gradle and Xcode run this first, so that a build which could not work on a
// phone stops with the reason.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs, parseEnv } from 'node:util';
import { BUILT_CONTENT, BUILT_FONTS, ROOT } from './paths.js';

const { values: flags } = parseArgs({
  options: { release: { type: 'boolean' } },
});

// The file that react-native-config compiles into the app.
const envFile = process.env.ENVFILE ?? '.env';
const envPath = path.resolve(ROOT, envFile);
const { API_URL = '' } = fs.existsSync(envPath)
  ? parseEnv(fs.readFileSync(envPath, 'utf8'))
  : {};

const problems = [
  ![path.join(BUILT_CONTENT, 'catalog.json'), BUILT_FONTS].every(
    fs.existsSync,
  ) && 'The Bibles, lessons and fonts are not built. Run `npm run content`.',
  !API_URL && `${envFile} sets no API_URL. Start from .env.example.`,
  API_URL &&
    flags.release &&
    !API_URL.startsWith('https://') &&
    `A release cannot use plain HTTP. Set an https:// API_URL in ${envFile}.`,
].filter(Boolean);

// Xcode lists the lines that begin with "error:".
problems.forEach(problem => console.error(`error: ${problem}`));
process.exitCode = problems.length > 0 ? 1 : 0;
