// All patterns match folded text: lower case, no accents, and þ, ð, æ, ß as th, d, ae, ss.
// Each language has five groups: edibility, food and drink, medicine, safety, contact.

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
  /speise|trink|getrunken|getrank|schmack|schmeck|lecker|kostlich|delikatess|nasch|probier|schluck|ernte|durst/,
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
  /sult[au]|krydd|\bsup(a|u|ur)\b|seydi|graut|\bbraud|\bsod(in|inn|id|nar|nir)\b|\bsjoda\b|steik|\belda(d\w*)?\b|\bhra(tt|ar|ir)?\b|uppskrift/,
  /laekn|\blyf|\bo?holl|heilsu|heilnaem|graedandi|\bhosta\b|\bkvef/,
  /orugg|oryggi|haettu|\bhaetta\b|\bohaett|\bskad|\boskad|meinlaus|eitr|eitur|banvaen|saklaus|ertandi|ofnaem/,
  /\b(ogn|ottast|gaef(ur|ir|ar|t)?|spak(ur|ir|t))\b|ahyggj|\b(bit|sting|raedst|radast|meid)\w* (\w+ )?(ekki|aldrei)|\bmein\b/,
  /snert|\bklappa\b|handfjatl|\btin(a|d|t|dir|dar)\b|nalgast|\bbada (sig|ser)\b|\btil bada\b|\bkoma vid\b/,
];

export const CLAIM_PATTERNS = [...ENGLISH_PATTERNS, ...GERMAN_PATTERNS, ...ICELANDIC_PATTERNS];

/** Words that match a claim pattern by coincidence. They are removed before matching. */
export const FALSE_POSITIVE_PATTERN =
  /\b(endangered|least concern|charm\w*|harmon\w*|(in)?credibl[ey]|gefahrdet\w*|ungefahr|utrymingarhaettu|(af|i|tilheyrir) aett|entfernte\w*|gespeiste?\w*|zylindern|melt(s|ed|ing|water)?)\b/g;
