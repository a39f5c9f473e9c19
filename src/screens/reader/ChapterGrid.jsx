import { chapterCount, span } from '../../../rules/scripture.js';
import { useWording } from '../../hooks/useWording';
import Pending from '../../ui/components/Pending';
import Grid from './Grid';
import { useBook } from './useBook';

/** A book's chapters, as the learner's Bible counts them. */
const ChapterGrid = ({ book, current, onPick }) => {
  const wording = useWording();
  const { value: text, ...loading } = useBook(book);
  if (!text) {
    return <Pending {...loading} />;
  }
  const cells = span(1, chapterCount(text)).map(chapter => ({
    value: chapter,
    title: chapter,
    label: wording.chapter({ book, chapter }),
  }));
  return <Grid cells={cells} columns={5} current={current} onPick={onPick} />;
};

export default ChapterGrid;
