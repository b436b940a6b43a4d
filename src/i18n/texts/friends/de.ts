export const de = {
  views: { feed: 'Feed', friends: 'Freunde', locations: 'Standorte' },
  guest: {
    title: 'Mit Freunden reisen',
    body: 'Melde dich an, um Orte zu teilen, deine Freunde auf der Karte zu sehen und Empfehlungen anderer zu lesen.',
  },
  empty: {
    title: 'Noch keine Freunde',
    body: 'Freunde können Orte und ihren Standort mit dir teilen und dein Notfallkontakt sein.',
  },
  find: 'Freunde finden',
  addFriend: 'Freund hinzufügen',
  unnamed: 'Jemand',
  sections: {
    incoming: 'Freundschaftsanfragen',
    friends: 'Freunde (%{total})',
    outgoing: 'Gesendete Anfragen',
    blocked: 'Blockierte Personen',
  },
  status: {
    friend: 'Mit dir befreundet',
    incoming: 'Wartet auf deine Antwort',
    outgoing: 'Anfrage gesendet',
    blocked: 'Blockiert',
  },
  explanation: {
    none: 'Ihr seid nicht befreundet. Die Person sieht nur deinen Namen, deine Bewertungen und deine Fotos von Orten.',
    friend:
      'Ihr seid befreundet. Ihr könnt euch Orte schicken und füreinander Notfallkontakt sein. Dein Standort ist nur sichtbar, solange du ihn teilst.',
    incoming:
      'Nimmst du an, kann die Person dir Orte schicken, dich als Notfallkontakt wählen und deinen Standort sehen, solange du ihn teilst. Von einer Ablehnung erfährt sie nichts.',
    outgoing: 'Deine Anfrage ist gesendet. Sobald sie angenommen wird, seid ihr befreundet.',
    blocked:
      'Ihr könnt euch weder finden noch kontaktieren. Das Aufheben stellt keine Freundschaft wieder her.',
  },
  labels: {
    add: '%{name} hinzufügen',
    accept: 'Anfrage von %{name} annehmen',
    decline: 'Anfrage von %{name} ablehnen',
  },
  sendRequest: 'Anfrage senden',
  accept: 'Anfrage annehmen',
  decline: 'Anfrage ablehnen',
  cancelRequest: 'Anfrage zurückziehen',
  unblock: 'Blockierung aufheben',
  remove: {
    title: '%{name} entfernen?',
    body: 'Ihr seht eure Standorte nicht mehr und könnt euch keine Orte mehr schicken.',
    action: 'Freundschaft beenden',
    done: '%{name} entfernt',
  },
  block: {
    title: '%{name} blockieren?',
    body: 'Eine Freundschaft endet, eure geteilten Orte werden gelöscht, und ihr seht euch nicht mehr in Suche und Feed. Die Person wird über die Blockierung nicht informiert.',
    action: 'Blockieren',
    done: '%{name} blockiert',
  },
  safety: {
    isContact:
      '%{name} ist gerade dein Notfallkontakt. Bis du einen anderen wählst, wird niemand alarmiert.',
    isTraveller:
      '%{name} ist unterwegs und verlässt sich auf dich als Notfallkontakt. Wir bitten die Person, jemand anderen zu wählen.',
  },
  search: {
    label: 'Name oder Einladungscode',
    results: 'Reisende',
    codeMatch: 'Dieser Code gehört zu',
    namesakes: 'Unsicher, wer gemeint ist? Frag nach dem Einladungscode.',
    empty: 'Niemanden gefunden',
    emptyDetail:
      'Prüfe Namen oder Code, oder schick eine Einladung. Nach E-Mail-Adressen lässt sich nicht suchen.',
  },
  invite: {
    title: 'Jemanden einladen',
    body: 'Deine Einladung führt direkt zu dir, auch wenn andere genauso heißen. So findet dich auch dein Notfallkontakt zu Hause.',
    code: 'Dein Einladungscode',
    copy: 'Einladungscode kopieren',
    send: 'Einladungslink senden',
    privacy: 'Der Code zeigt nur deinen Namen. Über jede Anfrage entscheidest du selbst.',
    message:
      'Lass uns auf Varða, der Island-Reise-App, Freunde werden. Mein Einladungscode ist %{code}.',
    screenTitle: 'Einladung',
    offer: 'Diese Person möchte auf Varða mit dir befreundet sein.',
    guestTitle: 'Du bist eingeladen',
    guestBody: 'Melde dich an, um zu sehen, von wem die Einladung ist.',
  },
  ownInvite: {
    title: 'Das ist deine eigene Einladung',
    body: 'Schick sie der Person, die du hinzufügen möchtest.',
  },
  invalidInvite: {
    title: 'Diese Einladung funktioniert nicht',
    body: 'Lass dir den Link noch einmal schicken oder such nach dem Namen.',
  },
  failure: {
    nameRequired: 'Trag zuerst in den Einstellungen deinen Namen ein, damit man dich erkennt.',
    tooManyFriends:
      'Deine Freundesliste ist voll. Entferne zuerst jemanden oder zieh eine Anfrage zurück.',
    tooManyRequests: 'Du hast sehr viele Anfragen gesendet. Versuch es später erneut.',
  },
};
