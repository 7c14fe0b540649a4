/**
 * The PDF breaks its own lines, so that each row's height is known whichever font the phone has.
 * Widths are upper estimates for sans-serif fonts, in em.
 */

const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ .,:;'!|()ijlftrI/-]/, 0.38],
  [/[mwMW@%]/, 1],
  [/[a-z0-9]/, 0.58],
  [/[\p{ASCII}\p{Script=Latin}]/u, 0.76],
  [/\p{Script=Han}/u, 1],
];
const DEFAULT_CHARACTER_WIDTH = 1.3;

/** A Chinese character, or a run of other characters with the spaces after it. */
const WORD_PATTERN = /\p{Script=Han} *|[^\p{Script=Han} ]+ */gu;
const CHARACTER_PATTERN = /.\p{M}*/gu;

/** Returns at least one line. A word wider than `maxWidthEm` breaks between characters. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const words = text.replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
  const segments = words.flatMap((word) =>
    measureText(word.trimEnd()) > maxWidthEm ? (word.match(CHARACTER_PATTERN) ?? []) : [word],
  );

  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (measureText((line + segment).trimEnd()) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}

function measureText(text: string): number {
  return [...text].reduce((width, character) => width + measureCharacter(character), 0);
}

const widthByCharacter = new Map<string, number>();

function measureCharacter(character: string): number {
  const width =
    widthByCharacter.get(character) ??
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_CHARACTER_WIDTH;
  widthByCharacter.set(character, width);
  return width;
}
