import { defineTexts } from '../define-texts';

export const trackingForm = defineTexts({
  en: {
    destination: {
      label: 'Destination',
      placeholder: 'Search, or choose on the map',
      required: 'Choose where you are going.',
      driveEstimate:
        '≈ %{duration} by car without stops. Mountain roads and fjords take much longer.',
      onMap: 'Choose on the map',
      loop: 'Back to where I am',
      loopDetail: 'Arrival counts once you have been away',
    },
    contact: {
      label: 'Emergency contact',
      placeholder: 'Choose a friend',
      required: 'Choose who is to be alerted.',
      hint: 'They are told now. They also get email, as a closed iPhone app can’t be woken.',
      explanation:
        'Your contact is a friend in Varða, here or at home. Tracking shows them your position only after an alarm.',
      noFriends: 'Add a friend first',
      findFriends: 'Find friends',
      chooseAnother: 'Choose another contact',
    },
    arrival: {
      label: 'I expect to arrive in',
      setTime: 'Set a time',
      day: 'Day',
      time: 'Time in Iceland',
      outOfRange: 'Enter a time from 15 minutes to 48 hours ahead.',
      summary: 'Expected %{arrival}. Alarm at %{alarm}.',
      signalAdvice: 'Checking in needs signal. Choose a time by which you expect to have it again.',
    },
    location: {
      title: 'Tracking relies on your own check-in',
      denied: {
        detail: 'Location is off, so Varða can’t notice your arrival or pass on your position.',
        action: 'Allow location',
      },
      foreground: {
        detail:
          'Location is allowed only while you use the app. Choose “Always” or “Allow all the time”, and Varða can notice your arrival from your pocket.',
        action: 'Allow location all the time',
      },
      approximate: {
        detail: 'Your location is only approximate, which is too rough to notice your arrival.',
        action: 'Turn on precise location',
      },
    },
    rescue: {
      title: 'Varða doesn’t alert rescuers',
      detail: 'For remote areas, also leave a travel plan with Iceland’s rescue association.',
      action: 'Open Safetravel’s travel plan',
    },
  },
  de: {
    destination: {
      label: 'Ziel',
      placeholder: 'Suchen oder auf der Karte wählen',
      required: 'Wähle dein Ziel.',
      driveEstimate:
        '≈ %{duration} Fahrt ohne Stopps. Hochlandpisten und Fjorde dauern deutlich länger.',
      onMap: 'Auf der Karte wählen',
      loop: 'Zurück zu meinem Standort',
      loopDetail: 'Die Ankunft zählt, sobald du weg warst',
    },
    contact: {
      label: 'Notfallkontakt',
      placeholder: 'Aus deinen Freunden wählen',
      required: 'Wähle, wer alarmiert werden soll.',
      hint: 'Wird jetzt informiert, auch per E-Mail, da sich eine geschlossene iPhone-App nicht wecken lässt.',
      explanation:
        'Dein Kontakt ist in Varða mit dir befreundet, hier oder zu Hause. Das Tracking zeigt ihm deinen Standort erst nach einem Alarm.',
      noFriends: 'Füge zuerst Freunde hinzu',
      findFriends: 'Freunde finden',
      chooseAnother: 'Anderen Kontakt wählen',
    },
    arrival: {
      label: 'Voraussichtliche Ankunft in',
      setTime: 'Uhrzeit wählen',
      day: 'Tag',
      time: 'Uhrzeit in Island',
      outOfRange: 'Gib eine Zeit zwischen 15 Minuten und 48 Stunden ab jetzt ein.',
      summary: 'Ankunft %{arrival}. Alarm um %{alarm}.',
      signalAdvice:
        'Die Rückmeldung braucht Empfang. Wähle eine Zeit, zu der du voraussichtlich wieder Netz hast.',
    },
    location: {
      title: 'Du musst dich selbst zurückmelden',
      denied: {
        detail:
          'Der Standort ist aus. Varða kann weder deine Ankunft erkennen noch deinen Standort weitergeben.',
        action: 'Standort erlauben',
      },
      foreground: {
        detail:
          'Der Standort ist nur erlaubt, während du die App nutzt. Mit „Immer“ erkennt Varða deine Ankunft auch in der Jackentasche.',
        action: 'Standort immer erlauben',
      },
      approximate: {
        detail: 'Dein Standort ist nur ungefähr. Das reicht nicht, um deine Ankunft zu erkennen.',
        action: 'Genauen Standort einschalten',
      },
    },
    rescue: {
      title: 'Varða alarmiert keine Rettungskräfte',
      detail:
        'Hinterlege für abgelegene Gebiete zusätzlich einen Reiseplan bei Islands Rettungsverband.',
      action: 'Reiseplan bei Safetravel öffnen',
    },
  },
  is: {
    destination: {
      label: 'Áfangastaður',
      placeholder: 'Leitaðu eða veldu á kortinu',
      required: 'Veldu hvert þú ætlar.',
      driveEstimate: '≈ %{duration} akstur án viðkomu. Fjallvegir og firðir taka mun lengri tíma.',
      onMap: 'Velja á korti',
      loop: 'Aftur hingað',
      loopDetail: 'Koma telst eftir að þú hefur farið frá',
    },
    contact: {
      label: 'Neyðartengiliður',
      placeholder: 'Veldu vin',
      required: 'Veldu hver á að fá viðvörun.',
      hint: 'Fær skilaboð strax, líka í tölvupósti, því ekki er hægt að vekja lokað iPhone-app.',
      explanation:
        'Tengiliðurinn er vinur þinn í Vörðu, hér eða heima. Vöktunin sýnir honum staðsetningu þína aðeins eftir viðvörun.',
      noFriends: 'Bættu fyrst við vini',
      findFriends: 'Finna vini',
      chooseAnother: 'Velja annan tengilið',
    },
    arrival: {
      label: 'Ég áætla komu eftir',
      setTime: 'Velja tíma',
      day: 'Dagur',
      time: 'Tími á Íslandi',
      outOfRange: 'Sláðu inn tíma frá 15 mínútum til 48 klukkustunda fram í tímann.',
      summary: 'Koma %{arrival}. Viðvörun kl. %{alarm}.',
      signalAdvice:
        'Það þarf samband til að láta vita. Veldu tíma þegar þú býst við að vera aftur í sambandi.',
    },
    location: {
      title: 'Vöktunin treystir á að þú látir vita',
      denied: {
        detail:
          'Slökkt er á staðsetningu, svo Varða getur hvorki greint komu þína né sent staðsetninguna.',
        action: 'Leyfa staðsetningu',
      },
      foreground: {
        detail:
          'Staðsetning er aðeins leyfð á meðan appið er í notkun. Veldu „Alltaf“ svo að Varða greini komuna með símann í vasanum.',
        action: 'Leyfa staðsetningu alltaf',
      },
      approximate: {
        detail: 'Staðsetningin er aðeins gróf og dugar ekki til að greina komu þína.',
        action: 'Kveikja á nákvæmri staðsetningu',
      },
    },
    rescue: {
      title: 'Varða kallar ekki út björgunarsveitir',
      detail: 'Skildu líka eftir ferðaáætlun hjá Landsbjörg ef þú ferð um óbyggðir.',
      action: 'Opna ferðaáætlun Safetravel',
    },
  },
});
