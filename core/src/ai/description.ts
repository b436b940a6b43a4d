import { fold } from '../fold.ts';

/** The permitted topics, matched against folded text. Each is in English, German and Icelandic. */
const TOPIC_PATTERNS = [
  // Classification and naming
  /\b(is an?|are an?|species|family|genus|relat|member|(kind|type) of|name|called|known as|native|introduced|invasive|protected|national|perennial|annual|evergreen|shrub|tree|breed|mammal|\w*bird|insect|lichen|fung|seaweed|century|legend|saga)/,
  /\b(ist eine?|art(en)?|\w*familie|gattung|verwandt\w*|gehor(t|en)|namen?|genannt|heisst)\b|gewachs|heimisch|eingefuhrt|invasiv|geschutzt|national|jahrig|strauch|staude|baum|rasse|saugetier|vogel|insekt|flechte|jahrhundert|\bsage/,
  /tegund|aett\b|aettkvisl|\bskyld|nafn|kalla|nefn|innlend|flutt|ageng|frid(ad|ud)|thjod|fjolaer|einaer|runn[ia]|lyng|\btre\b|kyn\b|spendyr|fugl|skordyr|flett|\bold\b/,
  // Appearance
  /\b(white|black|gr[ae]y|red|reddish|orange|yellow|green|blue|purple|violet|pink|brown|silver|gold|dark|pale|colou?r|small|tiny|large|tall|low|short|narrow|broad|wide|round|oval|hexagon|shape|hair|hollow|stripe|spot|cluster|cushion|carpet|petal|leaflet|plumage|feather|beak|bill|wing|tail|fur|coat|antler|column|layer|(centi|kilo)?met(re|er)|[ck]?m|kg)(e?s|e?d|er|e?st|y|al|ful)?\b/,
  /weiss|schwarz|grau|\brot|orange|gelb|grun(e\w?)?\b|blau|violett|rosa|lila|braun|dunk|\bhell|farb|klein|gross|\bhoch|\bhohe|niedrig|kurz|schmal|breit|\brund|eckig|form|behaart|polster|teppich|blutenblatt|fieder|schnabel|flugel|schwanz|fell\b|geweih|saule|schicht|meter|\bcm\b/,
  /hvit|svart|svort|\bgra(r|tt|a|ir|um)?\b|raud|\w*gul|graen|\bbla(r|tt|a|ir|um)?\b|fjolubl|bleik|brun|dokk|\bljos|\blit|\bsma|\bstor|staers|\bha(r|tt|ir|vax\w*)?\b|\blag|stutt|\bmjo(r|tt|u|um)?\b|breid|hyrnd|strend|lodin|thuf|kronubl|fjadr|gogg|vaeng|stel\b|feld|studl|metr/,
  // Habitat, life cycle and behaviour
  /\b(grow|live|living|nest|bloom|flower(s|ing) (in|from)|ripen|spread|thriv|cover|occur|found|common|widespread|rare\b|habitat|inhabit|coloni|colony|migrat|arriv|spend|dive|diving|hunt|feeds? (\w+ )?on|graz|pollinat|burrow|chicks?\b|recover|gait|population|heath|meadow|soil|coast|shore|cliff|highland|arctic|sea\b)/,
  /wachs|\bleb(t|en)|nist|brut|\bbluh|\breif(t|en) (im|ab)|verbreit|gedeih|bedeck|uberzieh|\bkomm(t|en) .*vor\b|find(et|en)|haufig|selten|koloni|verbring|uberwinter|tauch|\bjag|frisst|fressen|ernahr|weide|bestaub|erhol|gangart|bestand|heide|wiese|boden|kuste|klippe|hochland|arktis|meer/,
  /\bvex|\bvax|\blif(a|ir)\b|verp|varp|blomstr|blomg|throskast|utbrei|dafn|\bthek|finn(st|ast|a)|algeng|sjaldgaef|byggd|\bdvel|\bkaf(a|ar)\b|\bveidir|naerist|\bbeit|stofn|\bung(a|ar)\b|\bflyg|gangteg|\bmo(a|um|lendi)\b|\bmel(ar|um)|jardveg|strond|fjor|bjarg|bjorg|halend|\bsjo\b|\bhaf(i|inu)\b/,
  // Geology
  /\b(rock|stone|lava|basalt|magma|mineral|crystal|silica|volcan|erupt|crater|ash\b|geotherm|glaci|ero[ds]|form|cool|carve|crack|deposit)/,
  /stein|fels|lava|kristall|vulkan|ausbruch|krater|asche|gletscher|erosion|entst[ae]|\bbilde|abkuhl|erstarr|ablager/,
  /berg|klett|hraun|kvik|kristal|eldgos|eldfj|\bgig|jardhit|jokul|jokl|\brof|mynd|koln|storkn/,
  // The identification itself
  /\b(photo|image|picture|looks? like|resembl|similar|recogni|identif|distin|confus|mistak)/,
  /foto|\bbild|ahnel|ahnlich|erkenn|bestimm|typisch|verwechs/,
  /\blik(ist|jast|lega)|thekk|grein|einkenn/,
];

/** Whether `sentence` is about the classification, appearance, habitat or geology of a subject. */
export function isDescriptiveSentence(sentence: string): boolean {
  const folded = fold(sentence);
  return TOPIC_PATTERNS.some((pattern) => pattern.test(folded));
}
