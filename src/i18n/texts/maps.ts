import { defineTexts } from '../define-texts';

export const maps = defineTexts({
  en: {
    label: 'Map of Iceland',
    controls: {
      position: 'My position',
      list: 'List of places',
      offline: 'Offline maps',
      camera: 'AI camera',
    },
    outsideIceland: 'You’re not in Iceland, so the map shows the whole island.',
    noPosition: 'No position yet. Check that location is on.',
    notDownloaded: 'No map downloaded. Places and roads still show.',
    chooseRegions: 'Choose regions to download',
    picker: {
      label: 'Map for choosing a point',
      hint: 'Tap the map to choose a point.',
      selected: 'Chosen point: %{coordinates}',
    },
  },
  de: {
    label: 'Karte von Island',
    controls: {
      position: 'Mein Standort',
      list: 'Liste der Orte',
      offline: 'Offline-Karten',
      camera: 'KI-Kamera',
    },
    outsideIceland: 'Du bist nicht in Island, daher zeigt die Karte die ganze Insel.',
    noPosition: 'Noch kein Standort. Prüfe, ob er eingeschaltet ist.',
    notDownloaded: 'Keine Karte geladen. Orte und Straßen siehst du trotzdem.',
    chooseRegions: 'Regionen zum Laden wählen',
    picker: {
      label: 'Karte zum Wählen eines Punkts',
      hint: 'Tippe auf die Karte, um einen Punkt zu wählen.',
      selected: 'Gewählter Punkt: %{coordinates}',
    },
  },
  is: {
    label: 'Kort af Íslandi',
    controls: {
      position: 'Staðsetning mín',
      list: 'Listi yfir staði',
      offline: 'Kort án nets',
      camera: 'Snjallmyndavél',
    },
    outsideIceland: 'Þú ert ekki á Íslandi, svo kortið sýnir allt landið.',
    noPosition: 'Engin staðsetning enn. Athugaðu hvort kveikt sé á staðsetningu.',
    notDownloaded: 'Ekkert kort hefur verið sótt. Staðir og vegir sjást samt.',
    chooseRegions: 'Velja landshluta til að sækja',
    picker: {
      label: 'Kort til að velja punkt',
      hint: 'Ýttu á kortið til að velja punkt.',
      selected: 'Valinn punktur: %{coordinates}',
    },
  },
});
