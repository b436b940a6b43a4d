import { defineTexts } from '../define-texts';

export const watch = defineTexts({
  en: {
    status: {
      active: '%{name} is on the way',
      overdue: '%{name} is overdue',
      alerted: '%{name} has not checked in',
      arrived: '%{name} has arrived',
      cancelled: '%{name} ended tracking',
    },
    detail: {
      active:
        'You are the emergency contact. With no check-in by %{time}, you get an alarm with the last known position.',
      overdue: 'With no check-in by %{time}, you get an alarm with the last known position.',
      alerted:
        'The cause may only be a lack of signal or an empty battery. Try calling them first.',
      arrived: 'Nothing more to do. If you called 112, tell them.',
      cancelled: 'Nothing more to do. If you called 112, tell them.',
    },
    expected: 'Expected arrival, Iceland time',
    lastPosition: 'Last position, %{time}',
    noPosition: 'No position is known',
    noPositionDetail: 'Their phone sent none on this trip.',
    map: 'Map of the trip',
    steps: {
      title: 'What to do',
      contact: 'Call or text %{name}.',
      call: 'No answer? Call 112 in Iceland, or %{number} from abroad.',
      readOut: 'Read out the position, the destination and the times on this screen.',
      note: 'Varða has not alerted any rescuers.',
    },
    callInIceland: 'I’m in Iceland: 112',
    callFromAbroad: 'Outside Iceland: %{number}',
    stale: 'Last updated %{age}',
    staleDetail: 'This may be out of date. Alarms reach you only with a connection.',
    missing: 'This trip is no longer shown',
    missingDetail: 'It has ended, or you are no longer its emergency contact.',
  },
  de: {
    status: {
      active: '%{name} ist unterwegs',
      overdue: '%{name} ist überfällig',
      alerted: '%{name} hat sich nicht gemeldet',
      arrived: '%{name} ist angekommen',
      cancelled: '%{name} hat das Tracking beendet',
    },
    detail: {
      active:
        'Du bist der Notfallkontakt. Ohne Rückmeldung bis %{time} bekommst du einen Alarm mit dem letzten bekannten Standort.',
      overdue:
        'Ohne Rückmeldung bis %{time} bekommst du einen Alarm mit dem letzten bekannten Standort.',
      alerted:
        'Vielleicht liegt es nur an fehlendem Empfang oder einem leeren Akku. Ruf zuerst dort an.',
      arrived: 'Es ist nichts mehr zu tun. Falls du die 112 angerufen hast, gib dort Bescheid.',
      cancelled: 'Es ist nichts mehr zu tun. Falls du die 112 angerufen hast, gib dort Bescheid.',
    },
    expected: 'Erwartete Ankunft, isländische Zeit',
    lastPosition: 'Letzter Standort, %{time}',
    noPosition: 'Es ist kein Standort bekannt',
    noPositionDetail: 'Das Telefon hat auf dieser Tour keinen gesendet.',
    map: 'Karte der Tour',
    steps: {
      title: 'Was jetzt zu tun ist',
      contact: 'Ruf %{name} an oder schreib eine Nachricht.',
      call: 'Keine Antwort? Wähle in Island die 112, aus dem Ausland %{number}.',
      readOut: 'Lies Standort, Ziel und Zeiten von dieser Seite vor.',
      note: 'Varða hat keine Rettungskräfte alarmiert.',
    },
    callInIceland: 'Ich bin in Island: 112',
    callFromAbroad: 'Nicht in Island: %{number}',
    stale: 'Zuletzt aktualisiert: %{age}',
    staleDetail: 'Das kann veraltet sein. Alarme erreichen dich nur mit Verbindung.',
    missing: 'Diese Tour wird nicht mehr angezeigt',
    missingDetail: 'Sie ist beendet, oder du bist nicht mehr ihr Notfallkontakt.',
  },
  is: {
    status: {
      active: '%{name} er á leiðinni',
      overdue: '%{name} er á eftir áætlun',
      alerted: '%{name} hefur ekki látið vita af sér',
      arrived: '%{name} er á áfangastað',
      cancelled: '%{name} hætti vöktun',
    },
    detail: {
      active:
        'Þú ert neyðartengiliður. Hafi ekkert heyrst %{time} færðu viðvörun með síðustu þekktu staðsetningu.',
      overdue: 'Hafi ekkert heyrst %{time} færðu viðvörun með síðustu þekktu staðsetningu.',
      alerted:
        'Ástæðan gæti einfaldlega verið sambandsleysi eða tóm rafhlaða. Reyndu fyrst að hringja.',
      arrived: 'Ekkert meira þarf að gera. Ef þú hringdir í 112 skaltu láta vita þar.',
      cancelled: 'Ekkert meira þarf að gera. Ef þú hringdir í 112 skaltu láta vita þar.',
    },
    expected: 'Áætluð koma, að íslenskum tíma',
    lastPosition: 'Síðasta staðsetning, %{time}',
    noPosition: 'Engin staðsetning er þekkt',
    noPositionDetail: 'Síminn sendi enga í þessari ferð.',
    map: 'Kort af ferðinni',
    steps: {
      title: 'Hvað á að gera',
      contact: 'Athugaðu hvort %{name} svari í síma eða skilaboðum.',
      call: 'Ekkert svar? Hringdu í 112 á Íslandi eða %{number} frá útlöndum.',
      readOut: 'Lestu upp staðsetninguna, áfangastaðinn og tímana á þessum skjá.',
      note: 'Varða hefur ekki kallað út björgunarsveitir.',
    },
    callInIceland: 'Ég er á Íslandi: 112',
    callFromAbroad: 'Frá útlöndum: %{number}',
    stale: 'Síðast uppfært: %{age}',
    staleDetail: 'Þetta gæti verið úrelt. Viðvaranir berast aðeins þegar þú ert í sambandi.',
    missing: 'Þessi ferð er ekki lengur sýnd',
    missingDetail: 'Henni er lokið eða þú ert ekki lengur neyðartengiliður hennar.',
  },
});
