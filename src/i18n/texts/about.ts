import { defineTexts } from '../define-texts';

export const about = defineTexts({
  en: {
    title: 'About Varða',
    summary: 'Version, privacy, credits',
    version: 'Version %{version}',
    nameOrigin: 'Named after the stone cairns that mark Iceland’s old routes.',
    licences: 'Open-source licences',
    credits: 'Data credits',
    contentNote:
      'Descriptions and translations are model-written, and categories are model-labelled. They can be wrong: follow the signs on site and official warnings.',
    sources: {
      osm: 'Places and roads · ODbL',
      mapbox: 'Base map',
      metOffice: 'Earthquakes and warnings · CC BY 4.0',
      landSurvey: 'Towns',
      roadAdministration: 'Roads',
      geoNames: 'Towns · CC BY 4.0',
      wikidata: 'Place names and facts',
      wikipedia: 'Place facts',
    },
  },
  de: {
    title: 'Über Varða',
    summary: 'Version, Datenschutz, Quellen',
    version: 'Version %{version}',
    nameOrigin: 'Benannt nach den Steinmännchen, die Islands alte Wege markieren.',
    licences: 'Open-Source-Lizenzen',
    credits: 'Datenquellen',
    contentNote:
      'Beschreibungen, Übersetzungen und Kategorien stammen von einem KI-Modell. Sie können falsch sein: Beachte die Schilder vor Ort und amtliche Warnungen.',
    sources: {
      osm: 'Orte und Straßen · ODbL',
      mapbox: 'Grundkarte',
      metOffice: 'Erdbeben und Warnungen · CC BY 4.0',
      landSurvey: 'Ortschaften',
      roadAdministration: 'Straßen',
      geoNames: 'Ortschaften · CC BY 4.0',
      wikidata: 'Namen und Fakten zu Orten',
      wikipedia: 'Fakten zu Orten',
    },
  },
  is: {
    title: 'Um Vörðu',
    summary: 'Útgáfa, persónuvernd, heimildir',
    version: 'Útgáfa %{version}',
    nameOrigin: 'Nefnd eftir vörðunum sem vísa veginn á gömlum þjóðleiðum.',
    licences: 'Leyfi opins hugbúnaðar',
    credits: 'Heimildir',
    contentNote:
      'Lýsingar, þýðingar og flokkun eru unnar af gervigreindarlíkani og geta verið rangar. Fylgdu merkingum á staðnum og opinberum viðvörunum.',
    sources: {
      osm: 'Staðir og vegir · ODbL',
      mapbox: 'Grunnkort',
      metOffice: 'Jarðskjálftar og viðvaranir · CC BY 4.0',
      landSurvey: 'Þéttbýlisstaðir',
      roadAdministration: 'Vegir',
      geoNames: 'Þéttbýlisstaðir · CC BY 4.0',
      wikidata: 'Heiti og staðreyndir um staði',
      wikipedia: 'Staðreyndir um staði',
    },
  },
});
