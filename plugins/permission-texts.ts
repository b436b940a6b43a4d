/** What iOS shows when it asks for a permission. Android words its own dialogs. */
export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Varða shows where you are on the map and sorts places by distance.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Varða notices your arrival and reports your position in the background, only while safety tracking, location sharing or an earthquake radius is on.',
    NSCameraUsageDescription: 'Varða takes photos to identify plants, animals and rocks.',
    NSPhotoLibraryUsageDescription:
      'Varða uses the photo that you pick, to identify it or to add it to a place.',
    NSMotionUsageDescription: 'Varða does not read your motion or fitness data.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Varða zeigt deinen Standort auf der Karte und sortiert Orte nach Entfernung.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Varða erkennt deine Ankunft und meldet deinen Standort im Hintergrund, nur solange Sicherheits-Tracking, Standortfreigabe oder ein Erdbeben-Umkreis aktiv ist.',
    NSCameraUsageDescription: 'Varða macht Fotos, um Pflanzen, Tiere und Gesteine zu bestimmen.',
    NSPhotoLibraryUsageDescription:
      'Varða verwendet das Foto, das du auswählst, um es zu bestimmen oder einem Ort hinzuzufügen.',
    NSMotionUsageDescription: 'Varða liest deine Bewegungs- und Fitnessdaten nicht.',
  },
  is: {
    NSLocationWhenInUseUsageDescription:
      'Varða sýnir hvar þú ert á kortinu og raðar stöðum eftir fjarlægð.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Varða nemur komu þína og sendir staðsetningu í bakgrunni, aðeins meðan kveikt er á öryggisvöktun, deilingu staðsetningar eða skjálftaradíus.',
    NSCameraUsageDescription: 'Varða tekur myndir til að greina plöntur, dýr og berg.',
    NSPhotoLibraryUsageDescription:
      'Varða notar myndina sem þú velur til að greina hana eða bæta henni við stað.',
    NSMotionUsageDescription: 'Varða les ekki gögn um hreyfingu þína eða líkamsrækt.',
  },
};
