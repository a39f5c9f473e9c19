const face = (family, weight, language) => {
  const style = { 400: 'Regular', 700: 'Bold' }[weight];
  const slug = family.toLowerCase().replaceAll(' ', '-');
  const compact = family.replaceAll(' ', '');
  const source = `node_modules/@expo-google-fonts/${slug}`;
  return {
    name: `${compact}-${style}`,
    file: `${source}/${weight}${style}/${compact}_${weight}${style}.ttf`,
    licence: { name: `${compact}-OFL.txt`, file: `${source}/LICENSE_FONT` },
    language,
  };
};

/**
 * The fonts that the app ships. `name` is the file's name (which Android goes
 * by), its PostScript name (iOS) and its @font-face in public/index.html.
 * A font with a `language` serves that one; the others serve all the rest.
 */
export const FAMILIES = [
  face('Noto Sans', 400),
  face('Noto Sans', 700),
  face('Noto Serif', 400),
  face('Noto Sans JP', 400, 'ja'),
  face('Noto Sans JP', 700, 'ja'),
  face('Noto Sans KR', 400, 'ko'),
  face('Noto Sans KR', 700, 'ko'),
  face('Noto Sans SC', 400, 'zh'),
  face('Noto Sans SC', 700, 'zh'),
];
