import { describe, expect, it } from 'vitest';
import { renderMail } from '../../src/mail/render-mail.js';

const markup = '<b>x</b>';
const content = {
  language: 'en',
  title: markup,
  paragraphs: [markup],
  action: { label: markup, url: `https://palier.example/">${markup}` },
  code: { label: markup, value: markup },
  footer: markup,
};

describe('renderMail', () => {
  it('escapes markup in every field of the HTML part', () => {
    const { html } = renderMail('marie@example.org', content);

    expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('leaves the subject and the text part unescaped', () => {
    expect(renderMail('marie@example.org', content)).toMatchObject({
      subject: markup,
      text: expect.stringContaining(markup),
    });
  });
});
