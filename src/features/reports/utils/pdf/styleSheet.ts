import { lightTheme } from '../../../../theme';
import * as size from './dimensions';
import type { Markup } from './markup';

const { colors, tints } = lightTheme;

export const STYLE_SHEET: Markup = {
  source: `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text};
  background: ${colors.surface};
  font: ${size.FONT_SIZE}px/${size.LINE_HEIGHT}px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page {
  position: relative;
  width: ${size.PAGE_WIDTH}px;
  height: ${size.PAGE_HEIGHT}px;
  padding: ${size.PAGE_MARGIN}px ${size.PAGE_MARGIN}px 0;
}
.page + .page { page-break-before: always; }
.muted { color: ${colors.secondaryText}; }
.spread { display: flex; justify-content: space-between; gap: 24px; }
.spread > :last-child { flex: none; text-align: right; }
.truncated { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
footer {
  position: absolute;
  right: ${size.PAGE_MARGIN}px;
  bottom: 20px;
  left: ${size.PAGE_MARGIN}px;
  font-size: 10px;
}

.overview { display: flex; flex-direction: column; gap: 14px; height: ${size.OVERVIEW_HEIGHT}px; }
header { padding: 18px 20px; border-radius: 10px; color: ${colors.onHeader}; background: ${colors.header}; }
h1 { font-size: 22px; line-height: 28px; }
.brand { font-size: 15px; line-height: 28px; font-weight: 700; }
.scope { font-size: 13px; line-height: 18px; overflow-wrap: anywhere; }
.figures { display: flex; gap: 8px; }
.figures > div { flex: auto; padding: 10px 12px; border-radius: 8px; background: ${colors.background}; }
.figures > :last-child { background: ${tints.primary}; color: ${colors.primary}; }
.figures b { display: block; font-size: 17px; line-height: 24px; }
.chart { display: flex; flex: 1; gap: 4px; padding-bottom: 18px; }
.chart > div { position: relative; flex: 1; border-bottom: 1px solid ${colors.divider}; }
.bar { position: absolute; bottom: 0; width: 100%; border-radius: 3px 3px 0 0; background: ${colors.chartBar}; }
.bar.peak { background: ${colors.primary}; }
.tick { position: absolute; top: 100%; left: 50%; transform: translate(-50%, 3px); font-size: 10px; white-space: nowrap; }
.note { font-size: 10px; }

h2 { height: ${size.TABLE_TITLE_HEIGHT}px; padding-top: 18px; font-size: 13px; }
table { width: ${size.CONTENT_WIDTH}px; table-layout: fixed; border-spacing: 0; }
th {
  height: ${size.TABLE_HEADING_HEIGHT}px;
  padding: 0 ${size.CELL_PADDING_X}px;
  color: ${colors.primary};
  background: ${tints.primary};
  font-size: ${size.HEADING_FONT_SIZE}px;
  line-height: 12px;
  text-align: right;
}
td {
  padding: ${size.CELL_PADDING_Y}px ${size.CELL_PADDING_X}px;
  border-bottom: ${size.ROW_BORDER_WIDTH}px solid ${colors.divider};
  text-align: right;
  vertical-align: top;
  white-space: pre;
}
.label { text-align: left; }
.total td { background: ${colors.background}; font-weight: 700; }
`,
};
