import { defineTexts } from '../define-texts';

export const push = defineTexts({
  en: {
    title: 'Notifications',
    alwaysOn: 'Always sent',
    quakeDetail: 'Set magnitude and radius under Safety',
    communityDetail: 'Friend requests and shared places',
    iphoneNote:
      'An iPhone gets alerts at once only while Varða is open. Otherwise they can be hours late or never come, so emergency contacts also get each alarm by email.',
    channels: {
      alarm: 'Safety alarms',
      tracking: 'Safety tracking updates',
      quake: 'Earthquake alerts',
      quakeSwarm: 'Further earthquakes in a swarm',
      community: 'Community',
      connection: 'Connection for alerts',
    },
    keepAlive: {
      title: 'Varða is running for alerts',
      body: 'They reach you whenever you have a connection.',
    },
    quakeStack: {
      one: '%{count} earthquake, strongest M%{magnitude}',
      other: '%{count} earthquakes, strongest M%{magnitude}',
    },
    denied: {
      title: 'Notifications are off',
      detail: 'This phone won’t show or sound any alarm or reminder.',
      action: 'Turn on notifications',
    },
    delayed: {
      title: 'Alerts may come late',
      battery: 'Turn off battery optimisation for Varða, so that it can stay connected.',
      exact_alarms:
        'Allow alarms and reminders for Varða, so that the overdue reminder is on time.',
    },
  },
  de: {
    title: 'Mitteilungen',
    alwaysOn: 'Immer aktiv',
    quakeDetail: 'Details unter „Sicherheit“',
    communityDetail: 'Anfragen und geteilte Orte',
    iphoneNote:
      'Ein iPhone erhält Meldungen nur sofort, solange Varða geöffnet ist. Sonst kommen sie Stunden später oder gar nicht. Notfallkontakte bekommen deshalb jeden Alarm auch per E-Mail.',
    channels: {
      alarm: 'Sicherheitsalarme',
      tracking: 'Neues zum Sicherheits-Tracking',
      quake: 'Erdbeben-Meldungen',
      quakeSwarm: 'Weitere Beben eines Schwarms',
      community: 'Community',
      connection: 'Verbindung für Meldungen',
    },
    keepAlive: {
      title: 'Varða läuft für Meldungen',
      body: 'Sie erreichen dich, sobald du eine Verbindung hast.',
    },
    quakeStack: {
      one: '%{count} Erdbeben, stärkstes M%{magnitude}',
      other: '%{count} Erdbeben, stärkstes M%{magnitude}',
    },
    denied: {
      title: 'Mitteilungen sind aus',
      detail: 'Dieses Telefon meldet weder Alarme noch Erinnerungen.',
      action: 'Mitteilungen einschalten',
    },
    delayed: {
      title: 'Meldungen können sich verspäten',
      battery: 'Schalte die Akku-Optimierung für Varða aus, damit die Verbindung bestehen bleibt.',
      exact_alarms:
        'Erlaube Varða „Wecker und Erinnerungen“, damit die Erinnerung pünktlich kommt.',
    },
  },
  is: {
    title: 'Tilkynningar',
    alwaysOn: 'Alltaf sendar',
    quakeDetail: 'Stærð og radíus eru undir „Öryggi“',
    communityDetail: 'Vinabeiðnir og deildir staðir',
    iphoneNote:
      'iPhone fær viðvaranir aðeins strax á meðan Varða er opin. Annars geta þær tafist um klukkustundir eða ekki borist. Neyðartengiliðir fá því hverja viðvörun líka í tölvupósti.',
    channels: {
      alarm: 'Öryggisviðvaranir',
      tracking: 'Fréttir af öryggisvöktun',
      quake: 'Skjálftaviðvaranir',
      quakeSwarm: 'Fleiri skjálftar í hrinu',
      community: 'Samfélag',
      connection: 'Tenging fyrir viðvaranir',
    },
    keepAlive: {
      title: 'Varða er í gangi fyrir viðvaranir',
      body: 'Þær berast þér þegar þú ert í sambandi.',
    },
    quakeStack: {
      one: '%{count} skjálfti, sá stærsti M%{magnitude}',
      other: '%{count} skjálftar, sá stærsti M%{magnitude}',
    },
    denied: {
      title: 'Slökkt er á tilkynningum',
      detail: 'Þessi sími birtir hvorki viðvaranir né áminningar.',
      action: 'Kveikja á tilkynningum',
    },
    delayed: {
      title: 'Viðvaranir geta tafist',
      battery: 'Slökktu á rafhlöðusparnaði fyrir Vörðu svo að tengingin haldist.',
      exact_alarms:
        'Leyfðu Vörðu að stilla vekjara og áminningar svo að áminningin berist á réttum tíma.',
    },
  },
});
