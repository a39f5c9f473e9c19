import path from 'node:path';
import { ROOT } from '../paths.js';
import { celebrations } from './lottie/celebrations.js';
import { writeFormatted } from './writeFormatted.js';

for (const [name, lottie] of celebrations()) {
  const file = path.join(ROOT, 'src/assets/animations', `${name}.json`);
  writeFormatted(file, JSON.stringify(lottie));
}
