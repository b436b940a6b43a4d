import type { ArticleContent } from '@varda/core/articles/article';

export const glaciers: ArticleContent = {
  slug: 'glaciers',
  title: { en: 'Glaciers and ice', de: 'Gletscher und Eis', is: 'Jöklar og ís' },
  summary: {
    en: 'Crevasses, ice caves and lagoons',
    de: 'Spalten, Eishöhlen und Lagunen',
    is: 'Sprungur, íshellar og lón',
  },
  body: {
    en: `> Go onto a glacier or into an ice cave only with a qualified guide. Never step onto the ice of a lagoon.
## On and near a glacier
- People have died from falls into crevasses, from collapsing ice and from cold.
- Snow can hide a crevasse. On bare ice, one slip above a crevasse or a meltwater shaft can be fatal.
- Without a guide, stay on the marked path and behind the ropes.
## Ice caves
- A cave can collapse without warning, and entering one is always a risk.
- Warm air weakens the walls and the roof, so the risk grows from late winter on.
- A helmet is the minimum. Some caves also call for crampons and an ice axe.
## Lagoons
- Never walk on the ice or climb onto an iceberg, however solid it looks.
- At Jökulsárlón, the tide keeps the ice moving and carries it out to sea. The water is very cold, and rescue is difficult.
- Ice that breaks off a glacier can send large waves to the shore. Keep well back from the water near the ice front.
If someone falls in, call 112 at once.
## Official information
[Vatnajökull National Park](https://www.vatnajokulsthjodgardur.is/en)
[Safetravel](https://safetravel.is)`,
    de: `> Betritt Gletscher und Eishöhlen nur mit einem ausgebildeten Guide. Geh nie auf das Eis einer Lagune.
## Auf und am Gletscher
- Menschen sind durch Spaltenstürze, einbrechendes Eis und Kälte ums Leben gekommen.
- Schnee kann Spalten verdecken. Auf blankem Eis kann ein Ausrutscher über einer Spalte oder Gletschermühle tödlich sein.
- Bleib ohne Guide auf dem markierten Weg und hinter den Seilen.
## Eishöhlen
- Eine Höhle kann ohne Vorwarnung einstürzen. Sie zu betreten ist immer ein Risiko.
- Warme Luft schwächt Wände und Decke, daher steigt die Gefahr ab dem Spätwinter.
- Ein Helm ist das Mindeste. Manche Höhlen erfordern auch Steigeisen und Pickel.
## Lagunen
- Geh nie aufs Eis und klettere auf keinen Eisberg, so fest er auch aussieht.
- In der Jökulsárlón halten die Gezeiten das Eis in Bewegung und tragen es aufs Meer. Das Wasser ist sehr kalt und eine Rettung schwierig.
- Abbrechendes Gletschereis kann große Wellen ans Ufer schicken. Halte nahe der Eisfront viel Abstand zum Wasser.
Stürzt jemand hinein, ruf sofort 112 an.
## Offizielle Informationen
[Nationalpark Vatnajökull](https://www.vatnajokulsthjodgardur.is/en)
[Safetravel](https://safetravel.is)`,
    is: `> Farðu aðeins á jökul eða inn í íshelli með hæfum leiðsögumanni. Farðu aldrei út á ís á jökullóni.
## Á jökli og við hann
- Fólk hefur látist eftir fall í sprungur, vegna íshruns og úr kulda.
- Snjór getur hulið sprungur. Á berum ís getur verið banvænt að renna til ofan við sprungu eða svelg.
- Án leiðsögumanns skaltu halda þig á merktum stíg og innan banda.
## Íshellar
- Hellir getur hrunið fyrirvaralaust og því fylgir alltaf áhætta að fara inn.
- Hlýtt loft veikir veggi og þak, svo hættan eykst þegar líður á veturinn.
- Hjálmur er lágmarksbúnaður. Í sumum hellum þarf líka brodda og ísöxi.
## Jökullón
- Gakktu aldrei á ísnum og klifraðu ekki upp á jaka, hversu traustur sem hann virðist.
- Í Jökulsárlóni halda sjávarföll ísnum á hreyfingu og bera hann til sjávar. Vatnið er mjög kalt og björgun erfið.
- Ís sem brotnar af jökli getur sent stórar öldur að landi. Haltu þig vel frá vatninu nálægt jökulsporðinum.
Hringdu strax í 112 ef einhver fellur ofan í.
## Opinberar upplýsingar
[Vatnajökulsþjóðgarður](https://www.vatnajokulsthjodgardur.is)
[Safetravel](https://safetravel.is)`,
  },
};
