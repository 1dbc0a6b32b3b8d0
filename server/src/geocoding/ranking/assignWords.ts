import type { QueryWord } from '../parseQuery';
import { classifyWord } from '../text/wordClasses';
import { isNumber } from '../text/words';
import { UNKNOWN_WORD_COSTS, WORD_ORDER_COST } from './costs';
import type { WordMatch } from './matchWord';

/** Returns the cost of reading `word` as a place's context, or Infinity. */
export type GetContextCost = (word: QueryWord) => number;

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
  getContextCost: GetContextCost,
): Assignment[] {
  const usedIndexes: number[] = [];
  return queryWords.map((word) => {
    const assignment = assignToName(word, nameWords, usedIndexes);
    const contextCost = assignment?.cost === 0 ? Infinity : getContextCost(word);
    const unknownCost = UNKNOWN_WORD_COSTS[word.wordClass];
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
