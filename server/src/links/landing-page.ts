import { formatInviteCode } from '@varda/core/community/invite-code';
import { inLanguage, type Language } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { htmlEscape } from 'escape-goat';

const TEXTS = {
  en: {
    open: 'Open in Varða',
    install: 'If nothing opens, install Varða on your phone and come back to this link.',
    inviteTitle: 'Become friends on Varða',
    inviteBody: 'Open this invite in the app, or enter this code under Community → Find friends:',
  },
  de: {
    open: 'In Varða öffnen',
    install: 'Öffnet sich nichts? Installiere Varða auf deinem Telefon und öffne den Link erneut.',
    inviteTitle: 'Werdet Freunde auf Varða',
    inviteBody:
      'Öffne die Einladung in der App oder gib diesen Code unter Community → Freunde finden ein:',
  },
  is: {
    open: 'Opna í Vörðu',
    install: 'Ef ekkert opnast skaltu setja Vörðu upp í símanum og opna hlekkinn aftur.',
    inviteTitle: 'Verið vinir í Vörðu',
    inviteBody: 'Opnaðu boðið í appinu eða sláðu þennan kóða inn undir Samfélag → Finna vini:',
  },
};

interface LandingPage {
  language: Language;
  title: string;
  body: string;
  /** An app route, without the leading slash. */
  appPath: string;
}

function renderLandingPage({ language, title, body, appPath }: LandingPage): string {
  const { open, install } = TEXTS[language];
  return htmlEscape`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Varða">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${body}">
<title>${title}</title>
<style>
  :root { --background: #f4f6f5; --foreground: #101715; --muted: #4e5f5a; --primary: #2c6355; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111514; --foreground: #e8eeec; --muted: #9fb0ab; --primary: #8cc5b4; }
  }
  body { margin: 0; background: var(--background); color: var(--foreground); }
  main { max-width: 28rem; margin: auto; padding: 3rem 1rem; font: 1rem/1.5 system-ui, sans-serif; }
  h1 { margin: 0.5rem 0; line-height: 1.2; overflow-wrap: anywhere; }
  a { display: block; margin: 1.5rem 0 1rem; padding: 0.75rem; border-radius: 10px;
    background: var(--primary); color: var(--background);
    font-weight: 600; text-align: center; text-decoration: none; }
  strong { color: var(--primary); }
  small { color: var(--muted); }
</style>
<main>
  <strong>Varða</strong>
  <h1>${title}</h1>
  <p>${body}</p>
  <a href="varda://${appPath}">${open}</a>
  <small>${install}</small>
</main>
</html>`;
}

export function renderPlacePage(place: Place, language: Language): string {
  return renderLandingPage({
    language,
    title: inLanguage(place.name, language),
    body: inLanguage(place.description, language),
    appPath: `place/${place.id}`,
  });
}

/** It does not look up `code`, so a guest learns nothing about its owner. */
export function renderInvitePage(code: string, language: Language): string {
  const { inviteTitle, inviteBody } = TEXTS[language];
  return renderLandingPage({
    language,
    title: inviteTitle,
    body: `${inviteBody} ${formatInviteCode(code)}`,
    appPath: `invite/${code}`,
  });
}
