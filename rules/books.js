/** The 66 books in order, as USFM codes. */
export const BOOKS = `
  GEN EXO LEV NUM DEU JOS JDG RUT 1SA 2SA 1KI 2KI 1CH 2CH EZR NEH EST
  JOB PSA PRO ECC SNG ISA JER LAM EZK DAN
  HOS JOL AMO OBA JON MIC NAM HAB ZEP HAG ZEC MAL
  MAT MRK LUK JHN ACT ROM 1CO 2CO GAL EPH PHP COL 1TH 2TH 1TI 2TI TIT PHM
  HEB JAS 1PE 2PE 1JN 2JN 3JN JUD REV`
  .trim()
  .split(/\s+/);

/** The parts of a stored reference such as `GEN.1.1`, which is in KJV numbering. */
export const parseRef = ref => {
  const [book, chapter, verse] = ref.split('.');
  return { book, chapter: Number(chapter), verse: Number(verse) };
};
