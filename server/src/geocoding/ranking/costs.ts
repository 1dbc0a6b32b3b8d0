import type { WordClass } from '../text/wordClasses';

// Results are sorted by cost, lowest first. These weights share one scale with a place's importance.

/** By how a query word matches a word of the name or of the context. */
export const WORD_MATCH_COSTS = {
  equal: 0,
  synonym: 0.02,
  /** The start of a word, at the end of the query. */
  completion: 0,
  /** The start of a word, before the end of the query. */
  truncation: 0.7,
  typo: 1.4,
  completionWithTypo: 1.6,
};

/** For a query word that the place lacks. */
export const UNKNOWN_WORD_COSTS: Record<WordClass, number> = {
  proper: 4.5,
  qualifier: 1.5,
  streetType: 1.3,
  particle: 0.3,
  article: 0.2,
};
/** For the unknown words that end a query, together: they may be a state or a flat. */
export const UNKNOWN_SUFFIX_COST = 2.4;
/** For an unknown word that a place of the same name does have, and so is the name of another town. */
export const OTHER_TOWN_COST = 2.5;
export const UNKNOWN_HOUSE_NUMBER_COST = 2.2;
export const UNKNOWN_POSTCODE_COST = 0.5;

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
/** For "10" against the house "10a" or "8-12". */
export const PARTIAL_HOUSE_NUMBER_COST = 0.9;

/** When the query has every core word of the name. */
export const WHOLE_CORE_BONUS = 0.45;
/** When it also has the street type and the qualifiers. */
export const WHOLE_NAME_BONUS = 0.2;
/** The same for an address, where it must outweigh the distance across a city. */
export const WHOLE_ADDRESS_BONUS = 0.6;

export const ADDRESS_IMPORTANCE = 1.15;
/** For each word of the address's own postcode and district. */
export const ADDRESS_CONTEXT_BONUS = 0.4;

/** Multiplies ln(1 + distance in km). */
export const DISTANCE_WEIGHT = 0.25;
