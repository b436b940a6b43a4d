import type { ArticleContent } from '@varda/core/articles/article';

export const roads: ArticleContent = {
  slug: 'roads',
  title: { en: 'Roads and driving', de: 'Straßen und Verkehr', is: 'Vegir og akstur' },
  summary: {
    en: 'Rules, signs and single-lane bridges',
    de: 'Regeln, Schilder, einspurige Brücken',
    is: 'Reglur, skilti og einbreiðar brýr',
  },
  body: {
    en: `> Never drive onto a closed road, and never stop on the road to take a photo.
## The law
- Unless a sign says otherwise, the limit is 50 km/h in towns, 80 on gravel and 90 on paved roads.
- Keep your driving lights on, day and night.
- Everyone wears a belt. Children under 135 cm need a child seat. Under 150 cm they may not sit in front of an active airbag.
- Driving is forbidden from 0.2 ‰ of blood alcohol, and at any level that affects you.
- Use a phone only hands-free.
- Driving off the road is forbidden.
## On the way
- At a single-lane bridge, whoever arrives first crosses first.
- Slow down before a paved road turns to gravel.
- Slow down when sheep are near the road.
## Signs to know
- Lokað: closed
- Ófært: impassable
- Einbreið brú: single-lane bridge
- Blindhæð: blind summit
## In an emergency
Call 112, also if you are in doubt. Say where you are, what happened and when, and who you are. Let the operator end the call, and call again if things get worse.
## Official information
[Road conditions](https://umferdin.is/en)
[Road information by phone](tel:1777)
[Safetravel: winter driving](https://safetravel.is/driving/winter-driving/)`,
    de: `> Fahr nie auf eine gesperrte Straße, und halte nie für ein Foto auf der Fahrbahn.
## Das Gesetz
- Wenn kein Schild etwas anderes sagt, gilt 50 km/h im Ort, 80 auf Schotter und 90 auf Asphalt.
- Fahr Tag und Nacht mit Licht.
- Alle schnallen sich an. Kinder unter 135 cm brauchen einen Kindersitz. Unter 150 cm dürfen sie nicht vor einem aktiven Airbag sitzen.
- Ab 0,2 ‰ ist Fahren verboten, bei Beeinträchtigung auch darunter.
- Nutze das Telefon nur mit Freisprechanlage.
- Fahren abseits der Straße ist verboten.
## Unterwegs
- An einer einspurigen Brücke fährt zuerst, wer zuerst ankommt.
- Brems ab, bevor Asphalt in Schotter übergeht.
- Fahr langsam, wenn Schafe an der Straße stehen.
## Wichtige Schilder
- Lokað: gesperrt
- Ófært: unpassierbar
- Einbreið brú: einspurige Brücke
- Blindhæð: unübersichtliche Kuppe
## Im Notfall
Ruf 112 an, auch im Zweifel. Sag, wo du bist, was wann passiert ist und wer du bist. Lass die Leitstelle das Gespräch beenden, und ruf wieder an, wenn es schlimmer wird.
## Offizielle Informationen
[Straßenzustand](https://umferdin.is/en)
[Straßenauskunft per Telefon](tel:1777)
[Safetravel: Fahren im Winter](https://safetravel.is/driving/winter-driving/)`,
    is: `> Aktu aldrei inn á lokaðan veg og stöðvaðu aldrei á veginum til að taka mynd.
## Lögin
- Hámarkshraði er 50 km/klst. í þéttbýli, 80 á malarvegum og 90 á bundnu slitlagi, nema skilti segi annað.
- Hafðu ökuljósin alltaf kveikt.
- Allir nota bílbelti. Börn undir 135 cm þurfa barnabílstól. Börn undir 150 cm mega ekki sitja fyrir framan virkan öryggispúða.
- Bannað er að aka með 0,2 ‰ vínanda í blóði eða meira, og alltaf ef áhrifa gætir.
- Notaðu síma aðeins handfrjálst.
- Akstur utan vega er bannaður.
## Á leiðinni
- Við einbreiða brú fer sá fyrst yfir sem kemur fyrst að henni.
- Hægðu á þér áður en möl tekur við af bundnu slitlagi.
- Hægðu á þér þegar kindur eru við veginn.
## Mikilvæg skilti
- Lokað: ekki má aka veginn
- Ófært: ekki er hægt að aka veginn
- Einbreið brú: bílar geta ekki mæst á brúnni
- Blindhæð: ekki sést til umferðar á móti
## Í neyð
Hringdu í 112, líka ef þú ert í vafa. Segðu hvar þú ert, hvað gerðist og hvenær, og hver þú ert. Láttu neyðarvörðinn slíta símtalinu og hringdu aftur ef ástandið versnar.
## Opinberar upplýsingar
[Færð á vegum](https://umferdin.is)
[Upplýsingasími Vegagerðarinnar](tel:1777)
[Safetravel: vetrarakstur](https://safetravel.is/driving/winter-driving/)`,
  },
};
