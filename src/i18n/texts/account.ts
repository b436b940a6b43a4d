import { defineTexts } from '../define-texts';

export const account = defineTexts({
  en: {
    profileChange: 'Change to your settings',
    displayName: 'Display name',
    displayNameHint: 'Friends find you by this name, and it appears with your ratings.',
    signOut: {
      action: 'Sign out',
      despiteWarnings: 'Sign out anyway',
      title: 'Sign out?',
      body: 'Your trips and saved places are removed from this phone and stay in your account. Signing in again needs a connection.',
      unsent: {
        one: '%{count} change hasn’t been sent yet and will be lost.',
        other: '%{count} changes haven’t been sent yet and will be lost.',
      },
      done: 'Signed out',
    },
  },
  de: {
    profileChange: 'Änderung deiner Einstellungen',
    displayName: 'Anzeigename',
    displayNameHint:
      'Unter diesem Namen finden dich Freunde. Er steht auch bei deinen Bewertungen.',
    signOut: {
      action: 'Abmelden',
      despiteWarnings: 'Trotzdem abmelden',
      title: 'Abmelden?',
      body: 'Deine Reisen und gespeicherten Orte werden von diesem Telefon entfernt und bleiben in deinem Konto. Zum erneuten Anmelden brauchst du eine Verbindung.',
      unsent: {
        one: '%{count} Änderung wurde noch nicht gesendet und geht verloren.',
        other: '%{count} Änderungen wurden noch nicht gesendet und gehen verloren.',
      },
      done: 'Abgemeldet',
    },
  },
  is: {
    profileChange: 'Breyting á stillingunum þínum',
    displayName: 'Birtingarnafn',
    displayNameHint: 'Vinir finna þig undir þessu nafni og það birtist með einkunnunum þínum.',
    signOut: {
      action: 'Skrá út',
      despiteWarnings: 'Skrá samt út',
      title: 'Skrá út?',
      body: 'Ferðirnar þínar og vistaðir staðir hverfa úr þessum síma en geymast á aðganginum þínum. Þú þarft nettengingu til að skrá þig aftur inn.',
      unsent: {
        one: '%{count} breyting hefur ekki verið send og mun glatast.',
        other: '%{count} breytingar hafa ekki verið sendar og munu glatast.',
      },
      done: 'Útskráning tókst',
    },
  },
});
