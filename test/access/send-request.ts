/** An event stream never ends, so only its first event is read. */
async function readResponseText(response: Response) {
  const isStream = response.headers.get('content-type')?.includes('text/event-stream');
  if (!isStream || !response.body) return response.text();
  let text = '';
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (/^data:.*\n/m.test(text)) break;
  }
  return text;
}

export async function sendRequest(method: string, url: string, body: unknown, token?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  return { status: response.status, text: await readResponseText(response) };
}
