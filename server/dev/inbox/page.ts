import Mustache from 'mustache';
import { COLORS } from '../../src/html/colors.js';
import type { RecordedPush } from '../fake-push-sender.js';
import type { InboxMail } from './inbox-mail.js';

const TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Palier inbox</title>
<style>
  body { max-width: 640px; margin: 0 auto; padding: 24px 16px; background: ${COLORS.background}; color: ${COLORS.foreground}; font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 30px; letter-spacing: -0.5px; }
  h2 { margin: 28px 0 0; font-size: 21px; }
  h3 { margin: 0; font-size: 17px; }
  a { color: ${COLORS.primary}; font-weight: 700; text-decoration: none; }
  p, time, details { margin: 0; color: ${COLORS.foregroundSecondary}; }
  article { display: grid; gap: 12px; margin-top: 16px; padding: 20px; border-radius: 24px; background: ${COLORS.card}; }
  code { padding: 8px 16px; border-radius: 14px; background: ${COLORS.primaryContainer}; font-size: 22px; font-weight: 700; letter-spacing: 3px; user-select: all; }
  summary { cursor: pointer; }
  pre { white-space: pre-wrap; }
  .row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
  .button { padding: 12px 20px; border-radius: 999px; background: ${COLORS.accent}; color: ${COLORS.onAccent}; }
</style>
</head>
<body>
<header class="row"><h1>Palier inbox</h1><a href="/">Refresh</a></header>
<main>
  <h2>Mails</h2>
  {{#mails}}
  <article>
    <div>
      <div class="row"><h3>{{to}}</h3><time>{{time}}</time></div>
      <p>{{subject}}</p>
    </div>
    {{#previewLink}}
    <div class="row"><code>{{code}}</code><a class="button" href="{{previewLink}}" target="_blank">Open in the preview</a></div>
    {{/previewLink}}
    <details><summary>Full text</summary><pre>{{text}}</pre></details>
  </article>
  {{/mails}}
  {{^mails}}
  <article><h3>No mail yet</h3><p>Ask for a sign-in link in the app, then refresh this page.</p></article>
  {{/mails}}
  <h2>Pushes</h2>
  {{#pushes}}
  <article>
    <div>
      <div class="row"><h3>{{payload.subject}}</h3><p>{{payload.type}}</p></div>
      {{payload.preview}}
    </div>
    <p>To user {{userId}}</p>
  </article>
  {{/pushes}}
  {{^pushes}}
  <article><h3>No push yet</h3><p>Send a message or publish a post in the app, then refresh this page.</p></article>
  {{/pushes}}
</main>
</body>
</html>`;

export function renderInboxPage(mails: InboxMail[], pushes: RecordedPush[]): string {
  return Mustache.render(TEMPLATE, {
    mails: mails.map((mail) => ({ ...mail, time: mail.receivedAt.toLocaleTimeString() })),
    pushes,
  });
}
