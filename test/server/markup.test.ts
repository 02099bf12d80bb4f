import { createMarkup } from '../../server/markup';

test('escapes the markup characters of a value', () => {
  const text = `<a>&"'`;

  expect(createMarkup`<b>${text}</b>`.source).toBe('<b>&#60;a&#62;&#38;&#34;&#39;</b>');
});

test('escapes the text of nested markup once', () => {
  const items = ['&', createMarkup`<i>${'&'}</i>`];

  expect(createMarkup`<b>${items}</b>`.source).toBe('<b>&#38;<i>&#38;</i></b>');
});
