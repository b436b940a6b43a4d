import { defineTexts } from '../define-texts';

export const locationSharing = defineTexts({
  en: {
    title: 'Location sharing',
    switch: 'Share my location',
    on: 'Friends see it, rounded to 1 km',
    off: 'Off',
    note: 'Only accepted friends see it: rounded to 1 km, and for at most 24 hours after its last update.',
    permissionReason: 'Friends can’t see you until you allow location.',
    foregroundOnly: {
      title: 'Your marker moves only while Varða is open',
      action: 'Allow location in the background',
    },
    unsent: {
      title: 'This phone has stopped sharing',
      detail: 'Friends still see your old marker until you’re back online, for at most 24 hours.',
    },
    mapLabel: 'Friends map',
    showOnMap: 'Show on the map',
    refresh: 'Refresh locations',
    near: 'Near %{town}',
    awayFrom: '%{distance} from %{town}',
    abroad: 'Outside Iceland',
    precision: 'Rounded to 1 km. Markers disappear after 24 hours.',
    stale: 'Couldn’t refresh. Your friends may have moved.',
    empty:
      'None of your friends has shared a location in the last 24 hours. Ask them to turn it on.',
    noFriends: 'Friends who share their location appear on this map.',
  },
  de: {
    title: 'Standortfreigabe',
    switch: 'Meinen Standort teilen',
    on: 'Für Freunde, auf 1 km gerundet',
    off: 'Aus',
    note: 'Nur bestätigte Freunde sehen ihn: auf 1 km gerundet und höchstens 24 Stunden nach der letzten Meldung.',
    permissionReason: 'Freunde sehen dich erst, wenn du den Standort erlaubst.',
    foregroundOnly: {
      title: 'Deine Markierung bewegt sich nur bei geöffneter App',
      action: 'Standort im Hintergrund erlauben',
    },
    unsent: {
      title: 'Dieses Telefon teilt nicht mehr',
      detail:
        'Freunde sehen deine alte Markierung noch, bis du wieder online bist, höchstens 24 Stunden lang.',
    },
    mapLabel: 'Karte der Freunde',
    showOnMap: 'Auf der Karte zeigen',
    refresh: 'Standorte aktualisieren',
    near: 'Bei %{town}',
    awayFrom: '%{distance} von %{town}',
    abroad: 'Außerhalb Islands',
    precision: 'Auf 1 km gerundet. Markierungen verschwinden nach 24 Stunden.',
    stale: 'Nicht aktualisiert. Deine Freunde sind vielleicht schon woanders.',
    empty:
      'In den letzten 24 Stunden hat niemand seinen Standort geteilt. Bitte deine Freunde, die Freigabe einzuschalten.',
    noFriends: 'Freunde, die ihren Standort teilen, erscheinen auf dieser Karte.',
  },
  is: {
    title: 'Deiling staðsetningar',
    switch: 'Deila staðsetningu minni',
    on: 'Vinir sjá hana með 1 km nákvæmni',
    off: 'Slökkt',
    note: 'Aðeins samþykktir vinir sjá hana, með 1 km nákvæmni og í mesta lagi í sólarhring frá síðustu uppfærslu.',
    permissionReason: 'Vinir sjá þig ekki fyrr en þú leyfir staðsetningu.',
    foregroundOnly: {
      title: 'Merkið þitt færist aðeins á meðan Varða er opin',
      action: 'Leyfa staðsetningu í bakgrunni',
    },
    unsent: {
      title: 'Síminn er hættur að deila',
      detail: 'Vinir sjá gamla merkið þitt þar til þú nærð sambandi, í mesta lagi í sólarhring.',
    },
    mapLabel: 'Vinakort',
    showOnMap: 'Sýna á korti',
    refresh: 'Uppfæra staðsetningar',
    near: 'Í grennd: %{town}',
    awayFrom: '%{town} í %{distance} fjarlægð',
    abroad: 'Utan Íslands',
    precision: 'Nákvæmnin er 1 km. Merki hverfa eftir sólarhring.',
    stale: 'Ekki tókst að uppfæra. Vinir þínir gætu hafa fært sig.',
    empty:
      'Enginn vinur hefur deilt staðsetningu síðasta sólarhringinn. Biddu þá að kveikja á deilingu.',
    noFriends: 'Vinir sem deila staðsetningu sinni birtast á þessu korti.',
  },
});
