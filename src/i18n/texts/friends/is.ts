// Names cannot be declined, so `%{name}` appears only in the nominative or after a colon.
export const is = {
  views: { feed: 'Veita', friends: 'Vinir', locations: 'Staðsetning' },
  guest: {
    title: 'Ferðastu með vinum',
    body: 'Skráðu þig inn til að deila stöðum, sjá hvar vinir þínir eru og lesa meðmæli annarra.',
  },
  empty: {
    title: 'Engir vinir enn',
    body: 'Vinir geta deilt stöðum og staðsetningu með þér og verið neyðartengiliðir þínir.',
  },
  find: 'Finna vini',
  addFriend: 'Bæta við vini',
  unnamed: 'Ferðalangur',
  sections: {
    incoming: 'Vinabeiðnir',
    friends: 'Vinir (%{total})',
    outgoing: 'Sendar beiðnir',
    blocked: 'Bannlisti',
  },
  status: {
    friend: 'Þið eruð vinir',
    incoming: 'Vill verða vinur þinn',
    outgoing: 'Beiðni send',
    blocked: 'Á bannlista',
  },
  explanation: {
    none: 'Þið eruð ekki vinir. Viðkomandi sér aðeins nafnið þitt, einkunnir og myndir af stöðum.',
    friend:
      'Þið eruð vinir. Þið getið sent staði ykkar á milli og verið neyðartengiliðir. Staðsetningin þín sést aðeins á meðan þú deilir henni.',
    incoming:
      'Ef þú samþykkir getur viðkomandi sent þér staði, valið þig sem neyðartengilið og séð staðsetningu þína á meðan þú deilir henni. Viðkomandi fær ekki að vita ef þú hafnar.',
    outgoing: 'Beiðnin hefur verið send. Þið verðið vinir þegar hún er samþykkt.',
    blocked:
      'Þið sjáist ekki í leit og getið ekki haft samband. Vinátta kemst ekki aftur á þótt banninu sé aflétt.',
  },
  labels: { add: 'Bæta við: %{name}', accept: 'Samþykkja: %{name}', decline: 'Hafna: %{name}' },
  sendRequest: 'Senda vinabeiðni',
  accept: 'Samþykkja beiðni',
  decline: 'Hafna beiðni',
  cancelRequest: 'Afturkalla beiðni',
  unblock: 'Taka af bannlista',
  remove: {
    title: 'Fjarlægja vin: %{name}?',
    body: 'Þið hættið að deila staðsetningu og getið ekki lengur sent staði ykkar á milli.',
    action: 'Fjarlægja vin',
    done: '%{name} er ekki lengur á vinalistanum',
  },
  block: {
    title: 'Setja á bannlista: %{name}?',
    body: 'Vináttu lýkur, stöðum sem þið deilduð er eytt og þið sjáist ekki lengur í leit eða veitu. Viðkomandi fær ekki að vita af banninu.',
    action: 'Setja á bannlista',
    done: '%{name} er nú á bannlista',
  },
  safety: {
    isContact:
      '%{name} er neyðartengiliðurinn þinn núna. Enginn fær viðvörun fyrr en þú velur annan.',
    isTraveller:
      '%{name} er á ferðinni og treystir á þig sem neyðartengilið. Við biðjum viðkomandi að velja annan.',
  },
  search: {
    label: 'Nafn eða boðskóði',
    results: 'Ferðalangar',
    codeMatch: 'Eigandi kóðans',
    namesakes: 'Ertu ekki viss hver er hver? Biddu um boðskóðann.',
    empty: 'Enginn fannst',
    emptyDetail: 'Athugaðu nafnið eða kóðann, eða sendu boð. Ekki er hægt að leita eftir netfangi.',
  },
  invite: {
    title: 'Bjóddu einhverjum',
    body: 'Boðið vísar beint á þig, þótt aðrir heiti sama nafni. Það hentar líka ættingja heima sem á að vera neyðartengiliður.',
    code: 'Boðskóðinn þinn',
    copy: 'Afrita boðskóða',
    send: 'Senda boðshlekk',
    privacy: 'Kóðinn sýnir aðeins nafnið þitt. Þú tekur áfram afstöðu til hverrar beiðni.',
    message: 'Verum vinir í Vörðu, ferðaappinu fyrir Ísland. Boðskóðinn minn er %{code}.',
    screenTitle: 'Boð',
    offer: 'Þessi ferðalangur vill verða vinur þinn í Vörðu.',
    guestTitle: 'Þú hefur fengið boð',
    guestBody: 'Skráðu þig inn til að sjá hver sendi það.',
  },
  ownInvite: { title: 'Þetta er þitt eigið boð', body: 'Sendu það þeim sem þú vilt bæta við.' },
  invalidInvite: {
    title: 'Þetta boð virkar ekki',
    body: 'Biddu um hlekkinn aftur eða leitaðu eftir nafni.',
  },
  failure: {
    nameRequired: 'Skráðu fyrst nafnið þitt í stillingum svo aðrir þekki þig.',
    tooManyFriends: 'Vinalistinn er fullur. Fjarlægðu vin eða afturkallaðu beiðni fyrst.',
    tooManyRequests: 'Þú hefur sent margar beiðnir. Reyndu aftur síðar.',
  },
};
