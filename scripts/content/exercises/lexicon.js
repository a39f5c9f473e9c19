import { isCapitalised, writingSystem } from './writingSystems.js';

const lowerCased = words => new Set(words.map(word => word.toLowerCase()));

/** What the exercises know of one language, from its word lists and glossary. */
export const createLexicon = (language, { wordLists, glossary = {} }) => {
  const names = [
    ...wordLists.sacredNames,
    ...Object.keys(glossary)
      .filter(isCapitalised)
      .map(name => glossary[name]),
  ];
  const system = writingSystem(language, {
    ...wordLists,
    terms: [
      ...names.filter(name => name.length > 1),
      ...Object.values(glossary).filter(term => term.length > 1),
      ...wordLists.keepWhole,
    ],
  });
  const listed = words => {
    const set = lowerCased(words);
    return word =>
      set.has(word.toLowerCase().replaceAll("'", '’')) ||
      set.has(system.base(word));
  };
  const { coordinators, subordinators, functionWords } = wordLists;
  const isGrammar = listed([
    ...coordinators,
    ...subordinators,
    ...functionWords,
  ]);
  const isName = listed(names);

  return {
    root: system.root,
    form: system.form,
    isGrammar,
    isCoordinator: listed(coordinators),
    isSubordinator: listed(subordinators),
    endsClause: word =>
      wordLists.clauseEndings.some(ending => word.endsWith(ending)),
    carriesMeaning: word =>
      system.isPlain(word) && !isGrammar(word) && !isName(word),
    isUnsuitable: word =>
      wordLists.unsuitable.some(stem => system.base(word).startsWith(stem)),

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
