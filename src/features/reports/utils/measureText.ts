const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [/[ .,:;'!|()ijlftrI/-]/, 0.38],
  [/[mwMW@%]/, 1],
  [/[a-z0-9]/, 0.58],
  [/[\p{ASCII}\p{Script=Latin}]/u, 0.76],
  [/\p{Script=Han}/u, 1],
];
const DEFAULT_CHARACTER_WIDTH = 1.3;

/** An upper estimate of the width of `text` in a sans-serif font, in em. */
export function measureText(text: string): number {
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
