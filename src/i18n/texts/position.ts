import { defineTexts } from '../define-texts';

export const position = defineTexts({
  en: {
    off: 'Location is off',
    defaultReason: 'Allow it to see distances and what is near you.',
    allow: 'Allow location',
    service: {
      trackingTitle: 'Safety tracking uses your location',
      trackingBody: 'Your position is sent every 10 minutes when there is signal.',
      reportingTitle: 'Varða is updating your position',
      reportingBody: 'For location sharing or earthquake alerts near you.',
    },
  },
  de: {
    off: 'Standort ist aus',
    defaultReason: 'Erlaube ihn, um Entfernungen und Orte in deiner Nähe zu sehen.',
    allow: 'Standort erlauben',
    service: {
      trackingTitle: 'Das Sicherheitstracking nutzt deinen Standort',
      trackingBody: 'Bei Empfang wird deine Position alle 10 Minuten gesendet.',
      reportingTitle: 'Varða aktualisiert deine Position',
      reportingBody: 'Für die Standortfreigabe oder Erdbebenmeldungen in deiner Nähe.',
    },
  },
  is: {
    off: 'Slökkt er á staðsetningu',
    defaultReason: 'Leyfðu hana til að sjá vegalengdir og hvað er nálægt þér.',
    allow: 'Leyfa staðsetningu',
    service: {
      trackingTitle: 'Öryggisvöktun notar staðsetningu þína',
      trackingBody: 'Staðsetningin er send á 10 mínútna fresti þegar samband næst.',
      reportingTitle: 'Varða uppfærir staðsetningu þína',
      reportingBody: 'Til að deila staðsetningu eða vara við skjálftum nálægt þér.',
    },
  },
});
