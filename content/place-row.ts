import type { Place, Region } from '@varda/core/places/place';
import type { Kind, VisitFacts } from './kinds.ts';

export type Access = NonNullable<Place['access']>;

export type RowExtras = Partial<VisitFacts> &
  Pick<Place, 'aliases' | 'phone' | 'website'> & {
    /** The usual English and German names, where they differ from the Icelandic one. */
    en?: string;
    de?: string;
    hours?: string;
  };

/** One line of places.json. Rows are tuples because keys would add a third to the file. */
export type PlaceRow = [
  id: string,
  name: string,
  kind: Kind,
  lat: number,
  lng: number,
  region: Region,
  townId: string,
  /** Straight-line distance from that town, or 0 inside it. */
  townKm: number,
  by: Access['by'],
  walkKm: number,
  extras?: RowExtras,
];

export type PlaceTable = { hoursAsOf: string; rows: PlaceRow[] };
