import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { BOOKS } from '../../rules/books.js';
import { LANGUAGE_CODES } from '../../rules/languages.js';
import { portraitSchema, sceneSchema } from '../../src/ui/art/schema.js';
import { namesIn, readJson } from '../bibles/files.js';
import { CONTENT } from '../paths.js';
import { ContentError } from './contentError.js';
import {
  areaSchema,
  badgesSchema,
  heroesSchema,
  LANGUAGE_FILES,
  lessonsSchema,
  lessonTextsSchema,
  prayersSchema,
} from './schemas.js';

const describeIssue = ({ path: keys, message }) =>
  [keys.join('.'), message].filter(Boolean).join(': ');

const parseFile = (root, file) => {
  try {
    return readJson(path.join(root, file));
  } catch (error) {
    throw new ContentError(file, error.message);
  }
};

const readFile = (root, file, schema) => {
  const { data, error } = schema.safeParse(parseFile(root, file));
  if (error) {
    throw new ContentError(file, error.issues.map(describeIssue).join('; '));
  }
  return data;
};

/** A folder's files by name. */
const readFolder = (root, folder, schema) =>
  Object.fromEntries(
    namesIn(path.join(root, folder))
      .filter(name => name.endsWith('.json'))
      .map(name => [
        path.basename(name, '.json'),
        readFile(root, `${folder}/${name}`, schema),
      ]),
  );

const readByBook = (root, folder, schema) => {
  const files = readFolder(root, folder, schema);
  const stray = Object.keys(files).find(name => !BOOKS.includes(name));
  if (stray) {
    throw new ContentError(
      `${folder}/${stray}.json`,
      'is not named for a book',
    );
  }
  return files;
};

/** What a language's folder holds. Only its word lists must be there. */
export const readLanguage = (code, root = CONTENT) => ({
  ...Object.fromEntries(
    Object.entries(LANGUAGE_FILES).flatMap(([name, schema]) => {
      const file = `${code}/${name}.json`;
      return name === 'wordLists' || fs.existsSync(path.join(root, file))
        ? [[name, readFile(root, file, schema)]]
        : [];
    }),
  ),
  areas: readFolder(root, `${code}/interface`, areaSchema),
  lessons: readByBook(root, `${code}/lessons`, lessonTextsSchema),
});

/** The languages that have a folder, by code. */
const readLanguages = (root = CONTENT) =>
  Object.fromEntries(
    LANGUAGE_CODES.filter(code => fs.existsSync(path.join(root, code))).map(
      code => [code, readLanguage(code, root)],
    ),
  );

/** Everything in content/ but the Bibles' sources, each file of valid shape. */
export const readSources = (root = CONTENT) => {
  const lessons = readByBook(root, 'lessons', lessonsSchema);
  return {
    lessons: BOOKS.flatMap(book =>
      (lessons[book] ?? []).map(lesson => ({ ...lesson, book })),
    ),
    heroes: readFile(root, 'heroes.json', heroesSchema),
    badges: readFile(root, 'badges.json', badgesSchema),
    prayers: readFile(root, 'prayers.json', prayersSchema),
    scenes: readByBook(root, 'scenes', z.record(z.string(), sceneSchema)),
    portraits: readFile(
      root,
      'portraits.json',
      z.record(z.string(), portraitSchema),
    ),
    languages: readLanguages(root),
  };
};

/** A language's name for each book, without the aliases. */
export const bookNames = ({ books = {} }) =>
  Object.fromEntries(Object.entries(books).map(([id, { name }]) => [id, name]));
