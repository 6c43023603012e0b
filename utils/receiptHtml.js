import escapeHtml from 'escape-html';
import i18next, { t } from 'i18next';

import { getReference } from '../domain/collection';
import {
  formatCoordinates,
  formatFullDate,
  formatMaskedRecycler,
  formatNumber,
  formatStatusReason,
  formatTime,
  isolateLeftToRight,
} from '../localization/format';
import { getDirection } from '../localization/translator';
import { LIGHT_COLORS as colors } from '../styles/colors';
import { STATUS_STYLES } from '../styles/tokens';

const STYLE_SHEET = `
  @page { margin: 16px; }
  body { font: 16px/1.5 -apple-system, Roboto, sans-serif; color: ${colors.text}; margin: 24px;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header { background: linear-gradient(135deg, ${colors.headerGradient.join(', ')});
    color: ${colors.onDark}; padding: 24px 28px; border-radius: 18px; }
  h1 { margin: 0; font-size: 30px; }
  .status { margin: 20px 0; padding: 14px 20px; border-radius: 12px; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; margin-bottom: 28px; }
  th, td { padding: 10px 8px; border-bottom: 1px solid ${colors.divider}; text-align: end; }
  th:first-child, td:first-child { text-align: start; white-space: nowrap; }
  th { color: ${colors.muted}; font-weight: 400; }
  tfoot td { font-size: 20px; font-weight: 700; border-bottom: 0; }`;

function buildRow(cells, tagName = 'td') {
  return `<tr>${cells.map((cell) => `<${tagName}>${escapeHtml(cell)}</${tagName}>`).join('')}</tr>`;
}

function buildStatus(collection) {
  const { text, fill } = colors.tones[STATUS_STYLES[collection.status].tone];
  const paragraphs = [
    t(`receipt.statuses.${collection.status}`),
    formatStatusReason(collection),
    collection.isVoidPending && t('void.pending'),
  ];
  const content = paragraphs.filter(Boolean).map(escapeHtml).join('<br>');
  return `<p class="status" style="color: ${text}; background: ${fill}">${content}</p>`;
}

function buildFactTable(collection, agentName) {
  const { id, capturedAt, lat } = collection;
  const facts = [
    [t('collection.reference'), isolateLeftToRight(getReference(id))],
    [t('receipt.date'), `${formatFullDate(capturedAt)} ${formatTime(capturedAt)}`],
    [t('recycler.title'), formatMaskedRecycler(collection)],
    [t('receipt.agent'), agentName],
    [t('location.label'), lat === null ? t('location.none') : formatCoordinates(collection)],
  ];
  return `<table>${facts.map((cells) => buildRow(cells)).join('')}</table>`;
}

function buildLineTable({ lines, totalKg, totalPoints }) {
  const headings = [
    t('entry.material'),
    t('entry.grade'),
    t('receipt.weight'),
    t('receipt.points'),
  ];
  const rows = lines.map((line) => [
    t(`wasteTypes.${line.wasteType}.name`),
    line.grade,
    t('units.weight', { value: line.weightKg }),
    formatNumber(line.points),
  ]);
  const totals = [
    t('receipt.total'),
    '',
    t('units.weight', { value: totalKg }),
    formatNumber(totalPoints),
  ];
  return `<table>
    <thead>${buildRow(headings, 'th')}</thead>
    <tbody>${rows.map((cells) => buildRow(cells)).join('')}</tbody>
    <tfoot>${buildRow(totals)}</tfoot>
  </table>`;
}

/** Returns a self-contained HTML page in the current language. Every value is escaped. */
export function buildReceiptHtml(collection, agentName) {
  const { language } = i18next;
  return `<!DOCTYPE html>
<html lang="${language}" dir="${getDirection(language)}">
  <head><meta charset="utf-8"><title>${t('receipt.title')}</title><style>${STYLE_SHEET}</style></head>
  <body>
    <header><h1>${t('common.appName')}</h1>${t('receipt.title')}</header>
    ${buildStatus(collection)}
    ${buildFactTable(collection, agentName)}
    ${buildLineTable(collection)}
  </body>
</html>`;
}
