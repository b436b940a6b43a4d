import type { ArticleContent } from '@varda/core/articles/article';

export const fRoads: ArticleContent = {
  slug: 'f-roads',
  title: {
    en: 'F-roads and the highlands',
    de: 'F-Straßen und Hochland',
    is: 'Fjallvegir og hálendið',
  },
  summary: {
    en: 'Summer only, and only with a 4×4',
    de: 'Nur im Sommer und nur mit Allrad',
    is: 'Aðeins á sumrin og á fjórhjóladrifi',
  },
  body: {
    en: `> Drive an F-road only while it is open, and only in a 4×4 with good ground clearance.
## What to expect
- A road with an F before its number is an unpaved mountain road.
- Nearly all of them cross rivers that have no bridge.
- Plan for 40 km/h or less.
- No insurance covers damage from a river crossing. If you are unsure, turn back.
## When they are open
The first roads usually open in June, and the dates change from year to year. In winter the highlands are closed to all but modified vehicles.
## Before you go
- Check on the day that your road is open, and read the forecast.
- Leave a travel plan at Safetravel, which the rescue association ICE-SAR runs. Check in the form whether anyone will follow up if you don’t arrive.
## In the highlands
- Stay on the road. Driving off it is forbidden.
- Emergency shelters are for emergencies only.
## Official information
[Road conditions](https://umferdin.is/en)
[Opening of mountain roads](https://www.vegagerdin.is/en/the-transportation-system/the-road-system/roads/opening-of-mountain-roads)
[Safetravel: highland driving](https://safetravel.is/driving/summer/highland-driving/)`,
    de: `> Befahre eine F-Straße nur, solange sie geöffnet ist, und nur mit Allrad und viel Bodenfreiheit.
## Was dich erwartet
- Eine Straße mit F vor der Nummer ist eine unbefestigte Bergpiste.
- Fast alle queren Flüsse ohne Brücke.
- Plane mit höchstens 40 km/h.
- Keine Versicherung zahlt für Schäden beim Furten. Kehr im Zweifel um.
## Wann sie geöffnet sind
Die ersten Pisten öffnen meist im Juni, die Termine ändern sich von Jahr zu Jahr. Im Winter ist das Hochland für alle außer umgebauten Fahrzeugen gesperrt.
## Vor der Fahrt
- Prüfe am selben Tag, ob deine Piste geöffnet ist, und lies die Vorhersage.
- Hinterlege einen Reiseplan bei Safetravel, dem Dienst des Rettungsverbands ICE-SAR. Prüfe im Formular, ob jemand nachforscht, wenn du nicht ankommst.
## Im Hochland
- Bleib auf der Piste. Fahren abseits davon ist verboten.
- Notunterkünfte sind nur für Notfälle da.
## Offizielle Informationen
[Straßenzustand](https://umferdin.is/en)
[Öffnung der Hochlandpisten](https://www.vegagerdin.is/en/the-transportation-system/the-road-system/roads/opening-of-mountain-roads)
[Safetravel: Fahren im Hochland](https://safetravel.is/driving/summer/highland-driving/)`,
    is: `> Aktu fjallveg aðeins þegar hann er opinn og aðeins á fjórhjóladrifnum bíl með góðri veghæð.
## Við hverju má búast
- Vegur með F fyrir framan númerið er fjallvegur án bundins slitlags.
- Á nær öllum eru óbrúaðar ár.
- Reiknaðu með 40 km/klst. eða minna.
- Engin trygging bætir tjón af akstri yfir ár. Snúðu við ef þú ert í vafa.
## Hvenær er opið
Fyrstu vegirnir eru yfirleitt opnaðir í júní og dagsetningar eru breytilegar milli ára. Á veturna er hálendið lokað öllum nema breyttum bílum.
## Áður en lagt er af stað
- Athugaðu samdægurs hvort vegurinn sé opinn og lestu veðurspána.
- Skildu eftir ferðaáætlun hjá Safetravel, sem Slysavarnafélagið Landsbjörg rekur. Athugaðu á eyðublaðinu hvort grennslast verði fyrir um þig ef þú skilar þér ekki.
## Á hálendinu
- Haltu þig á veginum. Akstur utan vega er bannaður.
- Neyðarskýli má aðeins nota í neyð.
## Opinberar upplýsingar
[Færð á vegum](https://umferdin.is)
[Opnun fjallvega](https://www.vegagerdin.is/en/the-transportation-system/the-road-system/roads/opening-of-mountain-roads)
[Safetravel: akstur á hálendinu](https://safetravel.is/driving/summer/highland-driving/)`,
  },
};
