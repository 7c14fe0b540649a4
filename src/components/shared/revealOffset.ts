import { spacing } from '../../theme';

/** A vertical range of a scroll view's content, in dp. */
interface Range {
  top: number;
  height: number;
}

const MARGIN = spacing.sm;

/** The nearest scroll offset that shows `field`, or null when no scrolling is needed. */
export function calculateRevealOffset(field: Range, viewport: Range): number | null {
  const isMeasured = viewport.height > 0;
  if (!isMeasured) return null;
  const maxOffset = Math.max(field.top - MARGIN, 0);
  const minOffset = field.top + field.height + MARGIN - viewport.height;
  const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
  return offset === viewport.top ? null : offset;
}
