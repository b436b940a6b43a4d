import { defineTexts } from '../define-texts';

export const position = defineTexts({
  en: {
    off: 'Location is off',
    defaultReason: 'Allow it to see distances and what is near you.',
    allow: 'Allow location',
    service: {
      title: 'Varða is using your location',
      body: 'For safety tracking, location sharing or earthquake alerts near you.',
    },
  },
  de: {
    off: 'Standort ist aus',
    defaultReason: 'Erlaube ihn, um Entfernungen und Orte in deiner Nähe zu sehen.',
    allow: 'Standort erlauben',
    service: {
      title: 'Varða nutzt deinen Standort',
      body: 'Für Sicherheits-Tracking, Standortfreigabe oder Erdbeben-Meldungen in deiner Nähe.',
    },
  },
  is: {
    off: 'Slökkt er á staðsetningu',
    defaultReason: 'Leyfðu hana til að sjá vegalengdir og hvað er nálægt þér.',
    allow: 'Leyfa staðsetningu',
    service: {
      title: 'Varða notar staðsetningu þína',
      body: 'Fyrir öryggisvöktun, deilingu staðsetningar eða skjálftaviðvaranir nálægt þér.',
    },
  },
});
