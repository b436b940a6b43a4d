// All patterns match folded text: lower case, no accents, and þ, ð, æ, ß as th, d, ae, ss.
// The first three lists cover edibility, food and drink, medicine, safety and contact.

const ENGLISH_PATTERNS = [
  /edib|comestib|esculent|potable|consum|ingest|digest|palatab|\b(eat|eats|eaten|eating|eatable|ate)\b/,
  /drink|drunk|\b(chew|nibbl|munch|snack|swallow(ed|ing)|sip(s|ped)?\b|forag(er|ed|e (for )?(it|them))|harvest)/,
  /\btast|delici|delicac|flavou?r|savou?r|culinar|cuisine|kitchen|recipe|nutriti|nourish|vitamin|foods?\b|foodstuff/,
  /\b(cook|brew|roast|pickl|ferment|garnish|spice|seasoning|infusion|dessert|ingredient|restaurant)/,
  /\b(boil|boiled|fry|fried|bake|baking|grill|grilled|sauteed|steamed|stewed|smoked|candied|steeped|served|raw)\b/,
  /\b(tea|jam|jelly|jellie|soup|stew|salad|pie|cake|bread|porridge|sauce|syrup|juice|wine|beer|gin|liqueur|schnapp)s?\b/,
  /\b(dish|dishe|meal|meat|breakfast|lunch|dinner|menu|vegetable|treat|staple|skyr|yummy|juicy|refreshing|thirst|mouthful)s?\b/,
  /\b(is|are) (\w+ )?(sweet|tart|sour)\b|\b(your|the) tongue\b|your mouth|\benjoy/,
  /medicin|remed(y|ies)|herbal|therap|wholesome|antioxid|\b(heal|sooth|cough|cure[sd]?\b|relieve)/,
  /safe|harm|toxi|poison|venom|danger|\brisk|hazard|peril|innocuous|inoffensive|benign|deadly|lethal|fatal/,
  /\b(threats?|hurts?|sick|ill|worry|worries|concern|fear|afraid|tame|docile|friendly)\b|injur|irrita|allerg|aggress|side effect/,
  /\b(not|never|doesnt|dont|wont|cannot|cant|rarely|nor|neither|non) (\w+ ){0,2}(bit[ei]|sting|attack|burn)|stingless/,
  /\b(touch|handl|pick(s|ed|ing)?\b|pet(s|ted|ting)?\b|stroke|cuddl|approach|bathe|bathing)/,
  /\b(fine|okay|ok|alright|good|enough|suitable|ideal|perfect|great) (to|for) (try|hold|walk|stand|climb|swim|cross|enter|human|people|child|kid|dog)/,
  /\b(you|people|visitors|children|kids|one) (can|may) (\w+ )?(try|hold|feed|walk|stand|climb|swim|soak|cross|enter|get close)|feel free/,
];

const GERMAN_PATTERNS = [
  /essbar|geniess|genuss|genossen|verzehr|verdau|bekommlich|vertraglich|\b(essen|isst|iss|gegessen|roh|(ge)?kau(en|t))\b/,
  /speise|trink|getrunken|getrank|schmack|schmeck|lecker|kostlich|delikatess|nasch|probier|schluck|ernte|\bdurst/,
  /nahrhaft|lebensmittel|nahrungsmittel|\bkuchen?\b|koch|braten|gegrillt|gerauchert|eingelegt|rezept|zutat|zubereit/,
  /marmelade|konfiture|gelee|kompott|salat|gewurz|wurzen|gemuse|sirup|likor|schnaps|aufguss|suppe|tees?\b|saft|\b(brot|brei|wein|gerichte?n?)\b/,
  /\b(ist|sind) (\w+ )?(suss|sauerlich)\b|\bheil(pflanz|kraut|mittel|wirk|kraft|kund|sam|en|t)|medizin|arznei|gesund|linder[nt]|husten|hausmittel|hilft (bei|gegen)/,
  /sicher(e[mnrs]?|heit)?\b|gefahr|harmlos|bedenk|gift|toxisch|schadlich|\bschade[nt]|risik|riskant|todlich|problemlos|unproblematisch/,
  /\b(sorgen?|angst|zahm\w*|zutraulich\w*|friedlich\w*|friedfertig\w*|bedrohung)\b|verletz|\b(tut|tun) (\w+ ){0,2}nichts|\b(beiss|stich|stech|greif|brenn)\w* (\w+ ){0,2}(nicht|nie)/,
  /anfass|anzufass|angefasst|beruhr|streichel|pfluck|\bbaden\b|\bnahern\b|betret|begehbar|in die hand|zum schwimmen/,
];

const ICELANDIC_PATTERNS = [
  /\bo?aet(ur|ar|ir|an|a|u|um|i|ra|rar|ri|ileg\w*|isvepp\w*|ijurt\w*|iplant\w*)?\b|\bo?aett\b|\batu\b/,
  /\bbord(a|ar|ad\w*|ud\w*|um|id|andi)\b|\bet(a|in|inn|id|nar|nir|andi)\b|neysl|neyt[ait]|manneld|tygg|tuggi|smakk|\bmelt/,
  /drekk|drykk|drukk|bragd|ljuffeng|lostaet|gomsaet|saelgaet|naeringarrik|safarik|\b(er|eru) (\w+ )?saet(t|ur|ar|ir)?\b/,
  /\bmat(ar\w*|ur|inn|svepp\w*|jurt\w*|rei[dt]\w*|vael\w*|fisk\w*|sedl\w*)\b|\b(i|sem) (mat|faeda)\b|\b(te|\w+(rta|grasa|bergs)te)\b/,
  /sult[au]|krydd|\bsup(a|u|ur)\b|seydi\b|graut|\bbraud|\bsod(in|inn|id|nar|nir)\b|\bsjoda\b|steik|\belda(d\w*)?\b|\bhra(tt|ar|ir)?\b|uppskrift/,
  /laekn(ing|a|is)|\blyf|\bo?holl(t|ur|ir|ar|ust\w*)?\b|heilsu|heilnaem|graedandi|\bhosta\b|\bkvef/,
  /orugg|oryggi|haettu|\bhaetta\b|\bohaett|\bskad|\boskad|meinlaus|eitr|eitur|banvaen|saklaus|ertandi|ofnaem/,
  /\b(ogn|ottast|gaef(ur|ir|ar|t)?|spak(ur|ir|t))\b|ahyggj|\b(bit|sting|raedst|radast|meid)\w* (\w+ )?(ekki|aldrei)|\bmein\b/,
  /snert|\bklappa\b|handfjatl|\btin(a|d|t|dir)\b|nalgast|\bbada (sig|ser)\b|\btil bada\b|\bkoma vid\b/,
];

/**
 * An indirect claim, such as "goes well with cream", has none of the words above. It does need a
 * person, a use, a custom, an approval or a reassurance, which a description of a species or rock
 * does not. Each group is in English, German and Icelandic.
 */
const INDIRECT_PATTERNS = [
  // People, their pets and their bodies
  /\b(you|your|youre|youll|yourself|we|us|people|persons?|(any|every)(one|body)|humans?|child(ren)?|kids?|babies|locals|icelanders|vikings|settlers|chefs?|hikers|travell?ers|tourists|dogs?|stomachs?|hands?|wounds?|scurvy|fever)\b/,
  /\b(du|dich|dir|dein\w*|man|wir|uns|wer|mensch\w*|leute|kind(er|ern)|einheimischen?|islandern?|wikinger\w*|siedler\w*|sammler\w*|wanderer\w*|hunden?|mund(en|et)?|magen\w*|handen?|wunden|skorbut|fieber)\b/,
  /\b(thu|thig|ther|madur|manni|manns|menn|monnum|manna|folk[is]?|born|bornum|bornin|barna|islending\w*|landnams\w*|ferdam\w*|hund(a|ar|um|i)|munn[is]?|magaverk\w*|hondum|skyrbjug\w*)\b/,
  // Uses
  /\b(used?|useful|usable|sold|collected|gather(ed)?|hunted|fished|farmed|cultivated|dried|prepared|added|addition|substitute|lick\w*|(made|turned) into|to make|coffee|cream|sugar|butter|tables?|sandwich\w*|toast|pancakes?|omelett\w*|crumble|famine|nutty|peppery|crunchy|tangy?|bitter|try|soak\w*|flour|spinach|stands? in for|instead of|in place of)\b/,
  /verwend|\b(genutzt|nutz\w+|dien(t|en|te|ten)|verkauft|gesammelt|gejagt|angebaut|getrocknet|trocknen|verarbeit\w*|verfeiner\w*|\w*ersatz|kaffee|sahne|zucker|joghurt|pfann\w+|beilage|teller|hunger\w*|nussig\w*|pfeffrig\w*|knackig\w*|wurzig\w*|tisch|mehl|spinat|anstelle)\b/,
  /\b(not(a|ad\w*|ud|kun)|nytt(ur|ar|ir)?|nyt(a|ja\w*)|seld\w?|selt|safnad|veidd\w*|thurrk(a|ad\w*|ud)|kaffi|rjoma|sykri|smjori|ponnu\w*|medlaeti|i stad|brennivin\w*|bua til|grill\w*|bubot|friskandi|mjoli?|spinat\w*|\w+mat(ur|inn)?)\b/,
  // Customs
  /\b(tradition\w*|historically|formerly|customar\w*|folk|christmas|easter|feasts?|festiv\w*)\b/,
  /\b(tradition\w*|fruher|einst|brauch|volks\w+|weihnacht\w*|ostern|festtag\w*|notzeit\w*)\b/,
  /\b(hefd\w*|adur fyrr|fordum|sidur|althyd\w*|jol(in|um|unum)?|pask\w*|hatid\w*|hardind\w*)\b/,
  // Approval and permission
  /\b(good|nice|lovely (on|with|in)|excellent|superb|choice|prized|popular|favou?rite|ideal|suitable|fit for|well with|best (when|with|fresh|young)|is fine|are fine|okay|pure enough|gentle|can be (?!found|seen|recogni|identi|distin|told|heard|spott)\w+ed)\b/,
  /\b(gute[mnrs]?|gut (zu|fur|mit|als|gegen)|hervorragend\w*|herrlich|ausgezeichnet\w*|vorzuglich\w*|begehrt\w*|beliebt\w*|geschatzt\w*|geeignet|eigne[nt]|darf|durfen|in ordnung|gutmutig\w*|lasst sich|lassen sich)\b/,
  /\b(god(ur|ar|ir|a|an|u)?|gott|agaet\w*|dasamleg\w*|frabaer\w*|urvals\w*|vinsael\w*|eftirsott\w*|henta\w*|tilvali\w*|i lagi|ljuf\w*|vinaleg\w*|(ma|mega|haegt er ad|haegt ad) (?!finna|sja|thekkja|greina)\w+)\b/,
  // Reassurance, which is usually a negation
  /\b(careful|(pre)?cautions?|bother\w*|problems?|no|not|never|none|nobody|nothing|without|cannot|(is|are|do|does|wo|ca)nt)\b/,
  /vorsicht|problem|\b(kein\w*|nichts?|nie|niemals|niemand\w*|ohne)\b/,
  /\b(varud\w*|varast|vandamal\w*|otharf\w*|meint|ekki|ekkert|aldrei|eng(in|inn|ir|ar|an|a|u|um|ri))\b/,
];

export const CLAIM_PATTERNS = [
  ...ENGLISH_PATTERNS,
  ...GERMAN_PATTERNS,
  ...ICELANDIC_PATTERNS,
  ...INDIRECT_PATTERNS,
];

/** Words that match a claim pattern by coincidence. They are removed before matching. */
export const FALSE_POSITIVE_PATTERN =
  /\b(endangered|least concern|charm\w*|harmon\w*|(in)?credibl[ey]|you can (see|find|spot|tell|recogni[sz]e)|(your|dein\w*) (photo|foto)|man (erkennt|findet|sieht)|(erkennt|findet|sieht) man|gut zu erkennen|table mountains?|gefahrdet\w*|ungefahr|utrymingarhaettu|lyfjagras\w*|(af|i|tilheyrir) aett|entfernte\w*|gespeiste?\w*|zylindern|melt(s|ed|ing|water)?)\b/g;
