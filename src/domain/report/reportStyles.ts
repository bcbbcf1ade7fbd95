import { COLORS } from '../../../constants/colors';

// The print engines cannot load the bundled fonts, so the report uses each system's Japanese font.
export const REPORT_STYLES = `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 12px/1.5 'Hiragino Maru Gothic ProN', 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
  color: ${COLORS.textPrimary}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
section, tr, figure, .unbroken { break-inside: avoid; page-break-inside: avoid; }
section { padding-top: 18px; }
section.continued { padding-top: 10px; }
h2 {
  display: flex; align-items: center; gap: 8px; margin-bottom: 10px; padding-bottom: 4px;
  border-bottom: 2px solid ${COLORS.primary}; font-size: 17px; color: ${COLORS.primary};
}
h3 { margin-bottom: 6px; font-size: 13px; }
.sprite { flex: none; width: 28px; height: 28px; }
.note { margin-top: 6px; font-size: 10.5px; color: ${COLORS.textSecondary}; }
.rule { height: 36px; border-bottom: 1px dashed ${COLORS.strongOutline}; }
footer { margin-top: 14px; font-size: 10px; text-align: right; color: ${COLORS.textSecondary}; }

header {
  display: flex; align-items: flex-end; padding: 0 14px; border-radius: 16px 16px 6px 6px;
  border-bottom: 10px solid ${COLORS.chartBar}; background: ${COLORS.primarySurface};
}
.scene { display: flex; }
.scene .sprite { width: 48px; height: 72px; }
.title { flex: 1; padding: 16px 8px; text-align: center; color: ${COLORS.primary}; }
.title p { font-size: 13px; letter-spacing: 0.1em; }
h1 { line-height: 1.35; }
h1.short { font-size: 30px; }
h1.long { font-size: 20px; }
.period { margin-top: 12px; font-size: 13px; }
.period b, .author b { margin-right: 10px; color: ${COLORS.primary}; }
.author { display: flex; align-items: flex-end; justify-content: flex-end; gap: 4px; height: 34px; font-size: 13px; }
.author b { margin-left: 16px; }
.blank { width: 40px; border-bottom: 1px solid ${COLORS.textPrimary}; }
.blank.wide { width: 220px; }
.totals { display: flex; margin-top: 14px; padding: 6px 0; border: 1px solid ${COLORS.outline}; border-radius: 12px; }
.totals div { flex: 1; text-align: center; color: ${COLORS.textSecondary}; }
.totals div + div { border-left: 1px solid ${COLORS.outline}; }
.totals strong { display: block; font-size: 26px; line-height: 1.2; color: ${COLORS.primary}; }

.photos { display: flex; flex-wrap: wrap; justify-content: center; gap: 2%; }
figure { width: 30%; }
figure img { display: block; width: 100%; border-radius: 10px; }
figcaption { padding-top: 3px; font-size: 10.5px; text-align: center; color: ${COLORS.textSecondary}; }
time { white-space: nowrap; }
figcaption b { display: block; font-size: 12px; color: ${COLORS.textPrimary}; }

/* The margin hides the sliver of edges that shows outside the viewBox when the height is rounded. */
.diagram { overflow: hidden; }
.diagram svg { display: block; width: 100%; height: auto; margin: -2px 0; }

.charts { display: flex; gap: 10px; }
.charts.stacked { flex-direction: column; }
.chart { flex: 1; display: flex; flex-direction: column; padding: 10px 12px; border: 1px solid ${COLORS.outline}; border-radius: 12px; }
.stacked .chart { flex: none; }
.chart i { display: block; }
.bar { display: flex; align-items: center; gap: 6px; padding: 1px 0; font-size: 11px; line-height: 1.25; }
.bar .sprite { width: 20px; height: 20px; }
.bar .name { width: 40%; }
.bar .track { flex: 1; }
.bar .count { width: 44px; text-align: right; white-space: nowrap; }
.bar i { min-width: 2px; height: 11px; border-radius: 3px; }
.columns { flex: 1; display: flex; align-items: flex-end; justify-content: center; font-size: 10px; line-height: 1.3; }
.columns div { flex: 1; max-width: 52px; text-align: center; white-space: nowrap; }
.columns i { min-height: 1px; margin: 1px 2px 3px; border-radius: 3px 3px 0 0; }
.columns span { display: block; color: ${COLORS.textSecondary}; }

table { table-layout: fixed; border-collapse: collapse; font-size: 11px; line-height: 1.25; }
th, td { padding: 3px 2px; border: 1px solid ${COLORS.outline}; font-weight: normal; text-align: center; }
thead th { padding: 3px 1px; font-size: 10px; background: ${COLORS.background}; border-bottom-color: ${COLORS.strongOutline}; }
thead small { display: block; font-size: inherit; color: ${COLORS.textSecondary}; }
tbody th { padding-left: 6px; text-align: left; }
th.corner { width: 160px; }
th.total { width: 42px; }
td.total { font-weight: bold; }
`;
