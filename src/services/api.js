const TIMEOUT = 30_000;

/** The server's refusal, or `offline` when no answer of our server arrived. */
export class ApiError extends Error {
  constructor({ code, message }) {
    super(message ?? code);
    this.code = code;
  }
}

const OFFLINE = { code: 'offline' };

export const createApi = ({ baseUrl, clock, language, send = fetch }) => {
  const exchange = async (path, { token, body }) => {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT);
    try {
      const response = await send(`${baseUrl}/api/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          'Accept-Language': language(),
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      const answer = response.status === 204 ? {} : await response.json();
      return { ok: response.ok, answer };
    } catch {
      // A hotel's sign-in page or a proxy's error page lands here too.
      return { ok: false };
    } finally {
      clearTimeout(timer);
    }
  };

  return async (path, options) => {
    if (!baseUrl) {
      throw new ApiError({ code: 'no_server' });
    }
    const sentAt = Date.now();
    const { ok, answer } = await exchange(path, options);
    if (!ok) {
      throw new ApiError(answer?.error?.code ? answer.error : OFFLINE);
    }
    if (answer.serverTime) {
      clock.correct(Date.parse(answer.serverTime), sentAt);
    }
    return answer;
  };
};
