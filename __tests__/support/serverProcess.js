import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

const SERVE = `
  import { startServer } from './server.js';
  console.log((await startServer()).url);
  process.stdin.resume().on('end', process.exit);
`;

/** The tests' server in a process of its own, since it cannot load under jest-expo. */
export const startServerProcess = async () => {
  const child = spawn(process.execPath, ['--input-type=module', '-e', SERVE], {
    cwd: __dirname,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [line] = await once(child.stdout, 'data');
  return {
    url: String(line).trim(),
    close: () => {
      child.stdin.end();
      return once(child, 'exit');
    },
  };
};

/** Stands in for the phone's `fetch`, whose native side jest-expo leaves empty. */
export const fetchOverHttp = async (url, { body, ...options }) => {
  const [response] = await once(request(url, options).end(body), 'response');
  const { statusCode: status } = response;
  const answer = await text(response);
  return { status, ok: status < 300, json: async () => JSON.parse(answer) };
};
