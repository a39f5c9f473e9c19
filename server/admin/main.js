import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { email as emailInput } from '../../rules/inputs.js';
import { databaseFile, openDatabase } from '../db/open.js';
import { OperatorError, reportOperatorError } from '../operatorError.js';
import { readSettings } from '../settings.js';
import { findUserByEmail } from '../users/queries.js';
import { COMMANDS } from './commands.js';

const USAGE = [...COMMANDS]
  .map(([name, { usage }]) => `  npm run admin -- ${name} ${usage}`)
  .join('\n');

const misuse = problem => new OperatorError(`${problem}\nUsage:\n${USAGE}`);

const parseOptions = (args, options) => {
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw misuse(error.message);
  }
};

const readArguments = ([name, ...args]) => {
  const command = COMMANDS.get(name);
  if (!command) {
    throw misuse(name ? `There is no command "${name}".` : 'Name a command.');
  }
  const { positionals, values } = parseOptions(args, command.options);
  const email = emailInput.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1) {
    throw misuse('Give one email address.');
  }
  return { command, email, values };
};

const administer = async (args, env) => {
  const { command, email, values } = readArguments(args);
  const { dataDir } = readSettings(env);
  if (!fs.existsSync(databaseFile(dataDir))) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR as the server has it.`,
    );
  }
  const db = await openDatabase(dataDir);
  try {
    const user = await findUserByEmail(db, email);
    if (!user) {
      throw new OperatorError(`No account has the email ${email}.`);
    }
    console.log(await command.run(db, user, values));
  } finally {
    await db.destroy();
  }
};

await administer(process.argv.slice(2), process.env).catch(reportOperatorError);
