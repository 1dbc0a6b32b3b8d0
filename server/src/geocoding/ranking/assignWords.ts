import type { QueryWord } from '../parseQuery';
import { classifyWord } from '../text/wordClasses';
import { isNumber } from '../text/words';
import { CONTEXT_COST, UNKNOWN_WORD_COSTS, WORD_ORDER_COST } from './costs';
import type { WordMatch } from './matchWord';

export interface NameAssignment extends WordMatch {
  word: QueryWord;
  role: 'name';
  nameIndex: number;
}

export type Assignment =
  NameAssignment | { word: QueryWord; role: 'context' | 'unknown'; cost: number };

/** Reads each query word as a word of the name, as context or as unknown, whichever costs least. */
export function assignWords(
  queryWords: QueryWord[],
  nameWords: string[],
  contextWords: string[],
): Assignment[] {
  const usedIndexes: number[] = [];
  return queryWords.map((word) => {
    const assignment = assignToName(word, nameWords, usedIndexes);
    const unknownCost = UNKNOWN_WORD_COSTS[word.wordClass];
    const canBeContext = CONTEXT_COST < Math.min(assignment?.cost ?? Infinity, unknownCost);
    const contextCost = canBeContext ? computeContextCost(word, contextWords) : Infinity;
    if (assignment && assignment.cost <= Math.min(contextCost, unknownCost)) {
      usedIndexes.push(assignment.nameIndex);
      return assignment;
    }
    return contextCost <= unknownCost
      ? { word, role: 'context', cost: contextCost }
      : { word, role: 'unknown', cost: unknownCost };
  });
}

export function isInName(assignment: Assignment): assignment is NameAssignment {
  return assignment.role === 'name';
}

export function isUnknownNumber({ role, word }: Assignment): boolean {
  return role === 'unknown' && isNumber(word.text);
}

function assignToName(
  word: QueryWord,
  nameWords: string[],
  usedIndexes: number[],
): NameAssignment | undefined {
  const nextIndex = (usedIndexes.at(-1) ?? -1) + 1;
  let best: NameAssignment | undefined;
  for (const [nameIndex, nameWord] of nameWords.entries()) {
    const match = word.matchWord(nameWord);
    if (!match || usedIndexes.includes(nameIndex)) continue;
    const skippedWords = nameWords.slice(nextIndex, nameIndex);
    const isInOrder = nameIndex >= nextIndex && !skippedWords.map(classifyWord).includes('proper');
    const cost = match.cost + (isInOrder ? 0 : WORD_ORDER_COST);
    if (!best || cost < best.cost) {
      best = { word, role: 'name', nameIndex, isWhole: match.isWhole, cost };
    }
  }
  return best;
}

function computeContextCost(word: QueryWord, contextWords: string[]): number {
  // One or two digits are a house number, not the start of a postcode.
  const mustBeWhole = isNumber(word.text) && word.text.length <= 2;
  let lowestCost = Infinity;
  for (const contextWord of contextWords) {
    const match = word.matchWord(contextWord);
    if (match && (match.isWhole || !mustBeWhole)) lowestCost = Math.min(lowestCost, match.cost);
  }
  return CONTEXT_COST + lowestCost;
}
