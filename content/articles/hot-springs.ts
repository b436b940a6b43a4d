import type { ArticleContent } from '@varda/core/articles/article';

export const hotSprings: ArticleContent = {
  slug: 'hot-springs',
  title: { en: 'Hot spring safety', de: 'Heiße Quellen', is: 'Hverir og laugar' },
  summary: {
    en: 'Scalding water and thin ground',
    de: 'Kochendes Wasser und dünner Boden',
    is: 'Brennheitt vatn og þunn skorpa',
  },
  body: {
    en: `> Bathe only where bathing is known to be safe. A scalding spring can look just like a bathing pool.
Water in geothermal fields is often 80 to 100 °C, and burns are common.
## Signs of a geothermal area
- Steam or bubbling water
- A smell of sulphur
- “Hver” in the name of the place
## On foot
- Stay on marked paths and behind fences.
- The crust can be thin: boiling water can lie just under grass or mud.
## Before you bathe
- Temperatures change, even in a well-known pool. Test the water carefully each time before you get in.
- Follow the signs on site.
## If someone is burned
Call 112 in an emergency, or if you are in doubt. For health advice that isn’t urgent, 1700 answers day and night.
## Official information
[Safetravel: hot spring safety](https://safetravel.is/blog/hot-spring-safety)
[Health advice by phone](tel:1700)`,
    de: `> Bade nur dort, wo Baden als sicher bekannt ist. Eine kochend heiße Quelle kann genauso aussehen wie ein Badebecken.
In Geothermalgebieten ist das Wasser oft 80 bis 100 °C heiß, und Verbrühungen sind häufig.
## So erkennst du ein Geothermalgebiet
- Dampf oder brodelndes Wasser
- Schwefelgeruch
- „Hver“ im Ortsnamen
## Zu Fuß
- Bleib auf markierten Wegen und hinter Absperrungen.
- Die Kruste kann dünn sein: Dicht unter Gras oder Schlamm kann kochendes Wasser liegen.
## Vor dem Baden
- Temperaturen ändern sich, auch in bekannten Becken. Prüfe das Wasser jedes Mal vorsichtig, bevor du hineinsteigst.
- Beachte die Schilder vor Ort.
## Bei einer Verbrühung
Ruf im Notfall und im Zweifel 112 an. Wenn es nicht dringend ist, bekommst du unter 1700 rund um die Uhr medizinischen Rat.
## Offizielle Informationen
[Safetravel: heiße Quellen](https://safetravel.is/blog/hot-spring-safety)
[Medizinischer Rat per Telefon](tel:1700)`,
    is: `> Baðaðu þig aðeins þar sem vitað er að það er óhætt. Brennheitur hver getur litið alveg eins út og baðlaug.
Vatn á jarðhitasvæðum er oft 80 til 100 °C og brunaslys eru algeng.
## Merki um jarðhitasvæði
- Gufa eða bullandi vatn
- Brennisteinslykt
- „Hver“ í örnefninu
## Á göngu
- Haltu þig á merktum stígum og farðu ekki yfir girðingar.
- Skorpan getur verið þunn: sjóðandi vatn getur leynst rétt undir grasi eða leir.
## Áður en þú ferð ofan í
- Hitastig breytist, líka í þekktum laugum. Kannaðu hitann varlega í hvert sinn.
- Fylgdu skiltum á staðnum.
## Ef einhver brennist
Hringdu í 112 í neyð eða ef þú ert í vafa. Ef erindið er ekki brýnt fæst heilbrigðisráðgjöf í síma 1700 allan sólarhringinn.
## Opinberar upplýsingar
[Safetravel: öryggi við hveri](https://safetravel.is/blog/hot-spring-safety)
[Heilbrigðisráðgjöf í síma](tel:1700)`,
  },
};
