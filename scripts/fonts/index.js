import fs from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { LANGUAGE_CODES } from '../../rules/languages.js';
import { BUILT_FONTS, ROOT } from '../paths.js';
import { whenStale } from '../whenStale.js';
import { CATALOG, charactersOf } from './characters.js';
import { FAMILIES } from './families.js';

// The catalog holds a hash of all built text, and so stands for it here.
const INPUTS = [
  CATALOG,
  'package-lock.json',
  'rules/languages.js',
  'scripts/fonts',
];

const LATIN_LANGUAGES = LANGUAGE_CODES.filter(code =>
  FAMILIES.every(({ language }) => language !== code),
);

const builtFile = ({ name }) => path.join(BUILT_FONTS, `${name}.ttf`);

const writeFamily = async (family, characters) => {
  const whole = await fs.readFile(path.join(ROOT, family.file));
  await fs.writeFile(builtFile(family), await subsetFont(whole, characters));
  await fs.copyFile(
    path.join(ROOT, family.licence.file),
    path.join(BUILT_FONTS, family.licence.name),
  );
};

/** Cuts each font down to the characters of the built content. */
export const buildFonts = ({ log }) =>
  whenStale(
    { name: 'fonts', inputs: INPUTS, outputs: FAMILIES.map(builtFile) },
    async () => {
      log('Building fonts…');
      await fs.mkdir(BUILT_FONTS, { recursive: true });
      const characters = {};
      for (const family of FAMILIES) {
        const languages = family.language ? [family.language] : LATIN_LANGUAGES;
        characters[languages] ??= charactersOf(languages);
        await writeFamily(family, characters[languages]);
      }
    },
  );
