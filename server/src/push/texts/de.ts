import { EMERGENCY_NUMBER_FROM_ABROAD } from '@varda/core/emergency';
import { inLanguage } from '@varda/core/language';
import { formatDestination, formatInstant, formatLastFix, type PushTexts } from './push-texts.ts';

const formatTime = (instant: string): string =>
  `${formatInstant(instant, 'de-DE')} isländischer Zeit`;

export const de: PushTexts = {
  quake: ({ magnitude, location, time }) => ({
    title: `Erdbeben M${magnitude.toFixed(1).replace('.', ',')}`,
    body: `${inLanguage(location, 'de')}, ${formatTime(time)}`,
  }),
  friend_request: ({ senderName }) => ({
    title: 'Freundschaftsanfrage',
    body: `${senderName} möchte mit dir befreundet sein.`,
  }),
  friend_accepted: ({ senderName }) => ({
    title: 'Neue Freundschaft',
    body: `${senderName} hat deine Anfrage angenommen.`,
  }),
  place_shared: ({ senderName, placeName, note }) => ({
    title: `${senderName} hat einen Ort geteilt`,
    body: note ? `${inLanguage(placeName, 'de')}: ${note}` : inLanguage(placeName, 'de'),
  }),

  safety_notice_opened: ({ contactName, destName }) => ({
    title: `${contactName} hat deine Tour gesehen`,
    body: `Dein Kontakt kennt dein Ziel: ${destName}.`,
  }),
  safety_overdue: ({ contactName, destName, alertAt }) => ({
    title: 'Alles in Ordnung? Melde dich jetzt',
    body:
      contactName === null
        ? `Du bist überfällig (Ziel: ${destName}). Du hast keinen Notfallkontakt, daher wird niemand alarmiert.`
        : `Du bist überfällig (Ziel: ${destName}). Ohne Rückmeldung wird ${contactName} am ${formatTime(alertAt)} alarmiert.`,
  }),
  safety_contact_notified: ({ contactName }) => ({
    title: `Ein Alarm wurde an ${contactName} gesendet`,
    body: 'Melde dich, wenn alles in Ordnung ist. Wenn du Hilfe brauchst, ruf die 112 an.',
  }),
  safety_contact_lost: ({ destName }) => ({
    title: 'Wähle einen anderen Notfallkontakt',
    body: `Dein Kontakt für die Tour (Ziel: ${destName}) ist nicht mehr verfügbar. Bis du in Varða einen anderen wählst, wird niemand alarmiert.`,
  }),
  safety_arrived: ({ destName }) => ({
    title: `Du bist angekommen: ${destName}`,
    body: 'Das Sicherheits-Tracking ist beendet. Starte es neu, wenn du weiterreist.',
  }),

  safety_started: ({ travellerName, destName, expectedArrival }) => ({
    title: `${travellerName} hat dich als Notfallkontakt gewählt`,
    body: `Ziel: ${destName}. Erwartet am ${formatTime(expectedArrival)}.`,
    mailParagraphs: [
      `Wenn sich ${travellerName} 45 Minuten danach nicht gemeldet hat, bekommst du in der App und per E-Mail einen Alarm mit dem letzten bekannten Standort. Varða alarmiert keine Rettungskräfte: Das wäre dann deine Aufgabe.`,
      `Bitte öffne diese Tour in Varða unter „Sicherheit“, damit ${travellerName} weiß, dass du sie gesehen hast. Eine geschlossene iPhone-App lässt sich nicht wecken, achte deshalb auf deine E-Mails.`,
    ],
  }),
  safety_alert: (data) => {
    const lastFix = formatLastFix(data, formatTime);
    return {
      title: `${data.travellerName} hat sich nicht gemeldet`,
      body: `Ziel: ${data.destName}, erwartet am ${formatTime(data.expectedArrival)}. ${lastFix ? `Letzter Standort: ${lastFix}.` : 'Es ist kein Standort bekannt.'}`,
      mailParagraphs: [
        `Ziel: ${formatDestination(data)}`,
        'Vielleicht liegt es nur an fehlendem Empfang oder einem leeren Akku.',
        `1. Ruf ${data.travellerName} an oder schreib eine Nachricht.`,
        `2. Kommt keine Antwort, wähle in Island die 112, aus dem Ausland ${EMERGENCY_NUMBER_FROM_ABROAD}, und lies die Angaben oben vor.`,
        'Varða hat keine Rettungskräfte alarmiert. Wir schreiben dir wieder, wenn eine Rückmeldung kommt.',
      ],
    };
  },
  safety_all_clear: ({ travellerName, destName, expectedArrival, action, checkedInAt }) => {
    const outcome = {
      arrive: `Am Ziel angekommen: ${destName}.`,
      auto_arrive: `Das Telefon hat das Ziel erreicht: ${destName}.`,
      extend: `Noch unterwegs (Ziel: ${destName}), jetzt erwartet am ${formatTime(expectedArrival)}.`,
      cancel: `Das Tracking wurde beendet (Ziel: ${destName}).`,
    }[action];
    return {
      title: `Entwarnung: ${travellerName} hat sich gemeldet`,
      body: `${outcome} Rückmeldung: ${formatTime(checkedInAt)}. Falls du die 112 angerufen hast, gib dort Bescheid.`,
    };
  },
  safety_ended: ({ travellerName, destName, hasArrived }) => ({
    title: `${travellerName} ${hasArrived ? 'ist angekommen' : 'hat das Tracking beendet'}`,
    body: `Die Tour (Ziel: ${destName}) wird nicht mehr überwacht.`,
  }),
  safety_released: ({ travellerName, destName, hadAlarm }) => ({
    title: `Du bist nicht mehr der Notfallkontakt von ${travellerName}`,
    body: `Zu dieser Tour (Ziel: ${destName}) bekommst du keine Nachrichten mehr.${hadAlarm ? ' Das ist keine Entwarnung: Seit dem Alarm gab es keine Rückmeldung.' : ''}`,
  }),

  safety_traveller_deleted: ({ expectedArrival, alarmState }) => {
    const outcome = {
      none: 'Zu dieser Tour bekommst du keinen Alarm.',
      open: `Das ist keine Entwarnung: Seit dem Alarm gab es keine Rückmeldung. Wenn du die Person nicht erreichst, wähle in Island die 112, aus dem Ausland ${EMERGENCY_NUMBER_FROM_ABROAD}.`,
      cleared:
        'Sie hatte sich nach dem Alarm gemeldet. Falls du die 112 angerufen hast, gib dort Bescheid.',
    }[alarmState];
    return {
      title: 'Eine Tour mit dir als Notfallkontakt wird nicht mehr überwacht',
      body: `Die Person, die am ${formatTime(expectedArrival)} ankommen wollte, hat ihr Varða-Konto gelöscht. ${outcome}`,
    };
  },
  account_deleted: () => ({
    title: 'Ein Konto wurde gelöscht',
    body: 'Die Mitteilungen dazu wurden entfernt.',
  }),
};
