import { defineTexts } from '../define-texts';

export const planner = defineTexts({
  en: {
    title: 'AI trip planner',
    signIn: 'Sign in to plan with AI',
    intro: 'Get a day-by-day plan with places, driving times and tips.',
    tripTitle: { one: '%{count} day in Iceland', other: '%{count} days in Iceland' },
    pace: { relaxed: 'Relaxed', normal: 'Normal', packed: 'Packed' },
    form: {
      tripHint:
        'New stops fit around your stays and tours. What is already in the trip stays as it is.',
      datesHint: 'Up to 21 days.',
      interests: 'Interests',
      noInterest: 'Choose at least one interest.',
      pace: 'Pace',
      paceHint: 'At most %{time} of driving a day.',
      startTown: 'Start and end',
      searchTowns: 'Search towns',
      noTownTitle: 'No town matches “%{query}”',
      noTownBody: 'Try the nearest town that a car can reach.',
      submit: 'Create plan',
    },
    progress: {
      title: 'Planning your days…',
      body: 'For a long trip this can take a few minutes. Keep Varða open.',
    },
    preview: {
      title: 'Your draft',
      mapLabel: 'Map of the planned route',
      showRoute: 'Show the whole route',
      stops: { one: '%{count} stop', other: '%{count} stops' },
      caution: 'AI tips can be wrong. Check roads, weather and opening hours before you go.',
      accept: 'Accept plan',
      discardTitle: 'Discard this plan?',
      keep: 'Keep it',
    },
    note: {
      start: 'You set off from here.',
      night: 'A good place to look for a bed tonight.',
      end: 'Back where you started.',
    },
    failure: {
      general: "Couldn't create a plan, try again",
      dailyLimit: 'You’ve made 10 plans today. You can make more after midnight, Iceland time.',
      town: 'A car can’t reach this town on these dates. Choose another start.',
      noSights: 'Too little is open around here on these dates. Try fewer days or another start.',
      outsideTrip: 'Choose dates within your trip.',
      tripFull: 'These days are already full. Try a faster pace or other dates.',
      hotelUnreachable:
        'Your vehicle can’t reach one of your stays on its date. Check its location or change the vehicle.',
      hotelWithoutLocation:
        'One of your stays has no location. Add it in the trip, then try again.',
    },
  },
  de: {
    title: 'KI-Reiseplaner',
    signIn: 'Melde dich an, um mit KI zu planen',
    intro: 'Du bekommst einen Plan für jeden Tag, mit Orten, Fahrzeiten und Tipps.',
    tripTitle: { one: '%{count} Tag in Island', other: '%{count} Tage in Island' },
    pace: { relaxed: 'Entspannt', normal: 'Normal', packed: 'Straff' },
    form: {
      tripHint:
        'Neue Stopps richten sich nach deinen Unterkünften und Touren. Was schon geplant ist, bleibt unverändert.',
      datesHint: 'Bis zu 21 Tage.',
      interests: 'Interessen',
      noInterest: 'Wähle mindestens ein Interesse.',
      pace: 'Tempo',
      paceHint: 'Höchstens %{time} Fahrt pro Tag.',
      startTown: 'Start und Ziel',
      searchTowns: 'Ort suchen',
      noTownTitle: 'Kein Ort passt zu „%{query}“',
      noTownBody: 'Versuch es mit dem nächsten Ort, der mit dem Auto erreichbar ist.',
      submit: 'Plan erstellen',
    },
    progress: {
      title: 'Deine Tage werden geplant …',
      body: 'Bei einer langen Reise kann das ein paar Minuten dauern. Lass Varða geöffnet.',
    },
    preview: {
      title: 'Dein Entwurf',
      mapLabel: 'Karte der geplanten Route',
      showRoute: 'Ganze Route zeigen',
      stops: { one: '%{count} Stopp', other: '%{count} Stopps' },
      caution: 'KI-Tipps können falsch sein. Prüfe vorher Straßen, Wetter und Öffnungszeiten.',
      accept: 'Plan übernehmen',
      discardTitle: 'Diesen Plan verwerfen?',
      keep: 'Behalten',
    },
    note: {
      start: 'Hier geht es los.',
      night: 'Ein guter Ort, um eine Unterkunft zu suchen.',
      end: 'Zurück am Ausgangspunkt.',
    },
    failure: {
      general: 'Der Plan konnte nicht erstellt werden, versuch es noch einmal',
      dailyLimit:
        'Du hast heute 10 Pläne erstellt. Nach Mitternacht isländischer Zeit geht es weiter.',
      town: 'Dieser Ort ist dann nicht mit dem Auto erreichbar. Wähle einen anderen Start.',
      noSights:
        'In dieser Gegend hat dann zu wenig geöffnet. Wähle weniger Tage oder einen anderen Start.',
      outsideTrip: 'Wähle Tage innerhalb deiner Reise.',
      tripFull: 'Diese Tage sind schon voll. Wähle ein höheres Tempo oder andere Tage.',
      hotelUnreachable:
        'Eine deiner Unterkünfte ist dann mit deinem Fahrzeug nicht erreichbar. Prüfe ihren Ort oder ändere das Fahrzeug.',
      hotelWithoutLocation:
        'Bei einer deiner Unterkünfte fehlt der Ort. Ergänze ihn in der Reise und versuch es noch einmal.',
    },
  },
  is: {
    title: 'Ferðaáætlun með gervigreind',
    signIn: 'Skráðu þig inn til að skipuleggja með gervigreind',
    intro: 'Fáðu áætlun fyrir hvern dag með stöðum, aksturstíma og ábendingum.',
    tripTitle: { one: '%{count} dagur á Íslandi', other: '%{count} dagar á Íslandi' },
    pace: { relaxed: 'Róleg', normal: 'Venjuleg', packed: 'Þétt' },
    form: {
      tripHint:
        'Nýir viðkomustaðir taka mið af gistingu og bókuðum ferðum. Það sem fyrir er helst óbreytt.',
      datesHint: 'Mest 21 dagur.',
      interests: 'Áhugamál',
      noInterest: 'Veldu að minnsta kosti eitt áhugamál.',
      pace: 'Dagskrá',
      paceHint: 'Mest %{time} í akstri á dag.',
      startTown: 'Upphaf og endir',
      searchTowns: 'Leita að bæ',
      noTownTitle: 'Enginn bær passar við „%{query}“',
      noTownBody: 'Prófaðu næsta bæ sem hægt er að aka til.',
      submit: 'Búa til áætlun',
    },
    progress: {
      title: 'Verið er að skipuleggja dagana…',
      body: 'Það getur tekið nokkrar mínútur fyrir langa ferð. Hafðu Vörðu opna.',
    },
    preview: {
      title: 'Drögin þín',
      mapLabel: 'Kort af leiðinni',
      showRoute: 'Sýna alla leiðina',
      stops: { one: '%{count} viðkomustaður', other: '%{count} viðkomustaðir' },
      caution:
        'Ábendingar gervigreindar geta verið rangar. Kannaðu færð, veður og opnunartíma áður en þú ferð.',
      accept: 'Nota áætlun',
      discardTitle: 'Henda þessari áætlun?',
      keep: 'Halda henni',
    },
    note: {
      start: 'Hér hefst ferðin.',
      night: 'Hér er gott að leita að gistingu fyrir nóttina.',
      end: 'Aftur á upphafsstað.',
    },
    failure: {
      general: 'Ekki tókst að búa til áætlun, reyndu aftur',
      dailyLimit:
        'Þú hefur búið til 10 áætlanir í dag. Þú getur búið til fleiri eftir miðnætti að íslenskum tíma.',
      town: 'Ekki er hægt að aka þangað þessa daga. Veldu annan upphafsstað.',
      noSights: 'Of fátt er opið á svæðinu þessa daga. Prófaðu færri daga eða annan upphafsstað.',
      outsideTrip: 'Veldu daga innan ferðarinnar.',
      tripFull: 'Þessir dagar eru þegar fullir. Prófaðu þéttari dagskrá eða aðra daga.',
      hotelUnreachable:
        'Ökutækið kemst ekki að einum gististaðnum þann dag. Athugaðu staðsetninguna eða skiptu um ökutæki.',
      hotelWithoutLocation:
        'Staðsetningu vantar á einn gististað. Bættu henni við í ferðinni og reyndu aftur.',
    },
  },
});
