import { textStyles } from '../../ui/stylesheets/theme';

const scaled = scale => ({
  fontSize: Math.round(textStyles.scripture.fontSize * scale),
  lineHeight: Math.round(textStyles.scripture.lineHeight * scale),
});

export const TEXT_SIZES = {
  small: scaled(0.87),
  medium: scaled(1),
  large: scaled(1.2),
  largest: scaled(1.45),
};

export const DEFAULT_TEXT_SIZE = 'medium';
