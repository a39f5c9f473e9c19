import { fireEvent, render, screen } from '@testing-library/react-native';
import VerseRow from '../../../src/screens/reader/VerseRow';
import { TEXT_SIZES } from '../../../src/screens/reader/textSizes';

const at = pageX => ({ nativeEvent: { pageX, pageY: 0 } });

const showVerse = () => {
  const onChoose = jest.fn();
  render(
    <VerseRow
      row={{ verse: 35, text: 'Jesus wept.' }}
      index={34}
      language="en"
      size={TEXT_SIZES.medium}
      isSelected={false}
      onChoose={onChoose}
      onNode={() => {}}
    />,
  );
  const verse = screen.getByRole('button', { name: '35 Jesus wept.' });
  const touch = (farthest, end) => {
    fireEvent(verse, 'pressIn', at(0));
    fireEvent(verse, 'pressMove', at(farthest));
    fireEvent(verse, 'press', at(end));
  };
  return { onChoose, verse, touch };
};

test('a touch that moves 10 points selects', () => {
  const { onChoose, touch } = showVerse();
  touch(10, 10);
  expect(onChoose).toHaveBeenCalledWith(34, true);
});

test('a touch that moves further does not, even if it comes back', () => {
  const { onChoose, touch } = showVerse();
  touch(11, 11);
  touch(11, 0);
  expect(onChoose).not.toHaveBeenCalled();
});

test('a screen reader selects, also after a drag', () => {
  const { onChoose, verse, touch } = showVerse();
  touch(40, 40);
  fireEvent(verse, 'press', { nativeEvent: {} });
  expect(onChoose).toHaveBeenCalledTimes(1);
});
