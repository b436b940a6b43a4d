import type { ArticleContent } from '@varda/core/articles/article';

export const earthquakes: ArticleContent = {
  slug: 'earthquakes',
  title: { en: 'In an earthquake', de: 'Bei einem Erdbeben', is: 'Viðbrögð við jarðskjálfta' },
  summary: {
    en: 'Drop, cover, hold',
    de: 'Ducken, schützen, festhalten',
    is: 'Krjúpa, skýla, halda',
  },
  body: {
    en: `> Drop to your knees, cover your head and neck, and hold on.
## Indoors
- Don’t run.
- Get under a table and keep away from windows.
- In bed, cover your head with a pillow.
## Outdoors
- Stay outside, clear of buildings and power lines.
- Keep away from slopes. They can shed rocks, landslides and avalanches.
- Leave the shore where a flood wave is possible.
## In a car
- Stop, keep your belt on and stay in the car.
- Roads and bridges may be damaged when you drive on.
## Afterwards
- Call 112 if anyone is hurt or in danger.
- Tell your family by text message that you are all right.
## Official information
[Civil Protection](https://www.almannavarnir.is/english/)
[Icelandic Met Office](https://en.vedur.is)`,
    de: `> Geh auf die Knie, schütze Kopf und Nacken, und halte dich fest.
## Drinnen
- Renn nicht.
- Geh unter einen Tisch und bleib von Fenstern weg.
- Schütze im Bett den Kopf mit einem Kissen.
## Draußen
- Bleib im Freien, fern von Gebäuden und Stromleitungen.
- Meide Hänge. Dort drohen Steinschlag, Erdrutsche und Lawinen.
- Verlass das Ufer, wo eine Flutwelle möglich ist.
## Im Auto
- Halte an, bleib angeschnallt und steig nicht aus.
- Straßen und Brücken können danach beschädigt sein.
## Danach
- Ruf 112 an, wenn jemand verletzt oder in Gefahr ist.
- Schreib deiner Familie per SMS, dass es dir gut geht.
## Offizielle Informationen
[Zivilschutz](https://www.almannavarnir.is/english/)
[Isländischer Wetterdienst](https://en.vedur.is)`,
    is: `> Krjúptu, skýldu höfði og hálsi og haltu þér.
## Innandyra
- Ekki hlaupa.
- Farðu undir borð og haltu þig frá gluggum.
- Ef þú ert í rúminu skaltu verja höfuðið með kodda.
## Utandyra
- Vertu áfram úti, fjarri byggingum og raflínum.
- Forðastu hlíðar. Þar er hætta á grjóthruni, skriðum og snjóflóðum.
- Farðu frá ströndinni þar sem flóðbylgja getur komið.
## Í bíl
- Stöðvaðu bílinn, hafðu beltið spennt og haltu kyrru fyrir.
- Vegir og brýr geta hafa skemmst.
## Á eftir
- Hringdu í 112 ef einhver er slasaður eða í hættu.
- Láttu fjölskylduna vita af þér með SMS.
## Opinberar upplýsingar
[Almannavarnir](https://www.almannavarnir.is)
[Veðurstofa Íslands](https://www.vedur.is)`,
  },
};
