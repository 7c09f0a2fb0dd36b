import { isSafeArticleLink } from '@combat/contract';
import { unescape } from 'es-toolkit/string/unescape';
import { Link } from 'expo-router';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '../../ui';

/** Inline Markdown. React Native's own `Text` is used, as it inherits the enclosing text's style. */
export function MarkdownSpans({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => <Span key={index} token={token as MarkedToken} />);
}

function Span({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <MarkdownSpans tokens={token.tokens} />
        </Text>
      );
    case 'link': {
      const label = <MarkdownSpans tokens={token.tokens} />;
      if (!isSafeArticleLink(token.href)) return label;
      const target = token.href.startsWith('/') ? undefined : '_blank';
      return (
        <Link href={token.href} push target={target} style={styles.link}>
          {label}
        </Link>
      );
    }
    case 'codespan':
      return <Text style={styles.codespan}>{token.text}</Text>;
    case 'br':
      return '\n';
    case 'text':
    case 'escape':
    case 'image':
      return unescape(token.text).replaceAll('\n', ' ');
    default:
      return token.raw;
  }
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  codespan: { backgroundColor: colors.surfaceRaised },
});
