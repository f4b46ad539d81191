import { escape } from 'es-toolkit';
import Mustache from 'mustache';
import { COLORS } from './colors.js';

/** A form that posts to the address of its page. */
interface DocumentForm {
  emailLabel?: string;
  token?: string;
  checkbox?: { name: string; value: string; label: string };
  submitLabel: string;
}

/** The content of a mail or of a public page. Every string is plain text. */
export interface DocumentContent {
  language: string;
  title: string;
  paragraphs: string[];
  sections?: { title: string; paragraphs: string[] }[];
  action?: { label: string; url: string };
  code?: { label: string; value: string };
  form?: DocumentForm;
  links?: { label: string; url: string }[];
  footer?: string;
}

const { accent, window } = COLORS;
const FLOORS = [
  { windows: [window, accent, window, window] },
  { windows: [accent, window, window, accent] },
  { windows: [window, window, accent, window] },
];

// Mail clients drop style sheets and SVG, so the layout uses tables and inline styles.
const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>{{title}}</title>
</head>
<body style="margin:0;padding:16px;background:${COLORS.background};color:${COLORS.foregroundSecondary};font:16px/1.45 Inter,system-ui,sans-serif">
<main style="display:block;max-width:520px;margin:0 auto;background:${COLORS.card};border-radius:24px;overflow:hidden;overflow-wrap:anywhere">
  <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="background:${COLORS.primary};padding:24px 24px 0"><tr>
    <td style="color:${COLORS.card};font-size:34px;font-weight:800;letter-spacing:-1px;padding-bottom:20px">palier</td>
    <td align="right" valign="bottom"><table role="presentation" cellspacing="9" cellpadding="0" style="background:${COLORS.facade};border-radius:14px 14px 0 0;padding:5px">
      {{#floors}}<tr>{{#windows}}<td width="13" height="17" style="background:{{.}};border-radius:7px 7px 0 0"></td>{{/windows}}</tr>{{/floors}}
    </table></td>
  </tr></table>
  <div style="padding:24px">
    <h1 style="margin:0 0 12px;color:${COLORS.foreground};font-size:26px;line-height:1.2;font-weight:800">{{title}}</h1>
    {{#paragraphs}}<p style="white-space:pre-line">{{.}}</p>{{/paragraphs}}
    {{#sections}}<h2 style="margin:28px 0 0;color:${COLORS.foreground};font-size:19px;line-height:1.25;font-weight:800">{{title}}</h2>
    {{#paragraphs}}<p style="margin:10px 0">{{.}}</p>{{/paragraphs}}{{/sections}}
    {{#action}}<a href="{{url}}" style="display:block;margin:20px 0;padding:16px;border-radius:999px;background:${COLORS.accent};color:${COLORS.onAccent};font-weight:700;text-align:center;text-decoration:none">{{label}}</a>{{/action}}
    {{#code}}<p style="margin-bottom:8px">{{label}}</p>
    <p style="margin-top:0;padding:16px;border-radius:16px;background:${COLORS.primaryContainer};color:${COLORS.foreground};font-size:30px;font-weight:800;letter-spacing:4px;text-align:center;user-select:all">{{value}}</p>{{/code}}
    {{#form}}<form method="post">
      {{#emailLabel}}<label style="display:block;color:${COLORS.foreground};font-weight:700">{{.}}<input type="email" name="email" autocomplete="email" maxlength="254" required style="display:block;box-sizing:border-box;width:100%;margin-top:6px;padding:14px 16px;border:1px solid ${COLORS.foregroundSecondary};border-radius:16px;color:inherit;font:inherit;font-weight:400"></label>{{/emailLabel}}
      {{#token}}<input type="hidden" name="token" value="{{.}}">{{/token}}
      {{#checkbox}}<label style="display:flex;align-items:center;gap:12px;padding:16px;border-radius:16px;background:${COLORS.primaryContainer};color:${COLORS.foreground};font-weight:700"><input type="checkbox" name="{{name}}" value="{{value}}" style="flex:none;width:24px;height:24px;margin:0;accent-color:${COLORS.primary}">{{label}}</label>{{/checkbox}}
      <button style="width:100%;margin-top:20px;padding:16px;border:0;border-radius:999px;background:${COLORS.accent};color:${COLORS.onAccent};font:inherit;font-weight:700;cursor:pointer">{{submitLabel}}</button>
    </form>{{/form}}
    {{#links}}<a href="{{url}}" style="display:block;margin:8px 0;padding:16px;border-radius:999px;background:${COLORS.background};color:${COLORS.foreground};font-weight:700;text-align:center;text-decoration:none">{{label}}</a>{{/links}}
    {{#footer}}<p style="margin-bottom:0;font-size:13px">{{.}}</p>{{/footer}}
  </div>
</main>
</body>
</html>`;

/** Renders a Mustache template with HTML escaping. It can draw the building from `floors`. */
export function renderTemplate(template: string, view: object): string {
  return Mustache.render(template, { ...view, floors: FLOORS }, {}, { escape });
}

export function renderDocument(content: DocumentContent): string {
  return renderTemplate(TEMPLATE, content);
}
