import { compassPoint, type CompassPoint, type Point } from '@varda/core/geo';
import type { Language } from '@varda/core/language';
import type { Region, Town } from '@varda/core/places/place';
import { KIND_LABELS } from './kind-labels.ts';
import type { Kind } from './kinds.ts';
import type { Access } from './place-row.ts';

type Translations = Record<Language, string>;
export type DescriptionFacts = Point & { kind: Kind; town: Town; townKm: number; access: Access };

/** A `walkKm` below this threshold is a normal walk from a car park and is omitted. */
const MIN_REPORTED_WALK_KM = 0.3;

// "North of Vík" requires the dative in Icelandic. The `is` values are therefore the reverse
// bearing, from the place to the town, which keeps the town name in the nominative.
const DIRECTIONS: Record<CompassPoint, Translations> = {
  n: { en: 'north', de: 'nördlich', is: 'suðurs' },
  ne: { en: 'north-east', de: 'nordöstlich', is: 'suðvesturs' },
  e: { en: 'east', de: 'östlich', is: 'vesturs' },
  se: { en: 'south-east', de: 'südöstlich', is: 'norðvesturs' },
  s: { en: 'south', de: 'südlich', is: 'norðurs' },
  sw: { en: 'south-west', de: 'südwestlich', is: 'norðausturs' },
  w: { en: 'west', de: 'westlich', is: 'austurs' },
  nw: { en: 'north-west', de: 'nordwestlich', is: 'suðausturs' },
};

const ACCESS_SENTENCES: Record<Access['by'], Translations> = {
  car: { en: 'Reached by car.', de: 'Mit dem Auto erreichbar.', is: 'Þangað liggur bílvegur.' },
  '4x4': {
    en: 'The approach needs a 4x4.',
    de: 'Die Anfahrt erfordert einen Geländewagen.',
    is: 'Leiðin er aðeins fær jeppum.',
  },
  ferry: {
    en: 'Reached by ferry.',
    de: 'Mit der Fähre erreichbar.',
    is: 'Þangað er farið með ferju.',
  },
  boat: {
    en: 'No road leads there; the approach is by boat.',
    de: 'Keine Straße führt dorthin, die Anreise erfolgt per Boot.',
    is: 'Þangað liggur enginn vegur og farið er með báti.',
  },
  tour: {
    en: 'It can be visited only on a guided tour.',
    de: 'Der Besuch ist nur mit einer geführten Tour möglich.',
    is: 'Þangað er aðeins farið í ferð með leiðsögn.',
  },
  foot: {
    en: 'No road leads there.',
    de: 'Keine Straße führt dorthin.',
    is: 'Þangað liggur enginn vegur.',
  },
};

const REGION_PHRASES: Record<Region, Translations> = {
  Capital: { en: 'in the capital area', de: 'in der Hauptstadtregion', is: 'á höfuðborgarsvæðinu' },
  West: { en: 'in West Iceland', de: 'in Westisland', is: 'á Vesturlandi' },
  Westfjords: { en: 'in the Westfjords', de: 'in den Westfjorden', is: 'á Vestfjörðum' },
  North: { en: 'in North Iceland', de: 'in Nordisland', is: 'á Norðurlandi' },
  East: { en: 'in East Iceland', de: 'in Ostisland', is: 'á Austurlandi' },
  South: { en: 'in South Iceland', de: 'in Südisland', is: 'á Suðurlandi' },
  Highlands: { en: 'in the highlands', de: 'im Hochland', is: 'á hálendinu' },
  Reykjanes: { en: 'on Reykjanes', de: 'auf Reykjanes', is: 'á Suðurnesjum' },
};

function describeLocation(facts: DescriptionFacts): Translations {
  const { town, townKm } = facts;
  const label = KIND_LABELS[facts.kind];
  if (facts.kind === 'town') {
    const region = REGION_PHRASES[town.region];
    return {
      en: `${label.en} ${region.en}.`,
      de: `${label.de} ${region.de}.`,
      is: `${label.is} ${region.is}.`,
    };
  }
  if (townKm === 0) {
    return {
      en: `${label.en} in ${town.name}.`,
      de: `${label.de} in ${town.name}.`,
      is: `${label.is}, ${town.name}.`,
    };
  }
  const direction = DIRECTIONS[compassPoint(town, facts)];
  return {
    en: `${label.en} ${townKm} km ${direction.en} of ${town.name}.`,
    de: `${label.de} ${townKm} km ${direction.de} von ${town.name}.`,
    is: `${label.is}. Næsti byggðakjarni er ${town.name}, ${townKm} km til ${direction.is}.`,
  };
}

function describeAccess({ by, walkKm }: Access): Translations {
  const modeSentence = ACCESS_SENTENCES[by];
  if (walkKm < MIN_REPORTED_WALK_KM || by === 'boat') return modeSentence;
  const localizedKm = String(walkKm).replace('.', ',');
  const distanceSentence = {
    en: `It lies about ${walkKm} km from the nearest road.`,
    de: `Die nächste Straße ist etwa ${localizedKm} km entfernt.`,
    is: `Næsti vegur er í um ${localizedKm} km fjarlægð.`,
  };
  return by === 'car' || by === 'foot'
    ? distanceSentence
    : joinSentences(modeSentence, distanceSentence);
}

function joinSentences(first: Translations, second: Translations): Translations {
  return {
    en: `${first.en} ${second.en}`,
    de: `${first.de} ${second.de}`,
    is: `${first.is} ${second.is}`,
  };
}

/** Builds the description of a place that has no guide entry: kind, location and access. */
export function composeDescription(facts: DescriptionFacts): Translations {
  return joinSentences(describeLocation(facts), describeAccess(facts.access));
}
