import type { SignedIn } from '@varda/core/account/user';

/** Calls the API as one user, or as a guest. Replies are `{status, body}` and never throw. */
export function callerOf(url: string, token?: string) {
  const send = (method: string) => async (path: string, body?: unknown) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await reply.text();
    const parsed = reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
    return { status: reply.status, headers: reply.headers, body: parsed };
  };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** The dev routes of a running server. */
export function clientOf(url: string) {
  const guest = callerOf(url);
  return {
    url,
    guest,
    /** A new traveller each time for a bare name, and the same one for a full address. */
    async signIn(name = 'anna') {
      const email = name.includes('@')
        ? name
        : `${name}@${crypto.randomUUID().slice(0, 8)}.example.test`;
      const { token, user } = (await guest.post('/dev/login', { email })).body as SignedIn;
      return { ...callerOf(url, token), token, user, id: user.id, email };
    },
    now: async () => new Date((await guest.get('/dev/clock')).body.now),
    /** Moves the clock and runs all due work. */
    advance: async (advanceMinutes: number) =>
      new Date((await guest.post('/dev/clock', { advanceMinutes })).body.now),
    mailsTo: async (to: string) =>
      (await guest.get(`/dev/mail?to=${encodeURIComponent(to)}`)).body.mails,
    pushesTo: async (userId: string) =>
      (await guest.get(`/dev/pushes?userId=${userId}`)).body.pushes,
  };
}

export type Client = ReturnType<typeof clientOf>;
export type Traveller = Awaited<ReturnType<Client['signIn']>>;
