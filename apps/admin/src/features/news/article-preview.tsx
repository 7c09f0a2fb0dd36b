import { isSafeArticleImage, isSafeArticleLink } from '@combat/contract';
import type { AdminArticle } from '@combat/contract/admin';
import { brand, getImageVariantUrl } from '@combat/domain';
import { Box, Paper, Typography } from '@mui/material';
import { escape } from 'es-toolkit';
import { Marked } from 'marked';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

/** Applies the app's rules. A renderer that returns false leaves the token to the default one. */
const markdown = new Marked({
  // Without these two rules no HTML is recognized, so all of it is escaped as text.
  tokenizer: { html: () => undefined, tag: () => undefined },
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

const BODY_STYLE = {
  fontSize: 17,
  lineHeight: 1.6,
  '& img, & table': { width: '100%', borderRadius: 1 },
  '& th': { textAlign: 'left' },
  '& small': { display: 'block', color: 'text.secondary' },
  '& a': { color: brand.accentTextColor, pointerEvents: 'none' },
  '& :is(h1, h2, h3)': { typography: 'h6' },
  '& blockquote': { m: 0, pl: 2, borderLeft: 3, borderColor: brand.accentColor },
};

/** The form's current values at the width of a phone. */
export function ArticlePreview(): ReactNode {
  const { title, body, imageUrl, isBreaking, tags } = useWatch<AdminArticle>();
  return (
    <Paper
      component="section"
      aria-label="Preview"
      variant="outlined"
      sx={{
        flex: '0 1 390px',
        minWidth: 0,
        overflow: 'hidden',
        overflowWrap: 'anywhere',
        bgcolor: 'background.default',
      }}
    >
      {imageUrl && (
        <Box
          component="img"
          alt=""
          src={getImageVariantUrl(imageUrl, 'medium')}
          sx={{ width: '100%' }}
        />
      )}
      <Box sx={{ p: 2 }}>
        <Typography
          variant="overline"
          sx={{ color: isBreaking ? brand.accentTextColor : 'text.secondary' }}
        >
          {isBreaking ? 'Breaking' : (tags?.[0] ?? 'News')}
        </Typography>
        <Typography component="h2" variant="h5">
          {title ?? 'Preview'}
        </Typography>
        <Box
          sx={BODY_STYLE}
          dangerouslySetInnerHTML={{ __html: markdown.parse(body ?? '', { async: false }) }}
        />
      </Box>
    </Paper>
  );
}
