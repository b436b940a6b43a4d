import type { ArticleContent } from '@varda/core/articles/article';

export const eruptions: ArticleContent = {
  slug: 'eruptions',
  title: { en: 'Eruptions and lava', de: 'Vulkanausbrüche und Lava', is: 'Eldgos og hraun' },
  summary: {
    en: 'Gas, ash, floods and new lava',
    de: 'Gas, Asche, Fluten und junge Lava',
    is: 'Gas, aska, hlaup og nýtt hraun',
  },
  body: {
    en: `> Respect every closure, and never walk on new lava, even years after the eruption.
## Lava
- A crust of a few centimetres can hide molten rock. A thick flow takes years to cool.
- Keep away from the edge of a flow. Lava can break out of it without warning.
- New fissures can open suddenly.
## Gas
- Volcanic gas can kill, and often has no smell.
- It collects in low ground, and the danger rises when the wind drops. Stay high, with the wind at your back.
- Children, pregnant women and people with heart or lung disease shouldn’t walk to an eruption.
- If you feel the gas, go indoors, close the windows and turn off the ventilation.
- Sulphur dioxide (SO₂) is unhealthy for children and sensitive people from 600 µg/m³, and for everyone from 2,600 µg/m³.
## Ash and floods
- In falling ash, cover your nose and mouth, and leave at right angles to the wind.
- An eruption under a glacier can cause a sudden flood.
## Official information
[Civil Protection](https://www.almannavarnir.is/english/)
[Icelandic Met Office](https://en.vedur.is)
[Safetravel](https://safetravel.is)`,
    de: `> Beachte jede Sperrung, und betritt nie junge Lava, auch nicht Jahre nach dem Ausbruch.
## Lava
- Unter wenigen Zentimetern Kruste kann flüssiges Gestein liegen. Ein dicker Strom kühlt erst nach Jahren aus.
- Bleib vom Rand eines Lavafelds weg. Dort kann ohne Vorwarnung Lava ausbrechen.
- Neue Spalten können sich plötzlich öffnen.
## Gas
- Vulkanisches Gas kann tödlich sein und ist oft geruchlos.
- Es sammelt sich in Senken, und bei nachlassendem Wind steigt die Gefahr. Bleib oben, mit dem Wind im Rücken.
- Kinder, Schwangere und Menschen mit Herz- oder Lungenleiden sollten nicht zu einem Ausbruch wandern.
- Spürst du das Gas, geh nach drinnen, schließ die Fenster und schalte die Lüftung aus.
- Schwefeldioxid (SO₂) ist ab 600 µg/m³ für Kinder und Empfindliche ungesund, ab 2.600 µg/m³ für alle.
## Asche und Fluten
- Bedecke bei Aschefall Nase und Mund, und entferne dich quer zur Windrichtung.
- Ein Ausbruch unter einem Gletscher kann eine plötzliche Flut auslösen.
## Offizielle Informationen
[Zivilschutz](https://www.almannavarnir.is/english/)
[Isländischer Wetterdienst](https://en.vedur.is)
[Safetravel](https://safetravel.is)`,
    is: `> Virtu allar lokanir og gakktu aldrei á nýju hrauni, ekki heldur árum eftir gos.
## Hraun
- Bráðið berg getur leynst undir nokkurra sentímetra skorpu. Þykkt hraun er mörg ár að kólna.
- Haltu þig frá hraunjaðrinum. Þar getur hraun brotist fram fyrirvaralaust.
- Nýjar sprungur geta opnast skyndilega.
## Gas
- Gas frá eldgosi getur verið banvænt og er oft lyktarlaust.
- Það safnast í lægðir og hættan eykst þegar lægir. Haltu þig á hæðum með vindinn í bakið.
- Börn, barnshafandi konur og fólk með hjarta- eða lungnasjúkdóma ættu ekki að ganga að eldgosi.
- Ef þú finnur fyrir gasinu skaltu fara inn, loka gluggum og slökkva á loftræstingu.
- Brennisteinsdíoxíð (SO₂) er óhollt börnum og viðkvæmum frá 600 µg/m³ og öllum frá 2.600 µg/m³.
## Aska og hlaup
- Í öskufalli skaltu hylja nef og munn og fara burt þvert á vindátt.
- Eldgos undir jökli getur valdið skyndilegu jökulhlaupi.
## Opinberar upplýsingar
[Almannavarnir](https://www.almannavarnir.is)
[Veðurstofa Íslands](https://www.vedur.is)
[Safetravel](https://safetravel.is)`,
  },
};
