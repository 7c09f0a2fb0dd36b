import type { AdminArticle } from '@combat/contract/admin';
import { hasPassed } from '@combat/domain';
import { Chip, Stack } from '@mui/material';
import type { ReactNode } from 'react';

const STATUS_CHIPS = {
  draft: { label: 'Draft', color: 'default' },
  scheduled: { label: 'Scheduled', color: 'warning' },
  published: { label: 'Published', color: 'success' },
} as const;

export function getArticleStatus({ publishedAt }: AdminArticle): keyof typeof STATUS_CHIPS {
  if (publishedAt === null) return 'draft';
  return hasPassed(publishedAt, new Date()) ? 'published' : 'scheduled';
}

export function ArticleStatus({ article }: { article: AdminArticle }): ReactNode {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
      <Chip size="small" {...STATUS_CHIPS[getArticleStatus(article)]} />
      {(article.alertSentAt !== null || article.isAlertRequested) && (
        <Chip
          size="small"
          variant="outlined"
          label={article.alertSentAt ? 'Alert sent' : 'Alert scheduled'}
        />
      )}
    </Stack>
  );
}
