const POINT = '-?\\d+(\\.\\d+)? -?\\d+(\\.\\d+)?';
const COMMAND = new RegExp(
  `^([ML]${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT}|Z)$`,
);

// Native react-native-svg throws on a malformed path, where a browser skips it.
export const flawsIn = shapes =>
  shapes.flatMap(({ d, paint, transform = '' }) => [
    ...d.split(/(?=[A-Z])/).filter(command => !COMMAND.test(command)),
    ...(paint.stops?.map(stop => stop[1]) ?? [paint]).filter(
      colour => !/^#[0-9a-f]{6}$/.test(colour),
    ),
    ...(transform.match(/NaN|undefined/) ?? []),
  ]);
