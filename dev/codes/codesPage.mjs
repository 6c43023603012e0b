import escapeHtml from 'escape-html';
import express from 'express';
import QRCode from 'qrcode';

import { formatRecyclerCode } from '../../domain/recyclerCode.js';
import { startHttpServer } from '../http/server.mjs';
import { renderPage } from '../http/page.mjs';

const MAX_RECYCLER_COUNT = 50;

const FAILING_CODES = [
  { title: 'Unknown recycler', caption: 'Not found', text: formatRecyclerCode('UNKNOWN23456') },
  { title: 'Other text', caption: 'Not a recycler code', text: 'hello' },
];

// One code a row, so that a camera sees only one at a time.
const STYLES = `
  main { gap: 24px; }
  section { display: grid; gap: 8px; justify-items: center; text-align: center; }
  svg { width: 240px; border-radius: 8px; }
  code { font-size: 17px; user-select: all; }
`;

async function listRecyclerCodes(database) {
  const { rows } = await database.query('SELECT * FROM recyclers ORDER BY id LIMIT $1', [
    MAX_RECYCLER_COUNT,
  ]);
  return rows.map((row) => ({
    title: row.display_name,
    caption: `${row.points_balance} points, ${row.status}`,
    text: formatRecyclerCode(row.id),
  }));
}

async function renderCode({ title, caption, text }) {
  return `<section class="card">
    <h2>${escapeHtml(title)}</h2>
    <p>${caption}</p>
    ${await QRCode.toString(text, { type: 'svg' })}
    <code>${text}</code>
  </section>`;
}

/** Serves the recyclers' QR codes, which the network's customer app shows in production. */
export function startCodesPage({ host, port, database }) {
  const app = express();
  app.get('/', async (request, response) => {
    const codes = [...(await listRecyclerCodes(database)), ...FAILING_CODES];
    const sections = await Promise.all(codes.map(renderCode));
    response.send(
      renderPage({
        serviceName: 'Development recyclers',
        title: 'Scan or type a code',
        styles: STYLES,
        content: sections.join(''),
      }),
    );
  });
  return startHttpServer(app, { host, port });
}
