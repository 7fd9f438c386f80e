import assert from 'node:assert/strict';

/**
 * Calls the API at `url` over HTTP. `get`, `post`, `put`, `patch` and `delete` take a path under
 * /api, and give the body or fail the test. `attempt` gives `{status, body, headers}` instead.
 */
export function clientOf(url, token) {
  const client = { url, token };

  client.attempt = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${client.url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(client.token && { authorization: `Bearer ${client.token}` }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: answer, headers: response.headers };
  };

  for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
    client[method.toLowerCase()] = async (path, ...rest) => {
      const { status, body } = await client.attempt(method, path, ...rest);
      if (status >= 400) {
        const message = `${method} ${path} answered ${status}: ${JSON.stringify(body)}`;
        throw Object.assign(new Error(message), { status, body });
      }
      return body;
    };
  }
  return client;
}

/** Asserts that a call fails with this status and error code, and gives the error's body. */
export async function refused(call, status, code) {
  const error = await call.then(
    (body) => assert.fail(`Expected ${code}, got ${JSON.stringify(body)}`),
    (failure) => failure,
  );
  if (!error.status) throw error;
  assert.deepEqual([error.status, error.body.error], [status, code], error.message);
  return error.body;
}
