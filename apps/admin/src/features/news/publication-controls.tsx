import { type AdminArticle, unpublishArticle } from '@combat/contract/admin';
import { Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ArticleStatus } from './article-status';
import { PublishDialog } from './publish-dialog';

/** Disabled while the form has unsaved changes, so that what is published is what the preview shows. */
export function PublicationControls({ article }: { article: AdminArticle }): ReactNode {
  const { dirtyFields } = useFormState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const withdrawal = useApiMutation(unpublishArticle, 'Article returned to draft');
  const isDirty = Object.keys(dirtyFields).length > 0;
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5, mb: 2 }}>
      <Button variant="outlined" disabled={isDirty} onClick={() => setIsDialogOpen(true)}>
        {article.publishedAt ? 'Change time or alert' : 'Publish'}
      </Button>
      {article.publishedAt && (
        <ConfirmButton
          label="Return to draft"
          disabled={isDirty}
          consequence="The article leaves the app, and an alert that has not been sent is cancelled."
          onConfirm={() => withdrawal.mutate({ params: { id: article.id } })}
        />
      )}
      {isDirty ? (
        <Typography color="textSecondary">Unsaved changes</Typography>
      ) : (
        <ArticleStatus article={article} />
      )}
      {isDialogOpen && <PublishDialog article={article} onClose={() => setIsDialogOpen(false)} />}
    </Stack>
  );
}
