import { cssString, html } from './html';

test('text is escaped, in lists too', () => {
  expect(html`<p>${['<b>', '&"x']}</p>`.toString()).toBe('<p>&lt;b&gt;&amp;&quot;x</p>');
});

test('a template inside another is not escaped again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.toString()).toBe('<p><b>&amp;</b></p>');
});

test('false and null leave nothing, but zero is shown', () => {
  expect(html`<p>${false}${null}${0}</p>`.toString()).toBe('<p>0</p>');
});

test('text for a style sheet can end neither its string nor the sheet', () => {
  expect(cssString("'</ñ").toString()).toBe("'\\27\\3c\\2f\\f1'");
});
