import { isSafeArticleImage } from '@combat/contract';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, colors, Column, Divider, Row, space, Text } from '../../ui';
import { MarkdownImage } from './markdown-image';
import { MarkdownSpans } from './markdown-spans';

/** Renders Markdown as native components. Raw HTML is shown as the text that was typed. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactNode {
  const tokens = useMemo(() => Lexer.lex(markdown), [markdown]);
  return (
    <Column gap="lg">
      <Blocks tokens={tokens} />
    </Column>
  );
}

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  // Without extensions, the lexer produces only its built-in tokens.
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'paragraph':
    case 'text':
      return <Paragraph tokens={token.tokens ?? [token]} />;
    case 'heading':
      return (
        <Text
          role="heading"
          aria-level={Math.max(token.depth, 2)}
          variant={token.depth <= 2 ? 'heading' : 'name'}
          style={styles.heading}
        >
          <MarkdownSpans tokens={token.tokens} />
        </Text>
      );
    case 'blockquote':
      return (
        <Column gap="sm" style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </Column>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    case 'hr':
      return <Divider />;
    case 'code':
      return (
        <Card>
          <Text selectable>{token.text}</Text>
        </Card>
      );
    default:
      return <Text variant="article">{token.raw.trim()}</Text>;
  }
}

/** Native text cannot contain a full-width image, so each image splits its paragraph. */
function Paragraph({ tokens }: { tokens: Token[] }): ReactNode {
  if (tokens.every((token) => token.raw.trim() === '')) return null;
  const image = tokens.find(isDisplayedImage);
  if (!image) {
    return (
      <Text variant="article" selectable>
        <MarkdownSpans tokens={tokens} />
      </Text>
    );
  }
  const imageIndex = tokens.indexOf(image);
  return (
    <>
      <Paragraph tokens={tokens.slice(0, imageIndex)} />
      <MarkdownImage url={image.href} caption={image.text} />
      <Paragraph tokens={tokens.slice(imageIndex + 1)} />
    </>
  );
}

function isDisplayedImage(token: Token): token is Tokens.Image {
  return token.type === 'image' && isSafeArticleImage(String(token.href));
}

function List({ list }: { list: Tokens.List }): ReactNode {
  return (
    <Column role="list" gap="sm">
      {list.items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start" gap="xs">
          <Text
            aria-hidden={!list.ordered}
            variant="article"
            color="accentText"
            style={styles.marker}
          >
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Column grow gap="sm">
            <Blocks tokens={item.tokens} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function Table({ table }: { table: Tokens.Table }): ReactNode {
  return (
    <Card role="table" style={styles.table}>
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          role="row"
          gap="sm"
          style={[styles.tableRow, rowIndex > 0 && styles.bodyRow]}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              role={cell.header ? 'columnheader' : 'cell'}
              variant={cell.header ? 'label' : 'body'}
              color={cell.header ? 'textSecondary' : 'text'}
              align={cell.align ?? undefined}
              style={styles.cell}
            >
              <MarkdownSpans tokens={cell.tokens} />
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, marginBottom: -space.sm },
  quote: { paddingLeft: space.lg, borderLeftWidth: 3, borderLeftColor: colors.accent },
  marker: { minWidth: 20 },
  table: { paddingVertical: 0 },
  tableRow: { paddingVertical: space.md },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
});
