/** A recognised word with its box in pixels. */
export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Words that stand together on a line. */
export interface Cell {
  text: string;
  words: Word[];
  left: number;
  right: number;
  line: number;
}

export interface Line {
  cells: Cell[];
  /** Its vertical middle, in text heights from the top of the image. */
  level: number;
}

/** A word that was read with less confidence is marked for the user. */
export const SURE = 85;

export const HAN = /\p{sc=Han}/u;

/** A wider gap, in text heights, ends a cell. */
const CELL_GAP = 1.2;

const median = (values: number[]) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

/** A row's logo reads as a few signs, with no confidence at all. */
const isLogo = ({ text, confidence }: Word) =>
  confidence < 1 && text.length < 4 && !HAN.test(text);

const textOf = (words: Word[]) =>
  words
    .map(word => word.text)
    .join(' ')
    .replace(/(?<=[\p{sc=Han}/]) (?=[\p{sc=Han}/])/gu, '');

export function linesOf(recognised: Word[][]): Line[] {
  const height = median(recognised.flat().map(word => word.bottom - word.top));
  return recognised
    .map(words => words.filter((word, index) => index > 0 || !isLogo(word)))
    .filter(words => words.length > 0)
    .map((words, line) => {
      const groups: Word[][] = [];
      words.forEach((word, index) => {
        const gap = word.left - (words[index - 1]?.right ?? -Infinity);
        if (gap > CELL_GAP * height) {
          groups.push([]);
        }
        groups.at(-1)?.push(word);
      });
      return {
        level: median(words.map(word => word.top + word.bottom)) / 2 / height,
        cells: groups.map(group => ({
          text: textOf(group),
          words: group,
          left: Math.min(...group.map(word => word.left)),
          right: Math.max(...group.map(word => word.right)),
          line,
        })),
      };
    });
}

/** Whether the words that spell this part of a cell were all read surely. */
export const isSure = (cell: Cell, part: string): boolean =>
  cell.words
    .filter(word => word.text.includes(part) || part.includes(word.text))
    .every(word => word.confidence >= SURE);
