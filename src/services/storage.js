import { parseEvent } from '../../rules/events/index.js';
import { ACCOUNT_VALUES, DEVICE_VALUES } from './storedSchema';

const FORMAT = 'v1';

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** A value that is missing, damaged or unreadable reads as undefined. */
const valuesUnder = (backend, prefix, schemas) =>
  Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => {
      const key = `${prefix}/${name}`;
      const read = async () => {
        const text = await backend.getItem(key).catch(() => null);
        return schema.safeParse(parseJson(text)).data;
      };
      const write = value => backend.setItem(key, JSON.stringify(value));
      return [
        name,
        {
          read,
          write,
          // For conveniences, whose loss on a full phone harms nobody.
          keep: value => write(value).catch(() => {}),
          remove: () => backend.removeItem(key),
        },
      ];
    }),
  );

/** A key an event, so that adding one costs the same however many are waiting. */
const queueUnder = (backend, prefix) => {
  const keyOf = ({ place, event }) => `${prefix}${place}/${event.id}`;
  return {
    read: async () => {
      const keys = (await backend.getAllKeys()).filter(key =>
        key.startsWith(prefix),
      );
      return Object.entries(await backend.getMany(keys))
        .map(([key, text]) => ({
          place: parseInt(key.slice(prefix.length), 10),
          event: parseEvent(parseJson(text)).event,
        }))
        .filter(({ event }) => event)
        .sort((a, b) => a.place - b.place);
    },
    add: entries =>
      backend.setMany(
        Object.fromEntries(
          entries.map(entry => [keyOf(entry), JSON.stringify(entry.event)]),
        ),
      ),
    remove: entries => backend.removeMany(entries.map(keyOf)),
  };
};

/** The phone's stored values, over an AsyncStorage. Each account has its own. */
export const createStorage = backend => ({
  ...valuesUnder(backend, FORMAT, DEVICE_VALUES),
  account: userId => ({
    ...valuesUnder(backend, `${FORMAT}/${userId}`, ACCOUNT_VALUES),
    queue: queueUnder(backend, `${FORMAT}/${userId}/event/`),
  }),
});
