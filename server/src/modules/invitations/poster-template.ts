import { COLORS } from '../../html/colors.js';

/** An A4 page. Sizes are relative to its width, because iOS and Android scale print units apart. */
export const POSTER_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{buildingName}}</title>
<style>
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { height: 140vw; padding: 6vw; display: flex; flex-direction: column; justify-content: space-between; color: ${COLORS.foreground}; font: 2.9vw/1.3 Inter, system-ui, sans-serif }
  header { display: flex; align-items: flex-end; justify-content: space-between; gap: 3vw; padding: 5vw 5vw 0; border-radius: 4vw; background: ${COLORS.primary}; color: ${COLORS.card} }
  header > div:first-child { padding-bottom: 5vw; overflow-wrap: anywhere }
  .wordmark { font-size: 4.4vw; font-weight: 800; letter-spacing: -0.04em; color: ${COLORS.accent} }
  h1 { margin: 1.5vw 0; font-size: 7vw; line-height: 1.08; font-weight: 800; letter-spacing: -0.03em }
  h1.long { font-size: 4.2vw }
  .facade { flex: none; padding: 3vw 2.5vw 1.5vw; border-radius: 3.5vw 3.5vw 0 0; background: ${COLORS.facade} }
  .facade div { display: flex }
  .facade span { width: 3vw; height: 4.2vw; margin: 1vw; border-radius: 1.5vw 1.5vw 0 0 }
  figure { text-align: center }
  figure svg { display: block; width: 38vw; height: 38vw; margin: 0 auto 3vw }
  .code { display: inline-block; margin-top: 1vw; padding: 1vw 5vw; border-radius: 10vw; background: ${COLORS.accent}; font-size: 7vw; font-weight: 800; letter-spacing: 0.1em }
  ol { padding: 0 3vw; counter-reset: step }
  li { display: flex; align-items: center; gap: 2.5vw; padding: 1vw 0; counter-increment: step }
  li::before { content: counter(step); flex: none; width: 6vw; border-radius: 50%; background: ${COLORS.primaryContainer}; color: ${COLORS.primary}; font-weight: 800; line-height: 6vw; text-align: center }
  footer { color: ${COLORS.foregroundSecondary}; font-size: 2.1vw; text-align: center }
</style>
</head>
<body>
<header>
  <div><p class="wordmark">palier</p><h1 class="{{#isLongName}}long{{/isLongName}}">{{buildingName}}</h1><p>{{tagline}}</p></div>
  <div class="facade">{{#floors}}<div>{{#windows}}<span style="background:{{.}}"></span>{{/windows}}</div>{{/floors}}</div>
</header>
<figure>{{{qrCodeSvg}}}<figcaption>{{codeLabel}}<br><span class="code">{{code}}</span></figcaption></figure>
<ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol>
<footer>{{footer}}<br>{{inviteUrl}}</footer>
</body>
</html>`;
