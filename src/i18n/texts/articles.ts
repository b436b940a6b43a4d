import { defineTexts } from '../define-texts';

export const articles = defineTexts({
  en: {
    title: 'Safety guide',
    offlineNote: 'You can read every article without signal.',
    notFound: 'This article isn’t available',
    showAll: 'Open the safety guide',
  },
  de: {
    title: 'Sicherheitsratgeber',
    offlineNote: 'Alle Artikel kannst du auch ohne Empfang lesen.',
    notFound: 'Dieser Artikel ist nicht verfügbar',
    showAll: 'Sicherheitsratgeber öffnen',
  },
  is: {
    title: 'Öryggisleiðbeiningar',
    offlineNote: 'Allar greinarnar má lesa án sambands.',
    notFound: 'Þessi grein er ekki tiltæk',
    showAll: 'Opna öryggisleiðbeiningar',
  },
});
