/**
 * Calls the API over HTTP. `get`, `post`, `put` and `delete` give the body and throw on a refusal;
 * `send` gives `{status, body, headers}` whatever the answer.
 */
export function createClient(url, token, serverLogs = []) {
  async function send(method, path, body, headers = {}) {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? await response.json() : await response.text(),
    };
  }

  const succeed = (method) => async (path, sent) => {
    const { status, body } = await send(method, path, sent);
    if (status < 400) return body;
    const cause = status >= 500 ? serverLogs.at(-1) : '';
    throw new Error(`${method} ${path} gave ${status} ${JSON.stringify(body)} ${cause}`);
  };

  return {
    token,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    delete: succeed('DELETE'),
  };
}
