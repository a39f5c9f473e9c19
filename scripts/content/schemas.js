import { z } from 'zod';
import { CLUB_RULE_TYPES, LEARNER_RULE_TYPES } from '../../rules/badges.js';
import { BOOKS } from '../../rules/books.js';

const PRAYER_COUNT = 31;

const text = z.string().regex(/\S/, 'is empty');
const id = z.string().regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'is not kebab-case');
const book = z.enum(BOOKS);
const ref = z.string().regex(/^\w{3}\.\d+\.\d+$/, 'is not like GEN.1.1');
const passage = z.strictObject({ from: ref, to: ref });

const step = z.strictObject({
  type: z.enum(['verse', 'choice', 'order', 'fill']),
  ref,
});

export const lessonsSchema = z
  .array(z.strictObject({ id, passage, steps: z.array(step).min(2) }))
  .min(1);

export const heroesSchema = z.array(
  z.strictObject({
    id,
    book,
    premium: z.boolean(),
    lessons: z.array(id).min(1),
    passages: z.array(passage).min(1),
  }),
);

const badgeFamily = (kinds, ruleTypes) =>
  z.strictObject({
    ruleType: z.enum(ruleTypes),
    kind: z.literal(kinds),
    icon: text,
    color: z.string().regex(/^#[\dA-F]{6}$/i, 'is not like #1F9D55'),
    thresholds: z
      .array(z.int().positive())
      .min(1)
      .refine(
        marks => marks.every((mark, n) => n === 0 || mark > marks[n - 1]),
        'do not rise',
      ),
  });

export const badgesSchema = z
  .array(
    z.discriminatedUnion('kind', [
      badgeFamily(['personal', 'premium'], LEARNER_RULE_TYPES),
      badgeFamily(['club'], CLUB_RULE_TYPES),
    ]),
  )
  .refine(
    families =>
      new Set(families.map(family => family.ruleType)).size === families.length,
    'has two families of one rule type',
  );

export const prayersSchema = z.array(ref).length(PRAYER_COUNT);

const question = z
  .strictObject({
    prompt: text,
    right: text,
    wrong: z.array(text).min(2).max(3),
  })
  .refine(
    ({ right, wrong }) =>
      new Set([right, ...wrong].map(option => option.trim().toLowerCase()))
        .size > wrong.length,
    'has the same option twice',
  );

export const lessonTextsSchema = z.record(
  id,
  z.strictObject({
    title: text,
    cards: z.array(z.strictObject({ heading: text, story: text })),
    questions: z.array(question),
  }),
);

export const areaSchema = z.record(
  z.string(),
  z.lazy(() => z.union([text, areaSchema], 'is neither text nor a group')),
);

// Lines of space-separated words keep the files short.
const wordList = z
  .array(text)
  .default([])
  .transform(lines => lines.flatMap(line => line.trim().split(/\s+/)));

/** The files that stand directly in a language's folder. */
export const LANGUAGE_FILES = {
  refusals: z.record(z.string(), text),
  books: z.partialRecord(
    book,
    z.strictObject({ name: text, aliases: z.array(text) }),
  ),
  heroes: z.record(
    id,
    z.strictObject({ name: text, epithet: text, story: text }),
  ),
  prayers: z
    .array(z.strictObject({ title: text, prompt: text }))
    .length(PRAYER_COUNT),
  glossary: z.record(text, text),
  sameAsEnglish: z.array(text),
  wordLists: z.strictObject({
    coordinators: wordList,
    subordinators: wordList,
    subjects: wordList,
    determiners: wordList,
    functionWords: wordList,
    names: wordList,
    synonyms: wordList,
    beginnings: wordList,
    endings: wordList,
    clauseEndings: wordList,
    sentenceEndings: wordList,
    keepWhole: wordList,
    unsuitable: wordList,
  }),
};
