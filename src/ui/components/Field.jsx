import { useContext } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TextLanguage } from '../appearance';
import { layout } from '../stylesheets/layout';
import { colors, fontFor, radius, space } from '../stylesheets/theme';
import Problem from './Problem';
import Type from './Type';

/**
 * A labelled text field. It takes no maxLength, which would cut off a character
 * being composed in Korean or pinyin: check lengths on submit.
 */
const Field = ({ label, hint, error, trailing, ...input }) => {
  const fontFamily = fontFor(useContext(TextLanguage), 'regular');
  return (
    <View style={layout.tight}>
      <Type variant="smallStrong">{label}</Type>
      <View style={[styles.box, error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.inkMuted}
          style={[styles.input, input.multiline && styles.tall, { fontFamily }]}
          {...input}
        />
        {trailing}
      </View>
      <Problem message={error} />
      {hint && !error ? (
        <Type variant="small" color={colors.muted}>
          {hint}
        </Type>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.white,
    borderColor: colors.white,
    borderWidth: 2,
    borderRadius: radius.sm,
  },
  invalid: { borderColor: colors.coral },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.sm,
    fontSize: 16,
    color: colors.ink,
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
});

export default Field;
