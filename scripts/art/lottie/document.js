// The part of the Lottie format that every player draws: shape layers with
// paths, solid fills, strokes, trims and keyframed transforms.

export const SIDE = 300;
export const FRAMES = 150;
const FRAME_RATE = 60;

const EASE_OUT = { o: { x: [0.25], y: [0.5] }, i: { x: [0.4], y: [1] } };

const tidy = value =>
  Array.isArray(value) ? value.map(tidy) : Math.round(value * 100) / 100;

/** A changing value, from {frame: value}. */
export const keys = frames => ({ frames: Object.entries(frames) });

const property = (value, shape = plain => plain) =>
  value.frames
    ? {
        a: 1,
        k: value.frames.map(([frame, at]) => ({
          t: Number(frame),
          s: tidy([shape(at)].flat()),
          ...EASE_OUT,
        })),
      }
    : { a: 0, k: tidy(shape(value)) };

const rgba = hex => [
  ...[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255),
  1,
];

export const fill = (colour, opacity = 100) => ({
  ty: 'fl',
  c: property(rgba(colour)),
  o: property(opacity),
  r: 1,
});

export const stroke = (colour, width) => ({
  ty: 'st',
  c: property(rgba(colour)),
  o: property(100),
  w: property(width),
  lc: 2,
  lj: 2,
});

/** Draws a line on, from its start, between two frames. */
export const drawnOn = (from, to) => ({
  ty: 'tm',
  s: property(0),
  e: property(keys({ [from]: 0, [to]: 100 })),
  o: property(0),
  m: 1,
});

const subpath = text => {
  const [vertices, ins, outs] = [[], [], []];
  for (const [, command, numbers] of text.matchAll(/([MLQC])([^MLQCZ]+)/g)) {
    const points = numbers
      .match(/\S+ \S+/g)
      .map(pair => pair.split(' ').map(Number));
    const end = points.at(-1);
    const pull = { Q: 2 / 3, C: 1 }[command] ?? 0;
    const handle = (control, from) =>
      from.map((value, axis) => (control[axis] - value) * pull);
    if (pull) {
      outs[outs.length - 1] = handle(points[0], vertices.at(-1));
    }
    vertices.push(end);
    ins.push(handle(points.at(-2) ?? end, end));
    outs.push([0, 0]);
  }
  return {
    ty: 'sh',
    ks: {
      a: 0,
      k: { c: text.endsWith('Z'), v: vertices, i: tidy(ins), o: tidy(outs) },
    },
  };
};

// A layer's vectors have a third axis, and a group's do not.
const transform = ({ at = [0, 0], scale = 100, turn = 0, opacity = 100 }) => ({
  a: property([0, 0, 0]),
  p: property(at, ([x, y]) => [x + SIDE / 2, y + SIDE / 2, 0]),
  s: property(scale, size => [
    ...(Array.isArray(size) ? size : [size, size]),
    100,
  ]),
  r: property(turn),
  o: property(opacity),
});

const UNMOVED = {
  ty: 'tr',
  a: property([0, 0]),
  p: property([0, 0]),
  s: property([100, 100]),
  r: property(0),
  o: property(100),
};

/** A path of the drawing kit, with its fill, stroke or trim. */
export const shape = (d, ...styles) => ({
  ty: 'gr',
  it: [...d.match(/M[^M]+/g).map(subpath), ...styles, UNMOVED],
});

/** Shapes, back to front, that move together about the picture's centre. */
export const layer = (shapes, motion = {}) => ({
  ty: 4,
  ks: transform(motion),
  shapes: [...shapes].reverse(),
  ip: 0,
  op: FRAMES + 1,
  st: 0,
  sr: 1,
});

/** Layers are given back to front. */
export const animation = (name, layers) => ({
  v: '5.7.0',
  nm: name,
  fr: FRAME_RATE,
  ip: 0,
  op: FRAMES,
  w: SIDE,
  h: SIDE,
  ddd: 0,
  assets: [],
  layers: [...layers]
    .reverse()
    .map((each, index) => ({ ...each, ind: index + 1 })),
});
