import { defineTexts } from '../define-texts';

export const warnings = defineTexts({
  en: {
    title: 'Weather warnings',
    screenTitle: 'Weather warning',
    none: 'No warnings at the moment',
    noneDetail: 'Still read the forecast before you set off.',
    showAll: 'Show all warnings (%{total})',
    nearby: '%{area} · near you',
    unknownArea: 'Area not given',
    mapLabel: 'Map of the warning area',
    untranslated: 'The Met Office hasn’t published this text in English.',
    openMetOffice: 'Open vedur.is',
    credit:
      'Data: Icelandic Meteorological Office (Veðurstofa Íslands), CC\u00a0BY\u00a04.0. Fetched %{time} Iceland time.',
    period: { until: 'Now, until %{time}', now: 'Now, until further notice', from: 'From %{time}' },
    color: {
      yellow: {
        name: 'Yellow',
        meaning: 'Local effects. Without care, expect delays or accidents.',
      },
      orange: { name: 'Orange', meaning: 'Lives may be at risk, and transport is disrupted.' },
      red: { name: 'Red', meaning: 'Lives are at risk, and transport is expected to close.' },
    },
    status: {
      missing: 'Weather warnings haven’t loaded',
      stale: 'Weather warnings last updated %{age}',
      incomplete: 'Some weather warnings couldn’t be loaded',
      onlineAdvice: 'There may be warnings that you can’t see here. Check with the Met Office.',
      offlineAdvice:
        'There may be warnings that you can’t see here. Check again when you have signal.',
    },
    gone: {
      title: 'This warning is no longer listed',
      body: 'It has ended, or a new one has replaced it.',
      action: 'See current warnings',
    },
  },
  de: {
    title: 'Wetterwarnungen',
    screenTitle: 'Wetterwarnung',
    none: 'Zurzeit keine Warnungen',
    noneDetail: 'Lies vor dem Start trotzdem die Vorhersage.',
    showAll: 'Alle Warnungen zeigen (%{total})',
    nearby: '%{area} · in deiner Nähe',
    unknownArea: 'Gebiet nicht angegeben',
    mapLabel: 'Karte des Warngebiets',
    untranslated: 'Der Wetterdienst veröffentlicht diesen Text nicht auf Deutsch.',
    openMetOffice: 'vedur.is öffnen',
    credit:
      'Daten: Isländischer Wetterdienst (Veðurstofa Íslands), CC\u00a0BY\u00a04.0. Abgerufen %{time} isländischer Zeit.',
    period: { until: 'Jetzt, bis %{time}', now: 'Jetzt, bis auf Weiteres', from: 'Ab %{time}' },
    color: {
      yellow: {
        name: 'Gelb',
        meaning: 'Örtliche Folgen. Ohne Vorsicht drohen Verspätungen oder Unfälle.',
      },
      orange: { name: 'Orange', meaning: 'Lebensgefahr ist möglich, der Verkehr ist gestört.' },
      red: {
        name: 'Rot',
        meaning: 'Es besteht Lebensgefahr, der Verkehr kommt voraussichtlich zum Erliegen.',
      },
    },
    status: {
      missing: 'Wetterwarnungen nicht geladen',
      stale: 'Stand der Wetterwarnungen: %{age}',
      incomplete: 'Einige Wetterwarnungen ließen sich nicht laden',
      onlineAdvice:
        'Es kann Warnungen geben, die du hier nicht siehst. Sieh beim Wetterdienst nach.',
      offlineAdvice:
        'Es kann Warnungen geben, die du hier nicht siehst. Sieh nach, sobald du Empfang hast.',
    },
    gone: {
      title: 'Diese Warnung wird nicht mehr geführt',
      body: 'Sie ist abgelaufen oder wurde durch eine neue ersetzt.',
      action: 'Aktuelle Warnungen ansehen',
    },
  },
  is: {
    title: 'Veðurviðvaranir',
    screenTitle: 'Veðurviðvörun',
    none: 'Engar viðvaranir sem stendur',
    noneDetail: 'Lestu samt spána áður en þú leggur af stað.',
    showAll: 'Sýna allar viðvaranir (%{total})',
    nearby: '%{area} · nálægt þér',
    unknownArea: 'Svæði ekki tilgreint',
    mapLabel: 'Kort af viðvörunarsvæðinu',
    untranslated: 'Veðurstofan hefur ekki birt þennan texta á íslensku.',
    openMetOffice: 'Opna vedur.is',
    credit: 'Gögn: Veðurstofa Íslands, CC\u00a0BY\u00a04.0. Sótt %{time} að íslenskum tíma.',
    period: {
      until: 'Í gildi til %{time}',
      now: 'Í gildi þar til annað er tilkynnt',
      from: 'Frá %{time}',
    },
    color: {
      yellow: {
        name: 'Gul',
        meaning: 'Staðbundin áhrif. Tafir eða slys geta orðið ef ekki er farið varlega.',
      },
      orange: { name: 'Appelsínugul', meaning: 'Lífshætta getur skapast og samgöngur raskast.' },
      red: { name: 'Rauð', meaning: 'Lífshætta, og búast má við að samgöngur stöðvist.' },
    },
    status: {
      missing: 'Veðurviðvaranir hafa ekki verið sóttar',
      stale: 'Veðurviðvaranir síðast uppfærðar: %{age}',
      incomplete: 'Ekki tókst að sækja allar veðurviðvaranir',
      onlineAdvice:
        'Viðvaranir geta verið í gildi sem sjást ekki hér. Kannaðu málið hjá Veðurstofunni.',
      offlineAdvice:
        'Viðvaranir geta verið í gildi sem sjást ekki hér. Athugaðu aftur þegar þú nærð sambandi.',
    },
    gone: {
      title: 'Þessi viðvörun er ekki lengur á listanum',
      body: 'Hún er runnin út eða ný hefur komið í staðinn.',
      action: 'Sjá gildandi viðvaranir',
    },
  },
});
