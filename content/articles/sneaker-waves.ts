import type { ArticleContent } from '@varda/core/articles/article';

export const sneakerWaves: ArticleContent = {
  slug: 'sneaker-waves',
  title: { en: 'Sneaker waves', de: 'Unberechenbare Wellen', is: 'Ólög' },
  summary: {
    en: 'Reynisfjara and other beaches',
    de: 'Reynisfjara und andere Strände',
    is: 'Reynisfjara og aðrar fjörur',
  },
  body: {
    en: `> Keep far from the water, and never turn your back on the sea.
A sneaker wave is a single wave that runs much further up the beach than those before it. At Reynisfjara near Vík, six people died between 2007 and August 2025, the last while the warning light was yellow.
## On the beach
- Stay at least 30 m from the water, and further if the signs say so. No distance is always safe.
- Keep watching the sea, also while you take photos.
- There are no lifeguards at Reynisfjara.
## The lights at Reynisfjara
- Green is the lowest level of hazard. It doesn’t mean that the beach is safe.
- Yellow: stay behind the yellow signs.
- Red: don’t go down to the beach. The cave and the basalt columns are closed.
The beach eroded badly in February 2026, and some columns fell. Go by the signs on site, not by older photos or guides.
If a wave takes someone, call 112 at once.
## Official information
[Safetravel](https://safetravel.is)`,
    de: `> Bleib weit vom Wasser weg, und dreh dem Meer nie den Rücken zu.
Eine „Sneaker Wave“ ist eine einzelne Welle, die viel weiter den Strand hinaufläuft als die Wellen davor. An der Reynisfjara bei Vík starben von 2007 bis August 2025 sechs Menschen, zuletzt bei gelbem Warnlicht.
## Am Strand
- Halte mindestens 30 m Abstand zum Wasser, und mehr, wenn die Schilder es verlangen. Auch mit Abstand bist du nie ganz sicher.
- Behalte das Meer im Blick, auch beim Fotografieren.
- An der Reynisfjara gibt es keine Rettungsschwimmer.
## Die Warnlichter an der Reynisfjara
- Grün ist die niedrigste Gefahrenstufe. Es heißt nicht, dass der Strand sicher ist.
- Gelb: Bleib hinter den gelben Schildern.
- Rot: Geh nicht zum Strand hinunter. Höhle und Basaltsäulen sind gesperrt.
Im Februar 2026 wurde der Strand stark abgetragen, und einige Säulen stürzten ein. Richte dich nach den Schildern vor Ort, nicht nach älteren Fotos oder Reiseführern.
Reißt eine Welle jemanden mit, ruf sofort 112 an.
## Offizielle Informationen
[Safetravel](https://safetravel.is)`,
    is: `> Haltu þig langt frá flæðarmálinu og snúðu aldrei baki í sjóinn.
Ólag er stök alda sem gengur mun lengra upp í fjöruna en öldurnar á undan. Í Reynisfjöru við Vík létust sex manns frá 2007 til ágúst 2025, síðast þegar viðvörunarljósið var gult.
## Í fjörunni
- Vertu að minnsta kosti 30 m frá sjónum, og lengra ef skiltin segja svo. Engin fjarlægð er alltaf örugg.
- Fylgstu stöðugt með sjónum, líka þegar þú tekur myndir.
- Engir strandverðir eru í Reynisfjöru.
## Ljósin í Reynisfjöru
- Grænt er lægsta hættustigið. Það þýðir ekki að fjaran sé örugg.
- Gult: farðu ekki fram fyrir gulu skiltin.
- Rautt: farðu ekki niður í fjöruna. Hellirinn og stuðlabergið eru lokuð.
Mikið rof varð í fjörunni í febrúar 2026 og stuðlar hrundu. Farðu eftir skiltum á staðnum, ekki eldri myndum eða leiðarlýsingum.
Hringdu strax í 112 ef alda hrífur einhvern með sér.
## Opinberar upplýsingar
[Safetravel](https://safetravel.is)`,
  },
};
