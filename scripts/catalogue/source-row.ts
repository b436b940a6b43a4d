import type { Kind } from '@varda/content/kinds';
import type { Access, RowExtras } from '@varda/content/place-row';
import type { Point } from '@varda/core/geo';
import type { Region } from '@varda/core/places/place';

/** A parsed row of the reference data. */
export type SourceRow = Point & {
  name: string;
  /** The name before corrections. */
  sourceName: string;
  sourceKind: string;
  /** Undefined if `sourceKind` maps to no catalogue kind. */
  kind?: Kind;
  region?: Region;
  /** The town in the postal address. */
  addressTown?: string;
  population?: number;
  hasWikipediaArticle: boolean;
  isFrom2021Export: boolean;
  flags: string[];
  /** True if a correction matched the row, which exempts it from `isRelevant`. */
  isCorrected?: boolean;
  /** Set by a correction; all other ids come from `assignIds`. */
  id?: string;
  access?: Access;
  extras: RowExtras;
};

export type Candidate = SourceRow & { kind: Kind };

export type LocatedPlace = Candidate & {
  region: Region;
  town: Candidate;
  townKm: number;
  access: Access;
};
