import type { AdminArticle } from '@combat/contract/admin';
import { renderMarkdown } from '@combat/contract/markdown';
import { brand, getImageVariantUrl } from '@combat/domain';
import { Box, Paper, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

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
        <Box sx={BODY_STYLE} dangerouslySetInnerHTML={{ __html: renderMarkdown(body ?? '') }} />
      </Box>
    </Paper>
  );
}
