import { HAN, SURE, type Word } from './cells';

/** Fewer different characters are what the Chinese model made of icons. */
const LEAST_CHARACTERS = 5;

const shared = (from: number[], to: number[]) =>
  Math.min(...to) - Math.max(...from);

function covers(one: Word, other: Word): boolean {
  const width = Math.max(one.right - one.left, other.right - other.left);
  return (
    shared([one.top, other.top], [one.bottom, other.bottom]) > 0 &&
    shared([one.left, other.left], [one.right, other.right]) > 0.7 * width
  );
}

/**
 * Chooses between two readings of one image. The Chinese model misreads digits,
 * so on a Chinese screen the surer of the two models decides each other word.
 */
export function mergeLanguages(latin: Word[][], chinese: Word[][]): Word[][] {
  const characters = chinese
    .flat()
    .filter(word => word.confidence >= SURE)
    .flatMap(word => [...word.text].filter(character => HAN.test(character)));
  if (new Set(characters).size < LEAST_CHARACTERS) {
    return latin;
  }
  const rivals = latin.flat();
  return chinese.map(line =>
    line.map(word => {
      const rival = rivals.find(other => covers(word, other));
      return rival && !HAN.test(word.text) && rival.confidence > word.confidence
        ? rival
        : word;
    }),
  );
}
