import { defineTexts } from '../define-texts';

export const safety = defineTexts({
  en: {
    call: {
      action: 'Call 112',
      services: 'Rescue, ambulance, police, fire',
      needsSignal: 'Needs phone signal, but no account or data.',
      confirmTitle: 'Call %{number}?',
      confirmBody:
        'Say where it is, what has happened and who you are. Let the operator end the call.',
      confirm: 'Call now',
      failed: 'The call didn’t start. Dial %{number} in your phone app.',
    },
    position: {
      own: 'Your position, to read out',
      share: 'Share this position',
      reason: 'Allow it to see your coordinates for an emergency call.',
      searching: 'Finding your position',
      searchingDetail: 'This is quickest outdoors, and works without signal.',
      at: 'At %{name}',
      offset: '%{distance} %{direction} of %{name}',
      direction: {
        n: 'north',
        ne: 'north-east',
        e: 'east',
        se: 'south-east',
        s: 'south',
        sw: 'south-west',
        w: 'west',
        nw: 'north-west',
      },
    },
  },
  de: {
    call: {
      action: 'Notruf 112',
      services: 'Rettung, Polizei, Feuerwehr',
      needsSignal: 'Braucht Empfang, aber kein Konto und keine mobilen Daten.',
      confirmTitle: '%{number} anrufen?',
      confirmBody:
        'Sag, wo es ist, was passiert ist und wer du bist. Warte, bis die Leitstelle auflegt.',
      confirm: 'Jetzt anrufen',
      failed: 'Der Anruf wurde nicht gestartet. Wähle %{number} in der Telefon-App.',
    },
    position: {
      own: 'Dein Standort zum Durchgeben',
      share: 'Diesen Standort teilen',
      reason: 'Erlaube ihn, um bei einem Notruf deine Koordinaten zu sehen.',
      searching: 'Dein Standort wird gesucht',
      searchingDetail: 'Im Freien geht das am schnellsten, auch ohne Empfang.',
      at: 'Bei %{name}',
      offset: '%{distance} %{direction} von %{name}',
      direction: {
        n: 'nördlich',
        ne: 'nordöstlich',
        e: 'östlich',
        se: 'südöstlich',
        s: 'südlich',
        sw: 'südwestlich',
        w: 'westlich',
        nw: 'nordwestlich',
      },
    },
  },
  is: {
    call: {
      action: 'Hringja í 112',
      services: 'Björgun, sjúkrabíll, lögregla, slökkvilið',
      needsSignal: 'Þarf símasamband, en hvorki aðgang né net.',
      confirmTitle: 'Hringja í %{number}?',
      confirmBody:
        'Segðu hvar þetta er, hvað gerðist og hver þú ert. Láttu neyðarvörðinn slíta símtalinu.',
      confirm: 'Hringja núna',
      failed: 'Símtalið hófst ekki. Hringdu í %{number} í símaappinu.',
    },
    position: {
      own: 'Staðsetning þín, til að lesa upp',
      share: 'Deila þessari staðsetningu',
      reason: 'Leyfðu hana til að sjá hnitin þín í neyðarsímtali.',
      searching: 'Leita að staðsetningu þinni',
      searchingDetail: 'Það gengur hraðast utandyra og virkar án sambands.',
      at: '%{name}',
      offset: '%{distance} %{direction} af staðnum „%{name}“',
      direction: {
        n: 'norður',
        ne: 'norðaustur',
        e: 'austur',
        se: 'suðaustur',
        s: 'suður',
        sw: 'suðvestur',
        w: 'vestur',
        nw: 'norðvestur',
      },
    },
  },
});
