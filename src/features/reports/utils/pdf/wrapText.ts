/** The PDF breaks its own lines, so that each row's height is known whichever font the phone has. */
import { measureText } from '../measureText';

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
