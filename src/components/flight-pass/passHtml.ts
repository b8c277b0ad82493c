import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { COLORS } from '../../constants/theme';
import type { PassSection } from './passSections';
import { PASS_STATUS_STYLES } from './passStatusStyles';
import type { PassContent } from './usePassContent';

/** The status colour is a border, because a print can omit backgrounds. */
const STYLESHEET = `
  @page { size: A4 landscape; margin: 36pt; }
  body { margin: 0; color: ${COLORS.background}; overflow-wrap: anywhere;
    font: 10.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, p, dl, dd { margin: 0; }
  header { display: flex; justify-content: space-between; align-items: baseline; }
  h1 { font: bold 22pt Georgia, serif; }
  header p { font: bold 22pt Menlo, monospace; }
  h2 { font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase; }
  .status { margin-top: 10pt; padding: 10pt 14pt; border: 2pt solid; border-left-width: 16pt; }
  .status h2 { font-size: 20pt; letter-spacing: 0.02em; }
  .conditions { margin-top: 12pt; }
  .conditions p { white-space: pre-wrap; }
  main { display: flex; gap: 18pt; margin: 16pt 0; }
  main section { flex: 1; }
  main h2 { padding-bottom: 4pt; border-bottom: 1pt solid; }
  dt { margin-top: 6pt; font-size: 8.5pt; }
  dd { font-weight: bold; }
  footer { padding-top: 6pt; border-top: 0.5pt solid; font-size: 9pt; }
`;

function renderSection({ title, rows }: PassSection): string {
  const items = rows.map(
    ({ label, value }) => `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return `<section><h2>${escapeHtml(title)}</h2><dl>${items.join('')}</dl></section>`;
}

function renderConditions(conditions: string, t: TFunction): string {
  return `<section class="conditions">
    <h2>${escapeHtml(t('plans.notices.conditions'))}</h2><p>${escapeHtml(conditions)}</p>
  </section>`;
}

export function renderPassHtml(pass: PassContent, language: string, t: TFunction): string {
  const title = escapeHtml(t('flightPass.documentTitle'));
  const reference = escapeHtml(pass.reference);

  return `<!doctype html>
<html lang="${escapeHtml(language)}">
<head><meta charset="utf-8"><title>${title} ${reference}</title><style>${STYLESHEET}</style></head>
<body>
  <header><h1>${title}</h1><p>${reference}</p></header>
  <section class="status" style="border-color: ${COLORS[PASS_STATUS_STYLES[pass.status].tone]}">
    <p>${escapeHtml(t('flightPass.documentStatus', { time: pass.statusTime }))}</p>
    <h2>${escapeHtml(pass.statusTitle)}</h2>
    <p>${escapeHtml(pass.statusMessage)}</p>
    <p><strong>${escapeHtml(pass.confirmation)}</strong></p>
  </section>
  ${pass.conditions ? renderConditions(pass.conditions, t) : ''}
  <main>${pass.sections.map(renderSection).join('')}</main>
  <footer>${escapeHtml(t('flightPass.documentNote'))}</footer>
</body>
</html>`;
}
