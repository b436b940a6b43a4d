import type { ArticleContent } from '@varda/core/articles/article';

export const weather: ArticleContent = {
  slug: 'weather',
  title: { en: 'Weather and wind', de: 'Wetter und Wind', is: 'Veður og vindur' },
  summary: {
    en: 'Warning colours and gust limits',
    de: 'Warnfarben und wann du nicht fährst',
    is: 'Litir viðvarana og hviðumörk',
  },
  body: {
    en: `> Check the warnings and the roads before every drive or hike, and be ready to change your plan.
## Warning colours
The Met Office warns up to five days ahead. A colour combines how likely the weather is with how much harm it can do. It stands for no fixed wind speed.
- Yellow: local effects. Without care, expect delays or accidents.
- Orange: lives may be at risk, and transport is disrupted.
- Red: lives are at risk, and transport is expected to close.
## Driving in wind
Forecasts give wind in metres per second (m/s). Look at the gusts. These limits are rules of thumb, not law:
- Gusts over 20 m/s (72 km/h): don’t drive a camper or tow a trailer. Slow down in a car.
- Gusts of 30 m/s (108 km/h): don’t drive.
- If very strong wind catches you, stop with the front of the vehicle facing into it.
## Known windy stretches
Expect strong gusts at Kjalarnes, below Hafnarfjall, on the north side of Snæfellsnes, below Eyjafjöll and in Öræfi.
Blown sand damages cars, and insurance usually doesn’t cover it.
## Official information
[Forecast and warnings](https://en.vedur.is)
[Road conditions](https://umferdin.is/en)
[Safetravel](https://safetravel.is)`,
    de: `> Prüfe vor jeder Fahrt oder Wanderung Warnungen und Straßenzustand, und sei bereit, deinen Plan zu ändern.
## Warnfarben
Der Wetterdienst warnt bis zu fünf Tage im Voraus. Eine Farbe verbindet, wie wahrscheinlich das Wetter ist und wie viel Schaden es anrichten kann. Sie steht für keine feste Windstärke.
- Gelb: örtliche Folgen. Ohne Vorsicht drohen Verspätungen oder Unfälle.
- Orange: Lebensgefahr ist möglich, der Verkehr ist gestört.
- Rot: Es besteht Lebensgefahr, der Verkehr kommt voraussichtlich zum Erliegen.
## Fahren bei Wind
Vorhersagen nennen den Wind in Metern pro Sekunde (m/s). Achte auf die Böen. Diese Grenzen sind Faustregeln, kein Gesetz:
- Böen über 20 m/s (72 km/h): Fahr weder mit Wohnmobil noch mit Anhänger. Fahr mit dem Pkw langsamer.
- Böen ab 30 m/s (108 km/h): Fahr gar nicht.
- Überrascht dich sehr starker Wind, halte an und stell das Fahrzeug mit der Front in den Wind.
## Bekannte Windstrecken
Rechne mit starken Böen auf Kjalarnes, am Hafnarfjall, im Norden von Snæfellsnes, unterhalb der Eyjafjöll und in Öræfi.
Flugsand beschädigt Autos, und die Versicherung zahlt dafür meist nicht.
## Offizielle Informationen
[Vorhersage und Warnungen](https://en.vedur.is)
[Straßenzustand](https://umferdin.is/en)
[Safetravel](https://safetravel.is)`,
    is: `> Kannaðu viðvaranir og færð fyrir hverja ökuferð eða göngu og gerðu ráð fyrir að þurfa að breyta áætluninni.
## Litir viðvarana
Veðurstofan varar við allt að fimm daga fram í tímann. Liturinn ræðst af líkum á veðrinu og áhrifum þess. Hann miðast ekki við fastan vindhraða.
- Gul: staðbundin áhrif. Tafir eða slys geta orðið ef ekki er farið varlega.
- Appelsínugul: lífshætta getur skapast og samgöngur raskast.
- Rauð: lífshætta, og búast má við að samgöngur stöðvist.
## Akstur í vindi
Spár gefa vind í metrum á sekúndu (m/s). Skoðaðu hviðurnar. Þessi mörk eru þumalputtareglur, ekki lög:
- Hviður yfir 20 m/s (72 km/klst.): aktu hvorki húsbíl né með eftirvagn. Hægðu á þér á fólksbíl.
- Hviður frá 30 m/s (108 km/klst.): ekki aka.
- Ef þú lendir í ofsavindi skaltu stöðva bílinn og snúa honum upp í vindinn.
## Þekktir hviðustaðir
Búast má við snörpum hviðum á Kjalarnesi, undir Hafnarfjalli, á norðanverðu Snæfellsnesi, undir Eyjafjöllum og í Öræfum.
Sandfok skemmir bíla og tryggingar bæta það yfirleitt ekki.
## Opinberar upplýsingar
[Veðurspá og viðvaranir](https://www.vedur.is)
[Færð á vegum](https://umferdin.is)
[Safetravel](https://safetravel.is)`,
  },
};
