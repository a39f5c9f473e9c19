import { useState } from 'react';
import { FREE_BOOK } from '../../../rules/premium.js';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { contentPaths } from '../../services/library';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import Sheet from '../../ui/components/Sheet';
import { checkReference, readReference } from '../../utils/typedReference';
import { useBookLoader } from './useBook';

const EXAMPLE = { book: FREE_BOOK, chapter: 9, verse: 13 };

/** Opens a reference typed in any of the app's languages. */
const GoToSheet = ({ edition, onOpen, onClose }) => {
  const wording = useWording();
  const { t } = wording;
  const { library } = useServices();
  const loadBook = useBookLoader();
  const languages = [useProfile('language'), edition.language];
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const example = wording.verse(EXAMPLE);

  const explain = found =>
    t(`reader.goTo.${found.problem}`, {
      ...found,
      example,
      ...(found.book && {
        book: t(`books.${found.book}`),
        passage: wording.chapter(found),
      }),
    });

  const go = useAction(async () => {
    const bookNames = await library.read(contentPaths.bookNames);
    const read = readReference(typed, bookNames, languages);
    const found = read.problem
      ? read
      : checkReference(read, await loadBook(read.book));
    if (found.problem) {
      setProblem(explain(found));
      return;
    }
    onClose();
    onOpen({ ...found, selectsVerse: Boolean(found.verse) });
  });

  return (
    <Sheet
      title={t('reader.goTo.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('reader.goTo.submit')}
          busy={go.busy}
          onPress={go.run}
        />
      }
    >
      <Field
        label={t('reader.goTo.label')}
        hint={t('reader.goTo.hint', { example })}
        error={problem ?? go.error}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={go.run}
        // The keyboard stays, for mending a mistake.
        blurOnSubmit={false}
        enterKeyHint="go"
        autoFocus
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
};

export default GoToSheet;
