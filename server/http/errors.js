import { DEFAULT_LANGUAGE, languageOfTag } from '../../rules/languages.js';
import { Refusal } from './refusal.js';

// What Fastify and its plugins mean by their own errors' statuses.
const CODES = { 403: 'forbidden', 404: 'not_found', 413: 'too_large' };

const asRefusal = error => {
  if (error instanceof Refusal) {
    return error;
  }
  const { statusCode } = error;
  return new Refusal(
    statusCode < 500 ? CODES[statusCode] ?? 'bad_request' : 'server_error',
  );
};

const languageOf = ({ caller, headers, body }) =>
  caller?.language ??
  [...(headers['accept-language']?.split(',') ?? []), body?.language]
    .filter(tag => typeof tag === 'string')
    .map(languageOfTag)
    .find(Boolean);

/** Gives `(code, language) => message`, in English where a language lacks it. */
export const createMessages = refusals => (code, language) =>
  refusals[language]?.[code] ?? refusals[DEFAULT_LANGUAGE][code];

/** Answers every error as `{error: {code, message}}`. */
export const createErrorHandler = messageOf => (error, request, reply) => {
  const { code, statusCode } = asRefusal(error);
  if (code === 'server_error') {
    // Only the stack and the route: headers and bodies hold secrets.
    request.log.error({ route: request.routeOptions.url }, error.stack);
  }
  if (code === 'too_large') {
    // Fastify would hang up, and a client that is still sending would see a broken
    // connection, not this answer. Node discards the rest, up to the request timeout.
    reply.removeHeader('connection');
  }
  reply
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message: messageOf(code, languageOf(request)) } });
};
