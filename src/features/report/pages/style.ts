export const MARGIN_PT = 40;

/** The same in every theme, and clear on a clinic's black-and-white copier. */
export const INK = {
  text: '#2b2326',
  muted: '#6b5f63',
  line: '#ddd3d5',
  accent: '#c9365f',
  tint: '#fdeef1',
};

export const STYLE = `
@page { size: A4; margin: ${MARGIN_PT}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${INK.muted} } }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { margin: 0; color: ${INK.text}; font: 9pt/1.4 -apple-system, "Hiragino Sans", "Noto Sans CJK JP", sans-serif }
h1 { margin: 0; font-size: 17pt }
h2 { margin: 13pt 0 4pt; padding-left: 6pt; border-left: 3pt solid ${INK.accent}; font-size: 11pt; break-after: avoid }
p { margin: 2pt 0 }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 12pt }
.name { flex: none; width: 150pt; border-bottom: 0.75pt solid ${INK.muted}; color: ${INK.muted} }
.note, small { color: ${INK.muted}; font-size: 7.5pt; font-weight: normal }
table { width: 100%; margin-bottom: 5pt; border-collapse: collapse; font-variant-numeric: tabular-nums }
tr, figure, .day { break-inside: avoid }
th, td { padding: 1.5pt 4pt; border-bottom: 0.5pt solid ${INK.line}; text-align: right; vertical-align: top; overflow-wrap: break-word }
th { font-weight: normal }
th:first-child { text-align: left; white-space: nowrap }
thead th { background: ${INK.tint}; font-size: 8pt; font-weight: bold; vertical-align: bottom }
figure { margin: 0 0 5pt }
svg { display: block; width: 100% }
.day { table-layout: fixed }
.day thead th { font-size: 9pt }
.day th:first-child { white-space: normal }
.words { text-align: left; white-space: pre-line }
`;
