import escapeHtml from 'escape-html';

import { renderPage } from '../http/page.mjs';
import { TEST_LOGINS } from '../seed/testLogins.mjs';

const SERVICE_NAME = 'Development sign-in service';

const STYLES = `
  button.card { padding: 8px 14px; border-color: transparent; background: var(--card); text-align: start; }
  button small { display: block; color: var(--muted); font-size: 14px; font-weight: 400; }
`;

function renderLoginButton({ login, fullName, description }) {
  return `<button class="card" name="login" value="${login}">
    ${fullName}<small>${description}</small>
  </button>`;
}

export function renderLoginPage() {
  return renderPage({
    serviceName: SERVICE_NAME,
    title: 'Choose a test login',
    styles: STYLES,
    content: `<form method="post">${TEST_LOGINS.map(renderLoginButton).join('')}</form>
      <form method="post" class="card">
        <h2>Another login</h2>
        <p>A login that has not been used before becomes a new agent.</p>
        <label for="login">Login</label>
        <input id="login" name="login" required pattern=".*\\S.*" autocapitalize="none">
        <label for="fullName">Full name</label>
        <input id="fullName" name="fullName" required dir="auto">
        <button class="primary">Sign in</button>
      </form>
      <form method="post"><button class="danger" name="deny" value="true">Deny access</button></form>`,
  });
}

export function renderErrorPage(message) {
  return renderPage({
    serviceName: SERVICE_NAME,
    title: 'Sign-in failed',
    content: `<p>${escapeHtml(message)}</p><p>Close this page and sign in again from the app.</p>`,
  });
}
