export const de = {
  title: 'Erdbeben',
  listTitle: 'Liste und Karte',
  count: { one: '%{total} Erdbeben in 48 Stunden', other: '%{total} Erdbeben in 48 Stunden' },
  strongest: 'Stärkstes %{magnitude} · %{place}',
  allMagnitudes: 'Alle',
  depth: '%{km} km tief',
  fromYou: '%{distance} von dir entfernt',
  reviewed: 'Vom Wetterdienst geprüft',
  automatic: 'Automatische Messung, kann sich noch ändern',
  mapLabel: 'Karte der Erdbeben',
  advice: 'Verhalten bei einem Erdbeben',
  empty: 'Der Wetterdienst hat für diesen Zeitraum keine Erdbeben gemeldet.',
  emptyFiltered: 'Keines in dieser Liste ist so stark. Wähle eine geringere Stärke.',
  stale: {
    title: 'Zuletzt aktualisiert: %{age}',
    detail: 'Neuere Erdbeben fehlen in dieser Liste.',
  },
  missing: {
    title: 'Erdbeben noch nicht geladen',
    body: 'Die Liste braucht einmal eine Verbindung. Danach kannst du sie offline lesen.',
  },
  alerts: {
    title: 'Erdbeben-Meldungen',
    enable: 'Bei Erdbeben benachrichtigen',
    minMagnitude: 'Mindeststärke',
    atLeast: 'Ab %{magnitude}',
    decrease: 'Mindeststärke verringern',
    increase: 'Mindeststärke erhöhen',
    radius: 'Umkreis um dich',
    allIceland: 'Ganz Island',
    within: 'Im Umkreis von %{km} km',
    locationReason: 'Der Umkreis gilt ab dem letzten Standort, den dein Telefon gesendet hat.',
    foregroundNote:
      'Dein Standort wird nur aktualisiert, solange Varða geöffnet ist. Stell ihn in den Telefoneinstellungen auf „Immer“, damit der Umkreis dir folgt.',
    delayNote: 'Eine Meldung kommt einige Minuten nach dem Beben. Sie ist keine Frühwarnung.',
    swarmNote:
      'Bei einem Schwarm werden Meldungen gebündelt. Nur die erste in 30 Minuten oder ein stärkeres Beben löst einen Ton aus.',
    iphoneNote:
      'Ein iPhone erhält Meldungen nur sofort, solange Varða geöffnet ist. Sonst kommen sie später oder gar nicht.',
    signIn: {
      title: 'Melde dich an, um Meldungen zu erhalten',
      body: 'Wähle, wie stark und wie nah ein Erdbeben sein muss, damit Varða es dir meldet.',
    },
    status: {
      off: {
        title: 'Meldungen sind aus',
        detail: 'In der Liste siehst du weiterhin jedes Erdbeben.',
      },
      unsent: {
        title: 'Änderung noch nicht gesendet',
        detail: 'Bis dahin gelten deine bisherigen Einstellungen.',
      },
      all_iceland: {
        title: 'Aktiv für ganz Island',
        detail: 'Das Meer ringsum zählt dazu. Dein Standort wird dafür nicht genutzt.',
      },
      locating: {
        title: 'Standort wird gesucht',
        detail: 'Sobald er bekannt ist, beginnen die Meldungen.',
      },
      no_origin: {
        title: 'Inaktiv: kein Standort nahe Island',
        detail:
          'Ein Umkreis braucht deinen Standort in oder nahe Island. Wähle bis dahin „Ganz Island“.',
      },
      radius: { title: 'Aktiv um deinen letzten Standort', detail: '%{place} · %{age}' },
    },
  },
};
