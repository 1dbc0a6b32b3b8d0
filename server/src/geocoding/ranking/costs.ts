import type { WordClass } from '../text/wordClasses';

// Results are sorted by cost, lowest first. These weights share one scale with a place's importance.

/** Multiplies ln(1 + distance in km): 0.17 for 1 km, 0.86 for 30 km. */
export const DISTANCE_WEIGHT = 0.25;

/** By how a query word matches a word of the name or of the context. */
export const WORD_MATCH_COSTS = {
  equal: 0,
  synonym: 0.02,
  /** The start of a word, at the end of the query. */
  completion: 0,
  /** The start of a word, before the end of the query. */
  truncation: 0.7,
  typo: 1.8,
  completionWithTypo: 2,
};

/** For a query word that the place lacks. */
export const UNKNOWN_WORD_COSTS: Record<WordClass, number> = {
  proper: 4.5,
  qualifier: 1.9,
  streetType: 1.3,
  particle: 0.3,
  article: 0.2,
};
/** For all the unknown words before a street: Japanese addresses begin with the prefecture. */
export const MAX_UNKNOWN_PREFIX_COST = 4.5;
/** For all the unknown words after the name: they may be a state or a flat. */
export const MAX_UNKNOWN_SUFFIX_COST = 2.8;
/** For an unknown word that a place of the same name does have, and so is the name of another town. */
export const OTHER_TOWN_COST = 1.5;

/** For a word of the name that the query lacks. */
export const UNTYPED_WORD_COSTS: Record<WordClass, number> = {
  proper: 0.1,
  qualifier: 0.1,
  streetType: 0.01,
  particle: 0.01,
  article: 0.01,
};

export const CONTEXT_COST = 0.25;
export const WORD_ORDER_COST = 0.15;
export const ALTERNATIVE_SPELLING_COST = 0.1;
export const MISPLACED_SPACE_COST = 0.5;

/** For any address, so that "27t" lists 27th Street before 27 Turk Street. */
export const ADDRESS_COST = 0.35;
export const UNKNOWN_POSTCODE_COST = 0.5;
/** For "10" against the house "10a", and the reverse. */
export const INEXACT_HOUSE_NUMBER_COST = 0.9;
/** For a street that lacks the typed number. */
export const UNKNOWN_HOUSE_NUMBER_COST = 1.75;
/** For any other place that lacks it. */
export const UNKNOWN_NUMBER_COST = 2.2;

/** By how much of the name the query has. */
export const NAME_BONUSES = {
  part: 0,
  /** "Coit" of "Coit Tower". */
  firstWord: 0.4,
  /** All but the street type and the qualifiers. */
  wholeCore: 0.45,
  wholeName: 0.55,
  /** Letter for letter, with articles and accents. */
  verbatim: 0.62,
};
export type Completeness = keyof typeof NAME_BONUSES;

/** The same beside a house number. The typed street must outrank that number on a similar street. */
export const ADDRESS_BONUSES: Record<Completeness, number> = {
  part: 0,
  firstWord: 0.2,
  wholeCore: 0.8,
  wholeName: 1.9,
  verbatim: 2.3,
};
/** For each typed word of an address's own postcode and district. */
export const ADDRESS_CONTEXT_BONUS = 0.4;
