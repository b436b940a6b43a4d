export const is = {
  title: 'Jarðskjálftar',
  listTitle: 'Listi og kort',
  count: { one: '%{total} skjálfti á 48 klst.', other: '%{total} skjálftar á 48 klst.' },
  strongest: 'Stærstur %{magnitude} · %{place}',
  allMagnitudes: 'Allir',
  depth: 'dýpi %{km} km',
  fromYou: '%{distance} frá þér',
  reviewed: 'Yfirfarinn af Veðurstofunni',
  automatic: 'Sjálfvirk mæling, getur enn breyst',
  mapLabel: 'Kort af jarðskjálftum',
  advice: 'Viðbrögð við jarðskjálfta',
  empty: 'Veðurstofan skráði enga skjálfta á þessu tímabili.',
  emptyFiltered: 'Enginn skjálfti á listanum er svo stór. Veldu minni stærð til að sjá fleiri.',
  stale: { title: 'Síðast uppfært: %{age}', detail: 'Nýrri skjálfta vantar á listann.' },
  missing: {
    title: 'Skjálftar hafa ekki verið sóttir',
    body: 'Listinn þarf nettengingu einu sinni. Eftir það má lesa hann án nets.',
  },
  alerts: {
    title: 'Skjálftaviðvaranir',
    enable: 'Láta mig vita af skjálftum',
    minMagnitude: 'Lágmarksstærð',
    atLeast: '%{magnitude} eða stærri',
    decrease: 'Lækka lágmarksstærð',
    increase: 'Hækka lágmarksstærð',
    radius: 'Radíus í kringum þig',
    allIceland: 'Allt landið',
    within: 'Innan %{km} km',
    locationReason: 'Radíusinn miðast við síðustu staðsetningu sem síminn sendi.',
    foregroundNote:
      'Staðsetningin uppfærist aðeins á meðan Varða er opin. Veldu „Alltaf“ í stillingum símans svo að radíusinn fylgi þér.',
    delayNote: 'Viðvörun berst nokkrum mínútum eftir skjálftann, ekki á undan honum.',
    swarmNote:
      'Í skjálftahrinu safnast viðvaranir í eina tilkynningu. Hljóð heyrist aðeins við fyrsta skjálftann á 30 mínútum eða stærri skjálfta.',
    iphoneNote:
      'iPhone fær viðvaranir aðeins strax á meðan Varða er opin. Annars geta þær tafist eða ekki borist.',
    signIn: {
      title: 'Skráðu þig inn til að fá viðvaranir',
      body: 'Veldu hversu stór og nálægur skjálfti þarf að vera til að Varða láti þig vita.',
    },
    status: {
      off: { title: 'Slökkt er á viðvörunum', detail: 'Þú sérð áfram alla skjálfta á listanum.' },
      unsent: {
        title: 'Breytingin hefur ekki verið send',
        detail: 'Fyrri stillingar gilda þar til hún hefur verið send.',
      },
      all_iceland: {
        title: 'Virkar fyrir allt landið',
        detail: 'Hafið í kring er meðtalið. Staðsetning þín er ekki notuð.',
      },
      locating: {
        title: 'Leita að staðsetningu',
        detail: 'Viðvaranir hefjast þegar hún er þekkt.',
      },
      no_origin: {
        title: 'Óvirkar: engin staðsetning við Ísland',
        detail:
          'Radíus krefst staðsetningar á Íslandi eða nálægt því. Veldu „Allt landið“ þangað til.',
      },
      radius: { title: 'Virkar í kringum síðustu staðsetningu', detail: '%{place} · %{age}' },
    },
  },
};
