import { markup } from './markup';

test('escapes text in content and in attributes', () => {
  const text = '<b a="1">&';

  expect(markup`<p title="${text}">${text}</p>`.source).toBe(
    '<p title="&#60;b a=&#34;1&#34;&#62;&#38;">&#60;b a=&#34;1&#34;&#62;&#38;</p>',
  );
});

test('does not escape nested markup again', () => {
  expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&#38;</b></p>');
});

test('joins arrays and omits null', () => {
  expect(markup`${['<', [0, null], markup`<br>`]}`.source).toBe('&#60;0<br>');
});
