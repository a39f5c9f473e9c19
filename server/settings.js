import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError.js';

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8.',
);

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a number from 0 to 65535.')
    .refine(
      port => Number.isInteger(port) && port >= 0 && port <= 65535,
      'must be a number from 0 to 65535.',
    )
    .default(3000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .never('is set, but this version runs on SQLite only. Unset it to go on.')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
});

/** The server's settings. A variable that is empty counts as unset. */
export const readSettings = env => {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    const [issue] = error.issues;
    throw new OperatorError(`${issue.path[0]} ${issue.message}`);
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    trustProxy: data.TRUST_PROXY ?? false,
    localMode: env.LOCAL_MODE === '1' && env.NODE_ENV !== 'production',
  };
};
