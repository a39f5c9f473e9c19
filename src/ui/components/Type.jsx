import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { LANGUAGES } from '../../../rules/languages.js';
import { TextLanguage } from '../appearance';
import { colors, fontFor, textStyles } from '../stylesheets/theme';

const sheets = new Map();

const sheetFor = language => {
  if (!sheets.has(language)) {
    const variants = Object.entries(textStyles).map(
      ([name, { face, ...size }]) => [
        name,
        { ...size, color: colors.white, fontFamily: fontFor(language, face) },
      ],
    );
    sheets.set(language, StyleSheet.create(Object.fromEntries(variants)));
  }
  return sheets.get(language);
};

/** All text. `language` is for text that is not in the interface's language. */
const Type = ({
  variant = 'body',
  color,
  centred,
  language,
  style,
  ...rest
}) => {
  const shown = useContext(TextLanguage);
  const locale = LANGUAGES[language]?.locale ?? language;
  return (
    <Text
      lang={locale}
      accessibilityLanguage={locale}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[
        sheetFor(language ?? shown)[variant],
        centred && styles.centred,
        color && { color },
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});

export default Type;
