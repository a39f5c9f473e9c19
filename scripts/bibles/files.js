import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths.js';

export const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

export const writeFile = (file, data) => {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, data);
};

/** Writes beside the file first, so that an interruption leaves no half of it. */
export const replaceFile = (file, data) => {
  const partial = `${file}.${process.pid}.part`;
  writeFile(partial, data);
  fs.renameSync(partial, file);
};

export const remove = target =>
  fs.rmSync(target, { recursive: true, force: true });

export const namesIn = folder =>
  fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [];

export const sha256 = data => createHash('sha256').update(data).digest('hex');

export const packageFile = (...parts) =>
  path.join(ROOT, 'node_modules', ...parts);
