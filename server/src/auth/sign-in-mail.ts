import { CODE_TTL_MINUTES } from '@varda/core/account/sign-in';
import type { Language } from '@varda/core/language';
import type { Mail } from '../mail/mailer.ts';

const TEXTS: Record<Language, { subject: string; instructions: string; warning: string }> = {
  en: {
    subject: 'Your Varða code',
    instructions: `Enter it in the app to sign in. It works once, within ${CODE_TTL_MINUTES} minutes.`,
    warning: 'If you didn’t ask for it, ignore this email. Don’t give the code to anyone.',
  },
  de: {
    subject: 'Dein Varða-Code',
    instructions: `Gib ihn in der App ein, um dich anzumelden. Er gilt einmal und nur ${CODE_TTL_MINUTES} Minuten lang.`,
    warning:
      'Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Gib den Code nicht weiter.',
  },
  is: {
    subject: 'Kóðinn þinn í Vörðu',
    instructions: `Sláðu hann inn í appinu til að skrá þig inn. Hann gildir einu sinni, í ${CODE_TTL_MINUTES} mínútur.`,
    warning: 'Ef þú baðst ekki um kóða máttu hunsa þennan póst. Ekki gefa neinum kóðann.',
  },
};

export function buildSignInMail(to: string, code: string, language: Language): Mail {
  const texts = TEXTS[language];
  const subject = `${texts.subject}: ${code}`;
  return { to, subject, text: `${subject}\n\n${texts.instructions}\n\n${texts.warning}\n` };
}
