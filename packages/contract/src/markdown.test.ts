import { expect, test } from 'vitest';

import { renderMarkdown } from './markdown';

test.each([
  ['[**Card**](/events)', '<a href="/events"><strong>Card</strong></a>'],
  ['[**Card**](javascript:alert(1))', '<strong>Card</strong>'],
  ['![<b>](https://example.com/pixel.png)', '&lt;b&gt;'],
  ['<pre><img src=x></pre>', '&lt;pre&gt;&lt;img src=x&gt;&lt;/pre&gt;'],
])('%s renders as %s', (text, expectedHtml) => {
  expect(renderMarkdown(text)).toBe(`<p>${expectedHtml}</p>\n`);
});
