import type { ArticleContent } from '@varda/core/articles/article';

export const cliffs: ArticleContent = {
  slug: 'cliffs',
  title: { en: 'Cliffs and edges', de: 'Klippen und Kanten', is: 'Björg og brúnir' },
  summary: {
    en: 'Loose ground, gusts and falling rock',
    de: 'Loser Boden, Böen und Steinschlag',
    is: 'Laus jarðvegur, hviður og grjóthrun',
  },
  body: {
    en: `> Stay on the path and well back from the edge. The ground can give way under you.
## At the top
- Many edges have no fence. Látrabjarg, up to 441 m high, is one of them.
- The grassy rim of a bird cliff, where puffins dig their burrows, can be unstable.
- Rock near an edge can be loose, wet or icy. In winter, the spray of a waterfall freezes on the paths around it.
- Gusts can be strong. Check the wind before you go.
- Never cross a rope or fence, and don’t sit on the edge for a photo. Keep children close.
## At the foot
- Rocks fall from cliffs. Don’t stay beneath one, and keep off beaches and paths that are closed.
- An earthquake can set off rockfall and landslides. Keep away from steep slopes during and after one.
At Dyrhólaey, a stretch of cliff about 40 m wide slid away in 2012 and took visitors with it.
If someone falls, call 112.
## Official information
[Safetravel](https://safetravel.is)
[Wind forecast](https://en.vedur.is)`,
    de: `> Bleib auf dem Weg und weit weg von der Kante. Der Boden kann unter dir nachgeben.
## Oben
- Viele Kanten haben keinen Zaun. Das gilt auch für die bis zu 441 m hohe Steilküste Látrabjarg.
- Der Grasrand eines Vogelfelsens, in den Papageitaucher ihre Höhlen graben, kann instabil sein.
- Fels an der Kante kann lose, nass oder vereist sein. Im Winter gefriert die Gischt von Wasserfällen auf den Wegen.
- Böen können stark sein. Prüfe vorher den Wind.
- Steig nie über Seile oder Zäune, und setz dich nicht für ein Foto an die Kante. Behalte Kinder bei dir.
## Unten
- Von Klippen fallen Steine. Halte dich nicht darunter auf, und meide gesperrte Strände und Wege.
- Ein Erdbeben kann Steinschlag und Erdrutsche auslösen. Meide steile Hänge währenddessen und danach.
Auf Dyrhólaey rutschte 2012 ein etwa 40 m breites Stück der Klippe ab und riss Besucher mit.
Stürzt jemand ab, ruf 112 an.
## Offizielle Informationen
[Safetravel](https://safetravel.is)
[Windvorhersage](https://en.vedur.is)`,
    is: `> Haltu þig á stígnum og vel frá brúninni. Jörðin getur gefið sig undan þér.
## Uppi á brún
- Margar brúnir eru ógirtar. Það á við um Látrabjarg, sem er allt að 441 m hátt.
- Grasbrún fuglabjargs, þar sem lundinn grefur holur sínar, getur verið ótraust.
- Berg við brún getur verið laust, blautt eða ísilagt. Á veturna frýs úði frá fossum á stígunum í kring.
- Hviður geta verið snarpar. Kannaðu vindinn áður en þú ferð.
- Farðu aldrei yfir bönd eða girðingar og sestu ekki á brúnina fyrir mynd. Hafðu börn nálægt þér.
## Undir bjargi
- Grjót hrynur úr björgum. Staldraðu ekki við undir þeim og virtu lokanir á fjörum og stígum.
- Jarðskjálfti getur valdið grjóthruni og skriðum. Forðastu brattar hlíðar á meðan og á eftir.
Í Dyrhólaey hrundi um 40 m breið spilda úr bjarginu árið 2012 og tók ferðamenn með sér.
Hringdu í 112 ef einhver hrapar.
## Opinberar upplýsingar
[Safetravel](https://safetravel.is)
[Vindaspá](https://www.vedur.is)`,
  },
};
