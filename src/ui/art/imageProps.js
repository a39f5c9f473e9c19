/** A labelled picture is one image to a screen reader; any other is decoration. */
export const imageProps = label =>
  label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
