import escape from 'lodash/escape';

export interface CaughtMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  at: number;
}

const LISTED = 300;

export function inboxPage(mails: CaughtMail[], openIndex: number) {
  const links = mails.map(
    (mail, index) => `<a href="/?open=${index}" ${index === openIndex ? 'aria-current="true"' : ''}>
      <b>${escape(mail.subject)}</b>
      <small>${escape(mail.to)} · ${new Date(mail.at).toLocaleString()}</small>
    </a>`,
  );
  const open = mails[openIndex];
  const reader = open
    ? `<p>From ${escape(open.from)} to ${escape(open.to)}</p>
       <iframe title="Email" sandbox="allow-popups allow-popups-to-escape-sandbox"
         srcdoc="${escape(open.html.replace('<head>', '<head><base target="_blank">'))}"></iframe>
       <details><summary>Text part</summary><pre>${escape(open.text)}</pre></details>`
    : '<p>No mail yet. Place an order, then refresh.</p>';

  return `<!doctype html>
<html lang="en">
<title>Cropmark inbox</title>
<link rel="icon" href="data:,">
<style>
  body { margin: 0; height: 100vh; display: flex; font: 14px/1.4 system-ui, sans-serif; color: #141a24 }
  nav { width: 380px; overflow: auto; border-right: 1px solid #e6e3dc }
  nav a { display: block; padding: 12px 16px; border-top: 1px solid #e6e3dc; color: inherit; text-decoration: none }
  nav a[aria-current] { background: #fbe7f2 }
  h1 { margin: 16px; font-size: 20px }
  small { display: block; color: #566070 }
  main { flex: 1; display: flex; flex-direction: column; padding: 0 16px 16px }
  iframe { flex: 1; margin-bottom: 12px; border: 1px solid #e6e3dc; border-radius: 10px }
  pre { white-space: pre-wrap }
</style>
<nav><h1>Inbox</h1><a href="/">Refresh</a>${links.slice(-LISTED).reverse().join('')}</nav>
<main>${reader}</main>`;
}
