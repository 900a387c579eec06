import assert from 'node:assert/strict';

/**
 * Calls a server over HTTP. `get`, `post` and the rest give `{status, body, headers}`; under
 * `ok` they assert success and give the body.
 */
export function createClient(baseUrl, token) {
  const send = (method) => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? JSON.parse(text) : null,
      headers: response.headers,
    };
  };

  const client = { token, ok: {} };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client[verb] = send(verb.toUpperCase());
    client.ok[verb] = async (path, ...rest) => {
      const { status, body } = await client[verb](path, ...rest);
      assert.ok(status < 300, `${verb} ${path} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

/** A query string in which a list repeats its key. */
export const queryOf = (params) =>
  new URLSearchParams(
    Object.entries(params).flatMap(([key, value]) => [value].flat().map((v) => [key, v])),
  );

export function assertRefused({ status, body }, code, expectedStatus = 409) {
  assert.deepEqual({ status, code: body?.error?.code }, { status: expectedStatus, code });
}
