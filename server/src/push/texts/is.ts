import { EMERGENCY_NUMBER_FROM_ABROAD } from '@varda/core/emergency';
import { inLanguage } from '@varda/core/language';
import { formatDestination, formatInstant, formatLastFix, type PushTexts } from './push-texts.ts';

const formatTime = (instant: string): string =>
  `${formatInstant(instant, 'is-IS')} að íslenskum tíma`;

// Personal and place names appear only where the nominative case is correct.
export const is: PushTexts = {
  quake: ({ magnitude, location, time }) => ({
    title: `Jarðskjálfti M${magnitude.toFixed(1).replace('.', ',')}`,
    body: `${inLanguage(location, 'is')}, ${formatTime(time)}`,
  }),
  friend_request: ({ senderName }) => ({
    title: 'Vinabeiðni',
    body: `${senderName} vill verða vinur þinn.`,
  }),
  friend_accepted: ({ senderName }) => ({
    title: 'Nýr vinur',
    body: `${senderName} samþykkti beiðnina þína.`,
  }),
  place_shared: ({ senderName, placeName, note }) => ({
    title: `${senderName} deildi stað`,
    body: note ? `${inLanguage(placeName, 'is')}: ${note}` : inLanguage(placeName, 'is'),
  }),

  safety_notice_opened: ({ contactName, destName }) => ({
    title: `${contactName} hefur séð ferðina þína`,
    body: `Tengiliðurinn veit hvert þú ert að fara: ${destName}.`,
  }),
  safety_overdue: ({ contactName, destName, alertAt }) => ({
    title: 'Er allt í lagi? Láttu vita af þér núna',
    body:
      contactName === null
        ? `Komutíminn er liðinn (áfangastaður: ${destName}). Þú ert ekki með neyðartengilið, svo enginn fær viðvörun.`
        : `Komutíminn er liðinn (áfangastaður: ${destName}). Ef þú lætur ekki vita fær ${contactName} viðvörun ${formatTime(alertAt)}.`,
  }),
  safety_contact_notified: ({ contactName }) => ({
    title: `Viðvörun var send tengiliðnum þínum (${contactName})`,
    body: 'Láttu vita ef allt er í lagi. Hringdu í 112 ef þú þarft hjálp.',
  }),
  safety_contact_lost: ({ destName }) => ({
    title: 'Veldu annan neyðartengilið',
    body: `Tengiliður ferðarinnar (áfangastaður: ${destName}) er ekki lengur tiltækur. Enginn fær viðvörun fyrr en þú velur annan í Vörðu.`,
  }),
  safety_arrived: ({ destName }) => ({
    title: `Þú ert á áfangastað: ${destName}`,
    body: 'Öryggisvöktun er lokið. Kveiktu aftur á henni ef þú heldur áfram.',
  }),

  safety_started: ({ travellerName, destName, expectedArrival }) => ({
    title: `${travellerName} valdi þig sem neyðartengilið`,
    body: `Áfangastaður: ${destName}. Áætluð koma ${formatTime(expectedArrival)}.`,
    mailParagraphs: [
      `Ef ${travellerName} hefur ekki látið vita af sér 45 mínútum síðar færðu viðvörun í appinu og í tölvupósti, með síðustu þekktu staðsetningu. Varða kallar ekki út björgunarsveitir: það kæmi í þinn hlut.`,
      `Opnaðu ferðina undir „Öryggi“ í Vörðu svo að ${travellerName} viti að þú hafir séð hana. Ekki er hægt að vekja lokað iPhone-app, svo fylgstu með tölvupóstinum.`,
    ],
  }),
  safety_alert: (data) => {
    const lastFix = formatLastFix(data, formatTime);
    return {
      title: `${data.travellerName} hefur ekki látið vita af sér`,
      body: `Áfangastaður: ${data.destName}, áætluð koma ${formatTime(data.expectedArrival)}. ${lastFix ? `Síðasta staðsetning: ${lastFix}.` : 'Engin staðsetning er þekkt.'}`,
      mailParagraphs: [
        `Áfangastaður: ${formatDestination(data)}`,
        'Ástæðan gæti einfaldlega verið sambandsleysi eða tóm rafhlaða.',
        '1. Hringdu eða sendu skilaboð.',
        `2. Ef enginn svarar skaltu hringja í 112, eða ${EMERGENCY_NUMBER_FROM_ABROAD} frá útlöndum, og lesa upp upplýsingarnar hér að ofan.`,
        'Varða hefur ekki kallað út björgunarsveitir. Við skrifum aftur ef viðkomandi lætur vita af sér.',
      ],
    };
  },
  safety_all_clear: ({ travellerName, destName, expectedArrival, action, checkedInAt }) => {
    const outcome = {
      arrive: `Er á áfangastað: ${destName}.`,
      auto_arrive: `Síminn er kominn á áfangastað: ${destName}.`,
      extend: `Enn á leiðinni (áfangastaður: ${destName}), áætluð koma nú ${formatTime(expectedArrival)}.`,
      cancel: `Vöktun var hætt (áfangastaður: ${destName}).`,
    }[action];
    return {
      title: `Viðvörun aflétt: ${travellerName} lét vita af sér`,
      body: `${outcome} Tilkynnt: ${formatTime(checkedInAt)}. Ef þú hringdir í 112 skaltu láta vita þar.`,
    };
  },
  safety_ended: ({ travellerName, destName, hasArrived }) => ({
    title: `${travellerName} ${hasArrived ? 'er á áfangastað' : 'hætti vöktun'}`,
    body: `Ferðin (áfangastaður: ${destName}) er ekki lengur vöktuð.`,
  }),
  safety_released: ({ travellerName, destName, hadAlarm }) => ({
    title: `${travellerName} er ekki lengur með þig sem neyðartengilið`,
    body: `Þú færð ekki frekari fréttir af ferðinni (áfangastaður: ${destName}).${hadAlarm ? ' Viðvöruninni hefur ekki verið aflétt: ekkert hefur heyrst síðan hún var send.' : ''}`,
  }),

  safety_traveller_deleted: ({ expectedArrival, alarmState }) => {
    const outcome = {
      none: 'Þú færð enga viðvörun vegna þessarar ferðar.',
      open: `Viðvöruninni hefur ekki verið aflétt: ekkert hefur heyrst síðan hún var send. Ef þú nærð ekki í viðkomandi skaltu hringja í 112, eða ${EMERGENCY_NUMBER_FROM_ABROAD} frá útlöndum.`,
      cleared:
        'Viðkomandi lét vita af sér eftir viðvörunina. Ef þú hringdir í 112 skaltu láta vita þar.',
    }[alarmState];
    return {
      title: 'Ferð vinar þíns er ekki lengur vöktuð',
      body: `Ferðalangurinn sem áætlaði komu ${formatTime(expectedArrival)} hefur eytt aðganginum sínum í Vörðu. ${outcome}`,
    };
  },
  account_deleted: () => ({
    title: 'Aðgangi var eytt',
    body: 'Tilkynningar sem tengdust honum hafa verið fjarlægðar.',
  }),
};
