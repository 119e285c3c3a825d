const requestTimeoutMs = 40_000;

/** Sends a JSON request as `shopper`. `status` is 0 if the connection fails or times out. */
export async function sendRequest(instance, shopper, method, path, body?) {
  try {
    const response = await fetch(instance.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(shopper && { authorization: `Bearer ${shopper.accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  } catch {
    return { status: 0, body: null };
  }
}

/** Like `sendRequest`, but returns only the body and throws unless the status is 200 or 204. */
export async function fetchBody(instance, shopper, method, path, body?) {
  const response = await sendRequest(instance, shopper, method, path, body);
  if (response.status !== 200 && response.status !== 204) {
    throw new Error(`${method} ${instance.url}${path} returned status ${response.status}.`);
  }
  return response.body;
}
