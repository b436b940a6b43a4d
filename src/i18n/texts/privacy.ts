import { defineTexts } from '../define-texts';

// Keep consistent with docs/user/privacy.md.
export const privacy = defineTexts({
  en: {
    title: 'Privacy',
    summary:
      'Varða has no ads and no analytics. You can use the map, places, safety advice and 112 without an account.',
    permissions: 'Review permissions',
    account: {
      title: 'What we store',
      body: 'With an account, our server holds your email address, name and settings, and what you add: trips, saved places, friends, shares, ratings, photos and forwarded bookings.',
    },
    location: {
      title: 'Your location',
      body: 'Your phone reports its position only while safety tracking, location sharing or an earthquake radius is on, then also in the background if you allow it. All three start switched off. Our server keeps your latest position for 14 days, not a track. For a route, your phone sends its two ends, which we don’t store; in Navigate, one of them is your position.',
    },
    visibility: {
      title: 'Who sees what',
      body: 'Other travellers can find your display name, but not your email address. Ratings and photos of places are public, with that name. While you share your location, friends see it rounded to 1 km, for up to 24 hours. Your emergency contact sees your destination, and your exact last position only if you don’t check in; both also go to them by email. Trips and AI camera photos are private.',
    },
    ai: {
      title: 'AI features',
      body: 'Our server passes AI camera photos, planner requests and forwarded emails to the AI model that it is set up with. Stored photos keep no location or camera details.',
    },
    thirdParties: {
      title: 'Other services',
      body: 'Mapbox delivers the map, so it sees your IP address and the areas that you load. Its telemetry is off. Apple or Google take part in signing in only if you choose them.',
    },
    deletion: {
      title: 'Downloading and deleting your data',
      body: 'Signing out removes your data from this phone. In Settings you can download your data or delete your account. After that, only your stars remain, in each place’s anonymous average.',
    },
    operator: {
      title: 'Who is responsible for your data',
      body: 'Write to us to access, correct, transfer or delete your data, or to restrict or object to its use. You can also complain to a data protection authority.',
      contact: 'Email us',
    },
  },
  de: {
    title: 'Datenschutz',
    summary:
      'Varða hat keine Werbung und keine Nutzungsanalyse. Karte, Orte, Sicherheitshinweise und die 112 funktionieren ohne Konto.',
    permissions: 'Berechtigungen prüfen',
    account: {
      title: 'Was wir speichern',
      body: 'Mit einem Konto liegen auf unserem Server deine E-Mail-Adresse, dein Name, deine Einstellungen und was du hinzufügst: Reisen, gespeicherte und geteilte Orte, Freunde, Bewertungen, Fotos und weitergeleitete Buchungen.',
    },
    location: {
      title: 'Dein Standort',
      body: 'Dein Telefon meldet seinen Standort nur, solange Sicherheits-Tracking, Standortfreigabe oder ein Erdbeben-Umkreis aktiv ist, dann mit deiner Erlaubnis auch im Hintergrund. Alle drei sind anfangs aus. Unser Server speichert den letzten Standort 14 Tage lang, keinen Verlauf. Für eine Route sendet dein Telefon Start und Ziel, die wir nicht speichern; beim Navigieren ist der Start dein Standort.',
    },
    visibility: {
      title: 'Wer was sieht',
      body: 'Andere Reisende finden deinen Anzeigenamen, aber nicht deine E-Mail-Adresse. Bewertungen und Fotos von Orten sind unter diesem Namen öffentlich. Solange du deinen Standort teilst, sehen Freunde ihn auf 1 km gerundet, bis zu 24 Stunden lang. Dein Notfallkontakt sieht dein Ziel und nur dann deinen genauen letzten Standort, wenn du dich nicht meldest; beides erhält er auch per E-Mail. Reisen und Fotos der KI-Kamera sind privat.',
    },
    ai: {
      title: 'KI-Funktionen',
      body: 'Unser Server gibt Fotos der KI-Kamera, Anfragen an den Planer und weitergeleitete E-Mails an das KI-Modell weiter, mit dem er eingerichtet ist. Gespeicherte Fotos enthalten keine Orts- oder Kameradaten.',
    },
    thirdParties: {
      title: 'Andere Dienste',
      body: 'Mapbox liefert die Karte und sieht dabei deine IP-Adresse und die Gebiete, die du lädst. Die Telemetrie ist aus. Apple oder Google sind nur an der Anmeldung beteiligt, wenn du sie wählst.',
    },
    deletion: {
      title: 'Daten herunterladen und löschen',
      body: 'Beim Abmelden werden deine Daten von diesem Telefon entfernt. In den Einstellungen kannst du sie herunterladen oder dein Konto löschen. Danach bleiben nur deine Sterne im anonymen Durchschnitt der Orte.',
    },
    operator: {
      title: 'Wer für deine Daten verantwortlich ist',
      body: 'Schreib uns, wenn du Auskunft über deine Daten möchtest, sie berichtigen, übertragen oder löschen lassen willst oder ihre Verarbeitung einschränken oder ihr widersprechen möchtest. Du kannst dich auch bei einer Datenschutzbehörde beschweren.',
      contact: 'E-Mail an uns schreiben',
    },
  },
  is: {
    title: 'Persónuvernd',
    summary:
      'Í Vörðu eru hvorki auglýsingar né notkunarmælingar. Kortið, staðir, öryggisráð og 112 virka án aðgangs.',
    permissions: 'Skoða heimildir appsins',
    account: {
      title: 'Það sem við geymum',
      body: 'Ef þú ert með aðgang geymir netþjónninn okkar netfangið þitt, nafn og stillingar og það sem þú bætir við: ferðir, vistaða og deilda staði, vini, einkunnir, myndir og áframsendar bókanir.',
    },
    location: {
      title: 'Staðsetningin þín',
      body: 'Síminn sendir staðsetningu aðeins á meðan kveikt er á öryggisvöktun, deilingu staðsetningar eða radíus fyrir jarðskjálfta, þá líka í bakgrunni ef þú leyfir. Slökkt er á öllu þessu í upphafi. Netþjónninn geymir síðustu staðsetningu í 14 daga en ekki feril. Til að finna leið sendir síminn upphaf hennar og endi, sem við geymum ekki; þegar þér er vísað til vegar er upphafið staðsetningin þín.',
    },
    visibility: {
      title: 'Hver sér hvað',
      body: 'Aðrir ferðalangar geta fundið birtingarnafnið þitt en ekki netfangið. Einkunnir og myndir af stöðum eru opinberar undir því nafni. Á meðan þú deilir staðsetningu sjá vinir hana með 1 km nákvæmni í allt að 24 klukkustundir. Neyðartengiliðurinn sér áfangastaðinn, en nákvæma síðustu staðsetningu aðeins ef þú lætur ekki vita af þér; hann fær hvort tveggja líka í tölvupósti. Ferðir og myndir úr snjallmyndavélinni eru einkamál.',
    },
    ai: {
      title: 'Gervigreind',
      body: 'Netþjónninn okkar sendir myndir úr snjallmyndavélinni, beiðnir um ferðaáætlun og áframsendan póst til gervigreindarlíkansins sem hann notar. Vistaðar myndir geyma engar upplýsingar um staðsetningu eða myndavél.',
    },
    thirdParties: {
      title: 'Önnur þjónusta',
      body: 'Kortið kemur frá Mapbox, sem sér því IP-töluna þína og svæðin sem þú sækir. Slökkt er á fjarmælingum þess. Apple og Google koma aðeins að innskráningu ef þú velur það.',
    },
    deletion: {
      title: 'Að sækja gögn og eyða þeim',
      body: 'Við útskráningu hverfa gögnin þín úr þessum síma. Í stillingum geturðu sótt þau eða eytt aðganginum. Eftir það lifa aðeins stjörnurnar þínar í nafnlausu meðaltali hvers staðar.',
    },
    operator: {
      title: 'Hver ber ábyrgð á gögnunum þínum',
      body: 'Skrifaðu okkur til að fá aðgang að gögnunum þínum, láta leiðrétta þau, flytja eða eyða þeim, eða til að takmarka vinnslu þeirra eða andmæla henni. Þú getur líka kvartað til persónuverndaryfirvalda.',
      contact: 'Senda okkur tölvupóst',
    },
  },
});
