import { renderDocument, type DocumentContent } from '../html/document.js';
import type { Mail } from './mailer.js';

/** Renders content as a mail with a plain-text and an HTML part; its title is the subject. */
export function renderMail(to: string, content: DocumentContent): Mail {
  const { title, paragraphs, action, code, footer } = content;
  const blocks = [
    title,
    ...paragraphs,
    action && `${action.label}\n${action.url}`,
    code && `${code.label}\n${code.value}`,
    footer,
  ];
  return {
    to,
    subject: title,
    text: blocks.filter(Boolean).join('\n\n'),
    html: renderDocument(content),
  };
}
