import { defineTexts } from '../define-texts';

export const userData = defineTexts({
  en: {
    title: 'Your data',
    export: {
      title: 'Download my data',
      detail: 'One file, with links to your photos',
      tooMany: 'You’ve downloaded your data several times. Try again in an hour.',
    },
    deletion: {
      title: 'Delete account',
      summary: 'This deletes the account %{email} from our server and from this phone.',
      deleted: 'What is deleted',
      kept: 'Your stars stay in each place’s average, without your name. Offline maps stay on this phone.',
      keepCopy: 'Keep a copy first',
      photoLinks: 'Save your photos too: their links stop working once the account is deleted.',
      action: 'Delete my account',
      done: 'Your account has been deleted',
      signedOut: 'Sign in to delete your account',
    },
    groups: {
      profile: 'Your name, email address, settings and location',
      plans: 'Trips, saved places and forwarded bookings',
      contributions: 'Ratings, comments, photos and AI camera results',
      community: 'Friends, shared places, safety tracking and notifications',
    },
    confirm: {
      title: 'Delete your account for good?',
      body: 'This happens at once and can’t be undone.',
      action: 'Delete for good',
    },
    ownTrip: {
      title: 'Safety tracking is on',
      detail: 'Deleting your account ends it. Nobody is alerted if you don’t arrive.',
    },
    watchedTrip: {
      title: '%{name} relies on you as emergency contact',
      detail: 'You would get no alarm. We will tell them to choose someone else.',
    },
  },
  de: {
    title: 'Deine Daten',
    export: {
      title: 'Meine Daten herunterladen',
      detail: 'Eine Datei, mit Links zu deinen Fotos',
      tooMany: 'Du hast deine Daten schon mehrmals geladen. Versuch es in einer Stunde erneut.',
    },
    deletion: {
      title: 'Konto löschen',
      summary: 'Das Konto %{email} wird von unserem Server und von diesem Telefon gelöscht.',
      deleted: 'Das wird gelöscht',
      kept: 'Deine Sterne bleiben ohne deinen Namen im Durchschnitt der Orte. Offline-Karten bleiben auf diesem Telefon.',
      keepCopy: 'Vorher eine Kopie sichern',
      photoLinks:
        'Speichere auch deine Fotos: Nach dem Löschen funktionieren ihre Links nicht mehr.',
      action: 'Mein Konto löschen',
      done: 'Dein Konto wurde gelöscht',
      signedOut: 'Melde dich an, um dein Konto zu löschen',
    },
    groups: {
      profile: 'Name, E-Mail-Adresse, Einstellungen und Standort',
      plans: 'Reisen, gespeicherte Orte und weitergeleitete Buchungen',
      contributions: 'Bewertungen, Kommentare, Fotos und Ergebnisse der KI-Kamera',
      community: 'Freunde, geteilte Orte, Sicherheits-Tracking und Mitteilungen',
    },
    confirm: {
      title: 'Konto endgültig löschen?',
      body: 'Das geschieht sofort und lässt sich nicht rückgängig machen.',
      action: 'Endgültig löschen',
    },
    ownTrip: {
      title: 'Sicherheits-Tracking ist aktiv',
      detail: 'Mit dem Löschen endet es. Kommst du nicht an, wird niemand alarmiert.',
    },
    watchedTrip: {
      title: '%{name} verlässt sich auf dich als Notfallkontakt',
      detail: 'Du bekämst keinen Alarm mehr. Wir bitten die Person, jemand anderen zu wählen.',
    },
  },
  is: {
    title: 'Gögnin þín',
    export: {
      title: 'Sækja gögnin mín',
      detail: 'Ein skrá, með hlekkjum á myndirnar þínar',
      tooMany: 'Þú hefur sótt gögnin nokkrum sinnum. Reyndu aftur eftir klukkustund.',
    },
    deletion: {
      title: 'Eyða aðgangi',
      summary: 'Aðganginum %{email} verður eytt af netþjóni okkar og úr þessum síma.',
      deleted: 'Þessu verður eytt',
      kept: 'Stjörnurnar þínar haldast nafnlausar í meðaltali staðanna. Sótt kort verða áfram í símanum.',
      keepCopy: 'Taktu afrit fyrst',
      photoLinks:
        'Vistaðu líka myndirnar þínar: hlekkirnir hætta að virka þegar aðganginum er eytt.',
      action: 'Eyða aðganginum mínum',
      done: 'Aðganginum hefur verið eytt',
      signedOut: 'Skráðu þig inn til að eyða aðganginum',
    },
    groups: {
      profile: 'Nafn, netfang, stillingar og staðsetning',
      plans: 'Ferðir, vistaðir staðir og áframsendar bókanir',
      contributions: 'Einkunnir, umsagnir, myndir og greiningar snjallmyndavélar',
      community: 'Vinir, deildir staðir, öryggisvöktun og tilkynningar',
    },
    confirm: {
      title: 'Eyða aðganginum endanlega?',
      body: 'Þetta gerist strax og ekki er hægt að afturkalla það.',
      action: 'Eyða endanlega',
    },
    ownTrip: {
      title: 'Kveikt er á öryggisvöktun',
      detail: 'Henni lýkur ef þú eyðir aðganginum. Enginn fær viðvörun ef þú skilar þér ekki.',
    },
    watchedTrip: {
      title: '%{name} treystir á þig sem neyðartengilið',
      detail: 'Þú fengir enga viðvörun. Við biðjum viðkomandi að velja annan.',
    },
  },
});
