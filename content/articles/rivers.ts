import type { ArticleContent } from '@varda/core/articles/article';

export const rivers: ArticleContent = {
  slug: 'rivers',
  title: { en: 'Crossing rivers', de: 'Flüsse furten', is: 'Akstur yfir ár' },
  summary: {
    en: 'Judging a ford, and when to turn back',
    de: 'Furten einschätzen oder umkehren',
    is: 'Að meta vað og hvenær á að snúa við',
  },
  body: {
    en: `> If you wouldn’t wade it, don’t drive it. If you are unsure, turn back.
No insurance covers damage from a river crossing.
## Judge the river
- Warmth and rain change the level from hour to hour. A ford that you crossed earlier may be too deep on the way back.
- Glacial rivers are usually lowest in the morning.
- Where the water looks calm, it is deep.
- Cross when a second vehicle is with you.
## Drive across
- Use a 4×4 with good ground clearance.
- Choose your line before you enter the water.
- Head slightly downstream.
- Hold a steady 5 km/h. Driving too fast is the most common mistake.
- Don’t change gear in the water.
If anyone is in danger, call 112.
## Official information
[Safetravel: highland driving](https://safetravel.is/driving/summer/highland-driving/)
[Road conditions](https://umferdin.is/en)`,
    de: `> Wo du nicht waten würdest, fährst du auch nicht. Kehr im Zweifel um.
Keine Versicherung zahlt für Schäden beim Furten.
## Den Fluss einschätzen
- Wärme und Regen ändern den Pegel von Stunde zu Stunde. Eine Furt vom Hinweg kann auf dem Rückweg zu tief sein.
- Gletscherflüsse führen meist morgens am wenigsten Wasser.
- Wo das Wasser ruhig aussieht, ist es tief.
- Furte, wenn ein zweites Fahrzeug dabei ist.
## Durchfahren
- Nimm einen Allradwagen mit viel Bodenfreiheit.
- Wähle deine Linie, bevor du ins Wasser fährst.
- Fahr leicht schräg flussabwärts.
- Halte gleichmäßig 5 km/h. Zu schnelles Fahren ist der häufigste Fehler.
- Schalte im Wasser nicht.
Ist jemand in Gefahr, ruf 112 an.
## Offizielle Informationen
[Safetravel: Fahren im Hochland](https://safetravel.is/driving/summer/highland-driving/)
[Straßenzustand](https://umferdin.is/en)`,
    is: `> Ef þú treystir þér ekki til að vaða ána skaltu ekki aka yfir hana. Snúðu við ef þú ert í vafa.
Engin trygging bætir tjón af akstri yfir ár.
## Að meta ána
- Hlýindi og rigning breyta vatnshæðinni frá einni klukkustund til annarrar. Vað sem var fært getur verið of djúpt á bakaleiðinni.
- Yfirleitt er minnst í jökulám á morgnana.
- Þar sem áin er lygn er hún djúp.
- Farðu yfir í samfloti við annan bíl.
## Að aka yfir
- Notaðu fjórhjóladrifinn bíl með góðri veghæð.
- Veldu leiðina áður en þú ekur út í.
- Aktu skáhallt undan straumi.
- Haltu jöfnum hraða, 5 km/klst. Algengustu mistökin eru að aka of hratt.
- Ekki skipta um gír úti í ánni.
Hringdu í 112 ef einhver er í hættu.
## Opinberar upplýsingar
[Safetravel: akstur á hálendinu](https://safetravel.is/driving/summer/highland-driving/)
[Færð á vegum](https://umferdin.is)`,
  },
};
