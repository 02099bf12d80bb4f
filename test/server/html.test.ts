import { html } from '../../server/html';

test('escapes the markup characters of a value', () => {
  const text = `<a>&"'`;

  expect(html`<b>${text}</b>`.source).toBe('<b>&#60;a&#62;&#38;&#34;&#39;</b>');
});

test('escapes the text of nested markup once', () => {
  const items = ['&', html`<i>${'&'}</i>`];

  expect(html`<b>${items}</b>`.source).toBe('<b>&#38;<i>&#38;</i></b>');
});
