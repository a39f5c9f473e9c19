import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BOOKS } from '../../../rules/books.js';
import Button from '../../ui/components/Button';
import { layout } from '../../ui/stylesheets/layout';
import Grid from './Grid';

const MATTHEW = BOOKS.indexOf('MAT');

const TESTAMENTS = {
  oldTestament: BOOKS.slice(0, MATTHEW),
  newTestament: BOOKS.slice(MATTHEW),
};

/** The books of one Testament: at first, the one being read. */
const BookGrid = ({ current, isOpen, onPick }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(
    BOOKS.indexOf(current) < MATTHEW ? 'oldTestament' : 'newTestament',
  );

  const cellOf = book => {
    const title = t(`books.${book}`);
    const isLocked = !isOpen(book);
    const label = isLocked ? t('reader.lockedBook', { book: title }) : title;
    return { value: book, title, label, isLocked };
  };

  return (
    <>
      <View role="tablist" style={layout.row}>
        {Object.keys(TESTAMENTS).map(name => (
          <Button
            key={name}
            compact
            role="tab"
            aria-selected={name === shown}
            tone={name === shown ? 'frosted' : 'quiet'}
            label={t(`reader.${name}`)}
            style={layout.fill}
            onPress={() => setShown(name)}
          />
        ))}
      </View>
      <Grid
        cells={TESTAMENTS[shown].map(cellOf)}
        columns={2}
        current={current}
        onPick={onPick}
      />
    </>
  );
};

export default BookGrid;
