import { createPrintDocument, html } from '../html';

test('interpolated text is escaped', () => {
  expect(html`${'<b>"A" & B</b>'}`.markup).toBe('&#60;b&#62;&#34;A&#34; &#38; B&#60;/b&#62;');
});

test('nested templates are kept and empty values omitted', () => {
  expect(html`${[html`<b>${0}</b>`, false, null, undefined]}`.markup).toBe('<b>0</b>');
});

test('an Arabic document reads right to left', () => {
  expect(createPrintDocument({ title: '', body: html``, language: 'ar' })).toContain('dir="rtl"');
});
