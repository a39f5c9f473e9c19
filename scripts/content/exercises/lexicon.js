import { formsOf } from '../glossary.js';
import { isCapitalised, writingSystem } from './writingSystems.js';

const lowerCased = words => new Set(words.map(word => word.toLowerCase()));

const endsWithAny = endings => word =>
  endings.some(ending => word.endsWith(ending));

/** The same few thousand words are asked about again and again. */
const remembered = judge => {
  const answers = new Map();
  return word => {
    if (!answers.has(word)) {
      answers.set(word, judge(word));
    }
    return answers.get(word);
  };
};

/** What the exercises know of one language, from its word lists and glossary. */
export const createLexicon = (language, { wordLists, glossary = {} }) => {
  const names = [
    ...wordLists.names,
    ...Object.keys(glossary)
      .filter(isCapitalised)
      .flatMap(name => formsOf(glossary[name])),
  ];
  const system = writingSystem(language, {
    ...wordLists,
    terms: [
      ...names.filter(name => name.length > 1),
      ...Object.values(glossary)
        .flatMap(formsOf)
        .filter(term => term.length > 1),
      ...wordLists.keepWhole,
    ],
  });
  const listed = words => {
    const set = lowerCased(words);
    return remembered(
      word =>
        set.has(word.toLowerCase().replaceAll("'", '’')) ||
        set.has(system.base(word)),
    );
  };
  const { coordinators, subordinators, subjects, functionWords } = wordLists;
  const isGrammar = listed([
    ...coordinators,
    ...subordinators,
    ...subjects,
    ...wordLists.determiners,
    ...functionWords,
  ]);
  const isName = listed(names);
  const carriesMeaning = word =>
    system.isPlain(word) && !isGrammar(word) && !isName(word);
  const synonymGroups = wordLists.synonyms
    .map(line => line.split('/'))
    .map(group => ({ group, roots: group.map(system.root) }));

  return {
    root: remembered(system.root),
    form: remembered(system.form),
    isGrammar,
    isCoordinator: listed(coordinators),
    isSubordinator: listed(subordinators),
    isSubject: listed(subjects),
    endsClause: endsWithAny(wordLists.clauseEndings),
    endsSentence: endsWithAny(wordLists.sentenceEndings),
    // Between an article and another content word there may be an adjective.
    seemsNoun: (word, { left, right }) =>
      system.marksNoun(word, left) &&
      !(system.hasArticles && carriesMeaning(right)),
    carriesMeaning,
    isUnsuitable: word =>
      wordLists.unsuitable.some(stem => system.base(word).startsWith(stem)),
    synonyms: word => {
      const root = system.root(word);
      return synonymGroups
        .filter(({ roots }) => roots.includes(root))
        .flatMap(({ group }) => group);
    },

    /** A text's words, each with its place and the `gap` that precedes it. */
    words: text =>
      system.split(text).map(({ start, end }, n, spans) => ({
        text: text.slice(start, end),
        start,
        end,
        gap: text.slice(spans[n - 1]?.end ?? 0, start),
      })),
  };
};
