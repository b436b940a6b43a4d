const byId = (id) => document.getElementById(id);
const element = (tag, textContent) => Object.assign(document.createElement(tag), { textContent });
const say = (text) => (byId('outcome').textContent = text);

async function call(method, path, body) {
  const reply = await fetch(path, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const answer = JSON.parse((await reply.text()) || 'null');
  if (!reply.ok) throw new Error(answer.message);
  return answer;
}

function onSubmit(id, act) {
  byId(id).addEventListener('submit', async (event) => {
    event.preventDefault();
    try {
      await act(Object.fromEntries(new FormData(event.target, event.submitter)));
      say(`Done: ${event.submitter.textContent.trim()}`);
    } catch (error) {
      say(error.message);
    }
  });
}

let shownMails = '';

async function refresh() {
  const [{ now }, { mails }] = await Promise.all([
    call('GET', '/dev/clock'),
    call('GET', '/dev/mail'),
  ]);
  byId('now').textContent = now.slice(0, 16).replace('T', ' ');

  // Drawing the same mails again would undo a selection that is about to be copied.
  if (shownMails === JSON.stringify(mails)) return;
  shownMails = JSON.stringify(mails);
  byId('mails').replaceChildren(
    ...mails.reverse().map(({ to, subject, text }) => {
      const article = element('article');
      article.append(element('h3', subject), element('p', to), element('pre', text));
      return article;
    })
  );
}

const loadingPlaces = call('GET', '/places').then(({ places }) =>
  places.sort((a, b) => b.notability - a.notability)
);

async function pointOf(where) {
  const place = (await loadingPlaces).find(({ name }) => name.en === where.trim());
  const [lat, lng] = place ? [place.lat, place.lng] : where.split(',').map(Number);
  if (!Number.isFinite(lat + lng))
    throw new Error('Pick a place from the list, or type 64.14, -21.94');
  return { lat, lng };
}

onSubmit('clock', ({ minutes }) => call('POST', '/dev/clock', { advanceMinutes: Number(minutes) }));
onSubmit('forward', (fields) => call('POST', '/dev/sample-mails', fields));
onSubmit('spot', async ({ action, where, magnitude }) => {
  if (action === 'release') return call('DELETE', '/dev/position');
  const point = await pointOf(where);
  if (action === 'move') return call('PUT', '/dev/position', point);
  await call('POST', '/dev/quakes', { ...point, magnitude: Number(magnitude) });
  return call('POST', '/dev/clock', { advanceMinutes: 0 });
});

setInterval(() => refresh().catch(() => say('The server doesn’t answer.')), 1000);
await refresh();

const names = new Set((await loadingPlaces).map(({ name }) => name.en));
byId('places').append(...[...names].map((name) => new Option(name)));
const { samples } = await call('GET', '/dev/sample-mails');
byId('samples').append(...samples.map(({ name, subject }) => new Option(subject, name)));
