export const colors = {
  skyTop: '#2B2178',
  skyBottom: '#245287',
  night: '#1B1F55',
  scrim: 'rgba(10, 8, 36, 0.66)',
  frost: 'rgba(255, 255, 255, 0.1)',
  frostEdge: 'rgba(255, 255, 255, 0.18)',
  frostStrong: 'rgba(255, 255, 255, 0.2)',
  bar: 'rgba(22, 24, 72, 0.88)',
  clear: 'transparent',

  white: '#FFFFFF',
  muted: '#E0E5FC',
  ink: '#241A6B',
  inkMuted: '#524A8C',
  paper: '#FFFBF0',
  tileEdge: '#C5C0E4',

  gold: '#FFC94D',
  goldPale: '#FFE9B0',
  green: '#6FDE5B',
  coral: '#FF6B7A',
  orange: '#F59E2C',
  violet: '#7C4DF0',
  teal: '#0F9184',
  amber: '#C9701A',
  leaf: '#259A42',
  slate: '#585FA6',
  bronze: '#E3A06B',
  silver: '#DCE3F2',

  rightGround: '#E4F9DC',
  right: '#1B6E1F',
  wrongGround: '#FFE6E6',
  wrong: '#B01E33',
  alert: '#FFD0D4',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 14, md: 18, lg: 22, xl: 28, pill: 999 };

export const TOUCH = 44;

/** Wider windows, such as a tablet's or a browser's, get a centred column. */
export const COLUMN_WIDTH = 520;

export const textStyles = {
  display: { fontSize: 32, lineHeight: 42, face: 'bold' },
  title: { fontSize: 24, lineHeight: 32, face: 'bold' },
  heading: { fontSize: 19, lineHeight: 26, face: 'bold' },
  strong: { fontSize: 16, lineHeight: 22, face: 'bold' },
  body: { fontSize: 16, lineHeight: 24, face: 'regular' },
  small: { fontSize: 13, lineHeight: 18, face: 'regular' },
  smallStrong: { fontSize: 13, lineHeight: 18, face: 'bold' },
  scripture: { fontSize: 18, lineHeight: 28, face: 'scripture' },
};

const ideographic = family => ({
  regular: `${family}-Regular`,
  bold: `${family}-Bold`,
  scripture: `${family}-Regular`,
});

const LATIN = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
  scripture: 'NotoSerif-Regular',
};

// The same character is drawn differently in each of these three.
const FONTS = {
  ja: ideographic('NotoSansJP'),
  ko: ideographic('NotoSansKR'),
  zh: ideographic('NotoSansSC'),
};

export const fontFor = (language, face) => (FONTS[language] ?? LATIN)[face];
