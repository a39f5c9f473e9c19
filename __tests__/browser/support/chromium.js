import fs from 'node:fs';
import path from 'node:path';

export const PHONES = {
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
};

const findChromium = () => {
  const found =
    process.env.CHROMIUM ||
    process.env.PATH.split(path.delimiter)
      .map(folder => path.join(folder, 'chromium'))
      .find(file => fs.existsSync(file));
  if (!found) {
    throw new Error('Install chromium, or set CHROMIUM to its program file.');
  }
  return found;
};

export const launchOptions = { executablePath: findChromium() };
