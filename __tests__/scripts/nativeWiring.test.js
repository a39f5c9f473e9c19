import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES, languageOfTag } from '../../rules/languages.js';
import { FAMILIES } from '../../scripts/fonts/families.js';
import { ROOT } from '../../scripts/paths.js';

const read = file => fs.readFileSync(path.join(ROOT, file), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, capture]) => capture);

const plistArray = key => {
  const [, after] = read('ios/Lampstep/Info.plist').split(`<key>${key}</key>`);
  return captures(after.split('</array>')[0], /<string>(.+?)<\/string>/g);
};

const names = FAMILIES.map(({ name }) => name);

test('the browser page declares each built font under its own name', () => {
  const page = read('public/index.html');
  expect(captures(page, /font-family: '(.+?)'/g)).toEqual(names);
  expect(captures(page, /url\('\/fonts\/(.+?)\.ttf'\)/g)).toEqual(names);
});

test('iOS registers the icon font and each built font', () => {
  expect(plistArray('UIAppFonts')).toEqual([
    'MaterialDesignIcons.ttf',
    ...names.map(name => `fonts/${name}.ttf`),
  ]);
});

test('Android and iOS declare each language of the app', () => {
  const android = captures(
    read('android/app/src/main/res/xml/locales_config.xml'),
    /android:name="(.+?)"/g,
  );
  expect(android.map(languageOfTag)).toEqual(LANGUAGE_CODES);
  expect(plistArray('CFBundleLocalizations')).toEqual(android);
});
