import { getImageVariantUrl } from '@combat/domain';
import { escape } from 'es-toolkit';
import { Marked } from 'marked';

import { isSafeArticleImage, isSafeArticleLink } from './news';

const markdown = new Marked({
  // Without these two rules no HTML is recognized, so all of it is escaped as text.
  tokenizer: { html: () => undefined, tag: () => undefined },
  // A renderer that returns false leaves the token to the default one.
  renderer: {
    link({ href, tokens }) {
      return !isSafeArticleLink(href) && this.parser.parseInline(tokens);
    },
    image: ({ href, text }) =>
      isSafeArticleImage(href)
        ? `<img alt="" src="${getImageVariantUrl(href, 'medium')}"><small>${escape(text)}</small>`
        : escape(text),
  },
});

/** Returns HTML by the app's rules: raw HTML, an unsafe link and a remote image all stay text. */
export function renderMarkdown(text: string): string {
  return markdown.parse(text, { async: false });
}
