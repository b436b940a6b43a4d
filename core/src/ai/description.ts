import { fold } from '../fold.ts';
import type { Language } from '../language.ts';

/** The permitted topics, matched against folded text. */
const TOPIC_PATTERNS: Record<Language, RegExp>[] = [
  // Classification and naming
  {
    en: /\b(is an?|are an?|species|family|genus|relat|member|(kind|type) of|name|called|known as|native|introduced|invasive|protected|national|perennial|annual|evergreen|shrub|tree|breed|mammal|\w*bird|insect|lichen|fung|seaweed|century|legend|saga)/,
    de: /\b(ist eine?|art(en)?|\w*familie|gattung|verwandt\w*|gehor(t|en)|namen?|genannt|heisst)\b|gewachs|heimisch|eingefuhrt|invasiv|geschutzt|national|jahrig|strauch|staude|baum|rasse|saugetier|vogel|insekt|flechte|jahrhundert|\bsage/,
    is: /tegund|aett\b|aettkvisl|\bskyld|nafn|kalla|nefn|innlend|flutt|ageng|frid(ad|ud)|thjod|fjolaer|einaer|runn[ia]|lyng|\btre\b|kyn\b|spendyr|fugl|skordyr|flett|\bold\b/,
  },
  // Appearance
  {
    en: /\b(white|black|gr[ae]y|red|reddish|orange|yellow|green|blue|purple|violet|pink|brown|silver|gold|dark|pale|colou?r|small|tiny|large|tall|low|short|narrow|broad|wide|round|oval|hexagon|shape|hair|hollow|stripe|spot|cluster|cushion|carpet|petal|leaflet|plumage|feather|beak|bill|wing|tail|fur|coat|antler|column|layer|(centi|kilo)?met(re|er)|[ck]?m|kg)(e?s|e?d|er|e?st|y|al|ful)?\b/,
    de: /weiss|schwarz|grau|\brot|orange|gelb|grun(e\w?)?\b|blau|violett|rosa|lila|braun|dunk|\bhell|farb|klein|gross|\bhoch|\bhohe|niedrig|kurz|schmal|breit|\brund|eckig|form|behaart|polster|teppich|blutenblatt|fieder|schnabel|flugel|schwanz|fell\b|geweih|saule|schicht|meter|\bcm\b/,
    is: /hvit|svart|svort|\bgra(r|tt|a|ir|um)?\b|raud|\w*gul|graen|\bbla(r|tt|a|ir|um)?\b|fjolubl|bleik|brun|dokk|\bljos|\blit|\bsma|\bstor|staers|\bha(r|tt|ir|vax\w*)?\b|\blag|stutt|\bmjo(r|tt|u|um)?\b|breid|hyrnd|strend|lodin|thuf|kronubl|fjadr|gogg|vaeng|stel\b|feld|studl|metr/,
  },
  // Habitat, life cycle and behaviour
  {
    en: /\b(grow|live|living|nest|bloom|flower(s|ing) (in|from)|ripen|spread|thriv|cover|occur|found|common|widespread|rare\b|habitat|inhabit|coloni|colony|migrat|arriv|spend|dive|diving|hunt|feeds? (\w+ )?on|graz|pollinat|burrow|chicks?\b|recover|gait|population|heath|meadow|soil|coast|shore|cliff|highland|arctic|sea\b|fjord|tide|bogs?\b)/,
    de: /wachs|\bleb(t|en)|nist|brut|\bbluh|\breif(t|en) (im|ab)|verbreit|gedeih|bedeck|uberzieh|\bkomm(t|en) .*vor\b|find(et|en)|haufig|selten|koloni|verbring|uberwinter|tauch|\bjag|frisst|fressen|ernahr|weide|bestaub|erhol|gangart|bestand|heide|wiese|boden|kuste|klippe|hochland|arktis|meer|fjord|\bebbe\b|\bmoor/,
    is: /\bvex|\bvax|\blif(a|ir)\b|verp|varp|blomstr|blomg|throskast|utbrei|dafn|\bthek|finn(st|ast|a)|algeng|sjaldgaef|byggd|\bdvel|\bkaf(a|ar)\b|\bveidir|naerist|\bbeit|stofn|\bung(a|ar)\b|\bflyg|gangteg|\bmo(a|um|lendi)\b|\bmel(ar|um)|jardveg|strond|fjor|bjarg|bjorg|halend|\bsjo\b|\bhaf(i|inu)\b|\bfird|\bmyr|hreid|\bmos[ia]/,
  },
  // Geology
  {
    en: /\b(rock|stone|lava|basalt|magma|mineral|crystal|silica|volcan|erupt|crater|ash\b|geotherm|glaci|ero[ds]|form|cool|carve|crack|deposit)/,
    de: /stein|fels|lava|kristall|vulkan|ausbruch|krater|asche|gletscher|erosion|entst[ae]|\bbilde|abkuhl|erstarr|ablager/,
    is: /berg|stein|klett|hraun|kvik|kristal|eldgos|eldfj|\bgig|jardhit|jokul|jokl|\brof|mynd|koln|storkn/,
  },
  // The identification itself
  {
    en: /\b(photo|image|picture|looks? like|resembl|similar|recogni|identif|distin|confus|mistak)/,
    de: /foto|\bbild|ahnel|ahnlich|erkenn|bestimm|typisch|verwechs/,
    is: /\blik(ist|jast|lega)|thekk|grein|einkenn/,
  },
];

/**
 * Whether `sentence` is about the classification, appearance, habitat or geology of a subject. Only
 * the words of `language` count, so Icelandic "rót" (root) does not pass as German "rot" (red).
 */
export function isDescriptiveSentence(sentence: string, language: Language): boolean {
  const folded = fold(sentence);
  return TOPIC_PATTERNS.some((patterns) => patterns[language].test(folded));
}
