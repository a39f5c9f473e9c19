import { runCommand } from './command.js';
import { lookUp } from './lookUp.js';

runCommand(async () => {
  console.log(await lookUp(process.argv.slice(2)));
});
