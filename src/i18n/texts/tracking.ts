import { defineTexts } from '../define-texts';

export const tracking = defineTexts({
  en: {
    title: 'Safety tracking',
    setUp: 'Track a drive or hike',
    summary: 'A friend is alerted if you don’t arrive',
    explanation:
      'Say where you are going and by when. If you don’t check in, a friend gets an alarm with your last position.',
    signIn: 'Sign in for safety tracking',
    signInAgain: 'Sign in again to check in',
    off: 'Tracking is off',
    start: 'Start tracking',
    arrive: "I've arrived",
    extend: 'Extend +30 min',
    needHelp: 'Need help? Call 112',
    icelandTime: '%{time}, Iceland time',
    yourContact: 'Your contact',
    positionSent: 'Last position sent',
    noPositionSent: 'No position sent yet',
    countdown: { remaining: 'Expected in', late: 'Past the expected time by' },
    phase: {
      failed: 'Tracking didn’t start',
      unsent: 'Check-in not sent yet',
      unconfirmed: 'Not protected yet',
      noContact: 'You have no emergency contact',
      alerted: 'An alarm was sent to your contact',
      alertDue: 'The alarm time has passed',
      overdue: 'Are you all right? Check in now',
      protected: 'Tracking is on',
    },
    phaseDetail: {
      unsent:
        'Until it gets through, the alarm time stays %{time}. Find signal and keep Varða open.',
      unconfirmed:
        'Your trip hasn’t got through. Varða keeps trying. Find signal before you set off.',
      noContact: 'Your contact is no longer available. Nobody is alerted until you choose another.',
      alerted: '%{contact} gets an all-clear as soon as you check in.',
      alertDue: '%{contact} was due to be alerted at %{time}. Check in as soon as you can.',
      overdue: 'You are overdue. %{contact} is alerted at %{time} unless you check in.',
      protected: '%{contact} is alerted at %{time} if you haven’t checked in.',
    },
    notice: {
      unsent: 'Hasn’t been told yet',
      unopened: 'Hasn’t opened your notice yet',
      opened: 'Has opened your notice',
    },
    otherDevice: {
      title: 'This trip was started on another phone',
      action: 'Use this phone’s position',
    },
    cancel: {
      title: 'Cancel tracking?',
      body: 'Nobody will be alerted if you don’t arrive.',
      action: 'Cancel tracking',
      keep: 'Keep tracking',
    },
    ended: {
      cancelled: 'You cancelled tracking',
      sent: 'Tracking has ended. No further alarm will be sent.',
      afterAlarm: 'Your contact had been alerted and now gets an all-clear. Give them a call too.',
      automatic: 'Your phone came within 300 m, so tracking has ended.',
      unsent: 'Not sent yet. It goes out as soon as you have signal.',
      startAnother: 'Track the next leg',
    },
    failure: {
      general: 'Your trip to %{destination} is not protected.',
      notFriend: 'That person is no longer your friend. Choose another contact.',
      alreadyOpen: 'Another trip of yours is still being tracked.',
      clock: 'This phone’s clock is wrong. Set it automatically, then start tracking again.',
      dismiss: 'Continue',
    },
    notification: {
      arrivedTitle: 'You have arrived: %{destination}',
      arrivedBody: 'Safety tracking ends here. Start it again if you are travelling on.',
    },
    queued: {
      start: 'Tracking started',
      arrive: 'Arrival',
      extend: 'Tracking extended',
      cancel: 'Tracking cancelled',
      opened: 'Notice opened',
    },
    signOut: {
      traveller:
        'Safety tracking keeps running. Signed out, you can’t check in, and your contact will be alerted.',
      contact:
        'You are the emergency contact for a trip under way. Signed out, you get its alarm only by email.',
    },
  },
  de: {
    title: 'Sicherheits-Tracking',
    setUp: 'Fahrt oder Wanderung absichern',
    summary: 'Alarm, falls du nicht ankommst',
    explanation:
      'Gib an, wohin du willst und bis wann. Meldest du dich nicht, bekommt dein Kontakt einen Alarm mit deinem letzten Standort.',
    signIn: 'Melde dich für das Sicherheits-Tracking an',
    signInAgain: 'Für die Rückmeldung neu anmelden',
    off: 'Das Tracking ist aus',
    start: 'Tracking starten',
    arrive: 'Ich bin angekommen',
    extend: '30 Min. verlängern',
    needHelp: 'Brauchst du Hilfe? 112 anrufen',
    icelandTime: '%{time} isländischer Zeit',
    yourContact: 'Dein Kontakt',
    positionSent: 'Zuletzt gesendeter Standort',
    noPositionSent: 'Noch kein Standort gesendet',
    countdown: { remaining: 'Erwartet in', late: 'Über der erwarteten Zeit' },
    phase: {
      failed: 'Das Tracking wurde nicht gestartet',
      unsent: 'Rückmeldung noch nicht gesendet',
      unconfirmed: 'Noch nicht geschützt',
      noContact: 'Du hast keinen Notfallkontakt',
      alerted: 'Ein Alarm ging an deinen Kontakt',
      alertDue: 'Die Alarmzeit ist verstrichen',
      overdue: 'Alles in Ordnung? Melde dich jetzt',
      protected: 'Das Tracking läuft',
    },
    phaseDetail: {
      unsent:
        'Bis sie ankommt, bleibt die Alarmzeit %{time}. Such Empfang und lass Varða geöffnet.',
      unconfirmed:
        'Deine Tour ist noch nicht übermittelt. Varða versucht es weiter. Such Empfang, bevor du aufbrichst.',
      noContact:
        'Dein Kontakt ist nicht mehr verfügbar. Bis du einen anderen wählst, wird niemand alarmiert.',
      alerted: '%{contact} bekommt eine Entwarnung, sobald du dich meldest.',
      alertDue: '%{contact} sollte um %{time} alarmiert werden. Melde dich so bald wie möglich.',
      overdue:
        'Du bist überfällig. %{contact} wird um %{time} alarmiert, wenn du dich nicht meldest.',
      protected: '%{contact} wird um %{time} alarmiert, wenn du dich bis dahin nicht meldest.',
    },
    notice: {
      unsent: 'Weiß noch nicht Bescheid',
      unopened: 'Hat die Nachricht noch nicht geöffnet',
      opened: 'Hat die Nachricht geöffnet',
    },
    otherDevice: {
      title: 'Diese Tour wurde auf einem anderen Telefon gestartet',
      action: 'Standort dieses Telefons verwenden',
    },
    cancel: {
      title: 'Tracking abbrechen?',
      body: 'Wenn du nicht ankommst, wird niemand alarmiert.',
      action: 'Tracking abbrechen',
      keep: 'Weiterlaufen lassen',
    },
    ended: {
      cancelled: 'Du hast das Tracking abgebrochen',
      sent: 'Das Tracking ist beendet. Es wird kein Alarm mehr gesendet.',
      afterAlarm:
        'Dein Kontakt war schon alarmiert und bekommt jetzt eine Entwarnung. Ruf am besten auch an.',
      automatic: 'Dein Telefon war näher als 300 m am Ziel, daher ist das Tracking beendet.',
      unsent: 'Noch nicht gesendet. Das geschieht, sobald du Empfang hast.',
      startAnother: 'Nächste Etappe absichern',
    },
    failure: {
      general: 'Deine Tour (Ziel: %{destination}) ist nicht geschützt.',
      notFriend: 'Mit dieser Person bist du nicht mehr befreundet. Wähle einen anderen Kontakt.',
      alreadyOpen: 'Für eine andere Tour von dir läuft das Tracking noch.',
      clock:
        'Die Uhr dieses Telefons geht falsch. Stell sie auf automatisch und starte das Tracking neu.',
      dismiss: 'Weiter',
    },
    notification: {
      arrivedTitle: 'Du bist angekommen: %{destination}',
      arrivedBody: 'Das Sicherheits-Tracking endet hier. Starte es neu, wenn du weiterreist.',
    },
    queued: {
      start: 'Tracking gestartet',
      arrive: 'Ankunft',
      extend: 'Tracking verlängert',
      cancel: 'Tracking abgebrochen',
      opened: 'Nachricht geöffnet',
    },
    signOut: {
      traveller:
        'Das Sicherheits-Tracking läuft weiter. Abgemeldet kannst du dich nicht zurückmelden, und dein Kontakt wird alarmiert.',
      contact:
        'Du bist Notfallkontakt einer laufenden Tour. Abgemeldet bekommst du den Alarm nur per E-Mail.',
    },
  },
  is: {
    title: 'Öryggisvöktun',
    setUp: 'Vakta akstur eða göngu',
    summary: 'Vinur fær viðvörun ef þú skilar þér ekki',
    explanation:
      'Segðu hvert þú ætlar og hvenær þú kemur. Ef þú lætur ekki vita fær vinur viðvörun með síðustu staðsetningu þinni.',
    signIn: 'Skráðu þig inn til að nota öryggisvöktun',
    signInAgain: 'Skráðu þig aftur inn til að láta vita',
    off: 'Slökkt er á vöktun',
    start: 'Hefja vöktun',
    arrive: 'Ég er á áfangastað',
    extend: 'Lengja um 30 mín.',
    needHelp: 'Þarftu hjálp? Hringdu í 112',
    icelandTime: '%{time} að íslenskum tíma',
    yourContact: 'Tengiliðurinn þinn',
    positionSent: 'Síðasta senda staðsetning',
    noPositionSent: 'Engin staðsetning send enn',
    countdown: { remaining: 'Áætluð koma eftir', late: 'Fram yfir áætlaðan tíma' },
    phase: {
      failed: 'Vöktun hófst ekki',
      unsent: 'Tilkynningin hefur ekki verið send',
      unconfirmed: 'Vöktun er ekki hafin enn',
      noContact: 'Þú ert ekki með neyðartengilið',
      alerted: 'Viðvörun var send tengiliðnum þínum',
      alertDue: 'Viðvörunartíminn er liðinn',
      overdue: 'Er allt í lagi? Láttu vita af þér núna',
      protected: 'Vöktun er í gangi',
    },
    phaseDetail: {
      unsent:
        'Þar til hún berst er viðvörunartíminn áfram kl. %{time}. Finndu samband og hafðu Vörðu opna.',
      unconfirmed:
        'Ferðin hefur ekki komist til skila. Varða reynir áfram. Finndu samband áður en þú leggur af stað.',
      noContact:
        'Tengiliðurinn er ekki lengur tiltækur. Enginn fær viðvörun fyrr en þú velur annan.',
      alerted: '%{contact} fær að vita að allt sé í lagi um leið og þú lætur vita af þér.',
      alertDue: '%{contact} átti að fá viðvörun kl. %{time}. Láttu vita af þér sem fyrst.',
      overdue: 'Komutíminn er liðinn. %{contact} fær viðvörun kl. %{time} nema þú látir vita.',
      protected: '%{contact} fær viðvörun kl. %{time} ef þú hefur ekki látið vita.',
    },
    notice: {
      unsent: 'Hefur ekki fengið skilaboðin enn',
      unopened: 'Hefur ekki opnað skilaboðin enn',
      opened: 'Hefur opnað skilaboðin',
    },
    otherDevice: {
      title: 'Vöktunin var hafin í öðrum síma',
      action: 'Nota staðsetningu þessa síma',
    },
    cancel: {
      title: 'Hætta vöktun?',
      body: 'Enginn fær viðvörun ef þú skilar þér ekki.',
      action: 'Hætta vöktun',
      keep: 'Halda vöktun áfram',
    },
    ended: {
      cancelled: 'Þú hættir vöktun',
      sent: 'Vöktun er lokið. Engin frekari viðvörun verður send.',
      afterAlarm:
        'Tengiliðurinn hafði fengið viðvörun og fær nú að vita að allt sé í lagi. Hringdu líka.',
      automatic: 'Síminn kom innan við 300 m frá áfangastað, svo vöktun er lokið.',
      unsent: 'Ekki sent enn. Það gerist um leið og þú nærð sambandi.',
      startAnother: 'Vakta næsta legg',
    },
    failure: {
      general: 'Ferðin þín (áfangastaður: %{destination}) er ekki vöktuð.',
      notFriend: 'Þið eruð ekki lengur vinir. Veldu annan tengilið.',
      alreadyOpen: 'Önnur ferð hjá þér er enn í vöktun.',
      clock: 'Klukkan í símanum er röng. Stilltu hana sjálfvirkt og byrjaðu vöktun aftur.',
      dismiss: 'Áfram',
    },
    notification: {
      arrivedTitle: 'Þú ert á áfangastað: %{destination}',
      arrivedBody: 'Öryggisvöktun lýkur hér. Kveiktu aftur á henni ef þú heldur áfram.',
    },
    queued: {
      start: 'Vöktun hafin',
      arrive: 'Koma',
      extend: 'Vöktun lengd',
      cancel: 'Vöktun hætt',
      opened: 'Skilaboð opnuð',
    },
    signOut: {
      traveller:
        'Öryggisvöktunin heldur áfram. Eftir útskráningu geturðu ekki látið vita og tengiliðurinn fær viðvörun.',
      contact:
        'Þú ert neyðartengiliður ferðar sem stendur yfir. Eftir útskráningu færðu viðvörunina aðeins í tölvupósti.',
    },
  },
});
