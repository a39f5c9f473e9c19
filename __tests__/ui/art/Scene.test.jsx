/* eslint-env jest */
import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient } from 'react-native-svg';
import portraits from '../../../content/portraits.json';
import scenes from '../../../content/scenes/GEN.json';
import Portrait from '../../../src/ui/art/Portrait';
import Scene from '../../../src/ui/art/Scene';

const scene = scenes['gen-rainbow-3'];
const story = 'God sets a rainbow in the clouds.';

const propsOf = (type, name) =>
  screen.UNSAFE_queryAllByType(type).map(element => element.props[name]);

test('a labelled scene is one image to a screen reader', () => {
  render(<Scene scene={scene} label={story} />);
  expect(screen.getAllByRole('img', { name: story })).toHaveLength(1);
});

test('a scene with no label is hidden from screen readers', () => {
  render(<Scene scene={scene} />);
  expect(screen.root).not.toBeVisible();
  expect(screen.queryByRole('img')).toBeNull();
});

test('drawings on one page share no gradient id', () => {
  render(
    <>
      <Scene scene={scene} />
      <Scene scene={scene} />
      <Portrait portrait={portraits.noah} form="gold" />
    </>,
  );
  const ids = [
    ...propsOf(LinearGradient, 'id'),
    ...propsOf(RadialGradient, 'id'),
  ];
  const used = [...propsOf(Path, 'fill'), ...propsOf(Path, 'stroke')].filter(
    paint => paint?.startsWith('url'),
  );
  expect(new Set(ids).size).toBe(ids.length);
  expect(used.sort()).toEqual(ids.map(id => `url(#${id})`).sort());
});

test('a new record replaces the picture', () => {
  render(<Scene scene={scene} />);
  const before = propsOf(Path, 'd');
  screen.rerender(<Scene scene={scenes['gen-babel-2']} />);
  expect(propsOf(Path, 'd')).not.toEqual(before);
});

test('a portrait takes the size it is given', () => {
  const name = 'Noah';
  render(<Portrait portrait={portraits.noah} size={44} label={name} />);
  expect(screen.getByRole('img', { name })).toHaveStyle({
    width: 44,
    height: 44,
  });
});
