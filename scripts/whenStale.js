import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { BUILD, ROOT } from './paths.js';

/** Every file at or under a path, in a fixed order; none if it is missing. */
export const filesAt = target => {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats ? [target] : [];
  }
  return fs
    .readdirSync(target)
    .sort()
    .flatMap(name => filesAt(path.join(target, name)));
};

const fingerprint = inputs => {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(at => filesAt(path.resolve(ROOT, at)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
};

/**
 * Runs `build` unless all `outputs` exist and were made from the present
 * content of `inputs` (files and folders, absolute or from the root).
 */
export const whenStale = async ({ name, inputs, outputs }, build) => {
  const stamp = path.join(BUILD, 'stamps', name);
  const current = fingerprint(inputs);
  if (
    [stamp, ...outputs].every(fs.existsSync) &&
    fs.readFileSync(stamp, 'utf8') === current
  ) {
    return;
  }
  fs.rmSync(stamp, { force: true });
  await build();
  fs.mkdirSync(path.dirname(stamp), { recursive: true });
  fs.writeFileSync(stamp, current);
};
