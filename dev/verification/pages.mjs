import { renderPage } from '../http/page.mjs';

const SERVICE_NAME = 'Development verification provider';

export function renderDecisionPage({ defaultReason }) {
  return renderPage({
    serviceName: SERVICE_NAME,
    title: 'Verify your identity',
    content: `<p>A real provider checks a document here. Choose the result instead.</p>
      <form method="post"><button name="decision" value="approve" class="primary">Approve</button></form>
      <form method="post" class="card">
        <label for="reason">Reason</label>
        <input id="reason" name="reason" placeholder="${defaultReason}" dir="auto">
        <button name="decision" value="decline" class="danger">Decline</button>
      </form>
      <form method="post"><button name="decision" value="review">Leave in review</button></form>
      <p>To decide a session in review, open this page's address again.</p>`,
  });
}

export function renderClosedPage() {
  return renderPage({
    serviceName: SERVICE_NAME,
    title: 'This session has ended',
    content: '<p>It was decided or has expired. Close this page and return to the app.</p>',
  });
}
