import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths.js';
import { celebrations } from './lottie/celebrations.js';

for (const [name, lottie] of celebrations()) {
  const file = path.join(ROOT, 'src/assets/animations', `${name}.json`);
  writeFileSync(file, `${JSON.stringify(lottie)}\n`);
  console.log(file);
}
