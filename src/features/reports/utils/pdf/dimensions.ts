/** The PDF's geometry in CSS pixels. The paginator and the style sheet both read it. */

export const PAGE_WIDTH = 793;
/** A4 is 1,122 px high. The remainder absorbs a print engine's rounding. */
export const PAGE_HEIGHT = 1104;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const FOOTER_HEIGHT = 56;
export const CONTENT_HEIGHT = PAGE_HEIGHT - PAGE_MARGIN - FOOTER_HEIGHT;

/** The first page's title, key figures and chart. */
export const OVERVIEW_HEIGHT = 372;

export const TABLE_TITLE_HEIGHT = 40;
export const TABLE_HEADING_HEIGHT = 30;
export const HEADING_FONT_SIZE = 10;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING_X = 6;
export const CELL_PADDING_Y = 3;
export const ROW_BORDER_WIDTH = 1;
