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
  body { height: 140vw; padding: 6vw; display: flex; flex-direction: column; justify-content: space-between; overflow: hidden; color: ${COLORS.foreground}; font: 2.8vw/1.3 Inter, system-ui, sans-serif }
  header { padding: 5vw 5vw 0; border-radius: 4vw; background: ${COLORS.primary}; color: ${COLORS.card}; overflow-wrap: anywhere }
  header > div { display: flex; align-items: center; justify-content: space-between; gap: 6vw }
  .wordmark { font-size: 4.4vw; font-weight: 800; letter-spacing: -0.04em }
  h1 { margin: 1vw 0 2vw; font-size: 7.4vw; line-height: 1.08; font-weight: 800; letter-spacing: -0.03em }
  h1.long { font-size: 4.4vw }
  .facade { flex: none; padding: 2.5vw 2.5vw 1vw; border-radius: 3.5vw 3.5vw 0 0; background: ${COLORS.facade} }
  .facade div { display: flex }
  .facade span { width: 3vw; height: 4.2vw; margin: 1vw; border-radius: 1.5vw 1.5vw 0 0 }
  main { display: flex; align-items: center; gap: 5vw; padding: 0 1vw }
  main svg { flex: none; width: 38vw; height: 38vw }
  figure { text-align: center }
  .code { display: inline-block; margin-top: 1vw; padding: 1.5vw 6vw; border-radius: 10vw; background: ${COLORS.accent}; font-size: 8vw; font-weight: 800; letter-spacing: 0.1em }
  ol { padding: 0; counter-reset: step }
  li { display: flex; align-items: center; gap: 2vw; padding: 1.2vw 0; font-size: 2.5vw; counter-increment: step }
  li::before { content: counter(step); flex: none; width: 6vw; border-radius: 50%; background: ${COLORS.primaryContainer}; color: ${COLORS.primary}; font-weight: 800; line-height: 6vw; text-align: center }
  footer { color: ${COLORS.foregroundSecondary}; font-size: 2.1vw; text-align: center }
</style>
</head>
<body>
<header>
  <p class="wordmark">palier</p>
  <h1 class="{{#isLongName}}long{{/isLongName}}">{{buildingName}}</h1>
  <div>
    <p>{{tagline}}</p>
    <div class="facade">{{#floors}}<div>{{#windows}}<span style="background:{{.}}"></span>{{/windows}}</div>{{/floors}}</div>
  </div>
</header>
<main>{{{qrCodeSvg}}}<ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol></main>
<figure>{{codeLabel}}<br><span class="code">{{code}}</span></figure>
<footer>{{footer}}<br>{{inviteUrl}}</footer>
</body>
</html>`;
