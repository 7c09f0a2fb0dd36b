import { type AdminArticle, getAlertRecipientCount, publishArticle } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { BooleanInput, Form } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ErrorAlert } from '../../components/error-alert';
import { ZonedTimeInput } from '../../components/zoned-time-input';
import { getArticleStatus } from './article-status';

interface PublishDialogProps {
  article: AdminArticle;
  onClose: () => void;
}

interface PublishValues {
  publishAt: string | null;
  isAlertRequested: boolean;
}

export function PublishDialog(props: PublishDialogProps): ReactNode {
  const { article, onClose } = props;
  const publishAt = getArticleStatus(article) === 'scheduled' ? article.publishedAt : null;
  return (
    // React passes a submit event through the dialog's portal, to the article's form.
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      onClose={onClose}
      onSubmit={(event) => event.stopPropagation()}
    >
      <DialogTitle>Publish article</DialogTitle>
      <Form defaultValues={{ publishAt }} onSubmit={() => undefined}>
        <PublishInputs {...props} />
      </Form>
    </Dialog>
  );
}

function PublishInputs({ article, onClose }: PublishDialogProps): ReactNode {
  const { publishAt, isAlertRequested } = useWatch<PublishValues>();
  const recipients = useApiQuery(getAlertRecipientCount, { query: { topic: 'news' } });
  const publication = useApiMutation(
    publishArticle,
    publishAt ? 'Article scheduled' : 'Article published',
  );
  const isAlertSent = article.alertSentAt !== null;
  const willSendAlert = isAlertRequested === true && !isAlertSent;
  const body = { rowVersion: article.rowVersion, publishAt, isAlertRequested: willSendAlert };
  return (
    <>
      <DialogContent sx={{ pt: 0 }}>
        <ZonedTimeInput source="publishAt" label="Publish at (empty for now)" />
        <BooleanInput
          source="isAlertRequested"
          label="Send a breaking news alert"
          readOnly={isAlertSent}
          helperText={isAlertSent && 'The alert for this article has been sent'}
        />
        {willSendAlert && recipients.data && (
          <Alert severity="warning">
            “{article.title}” will be sent to{' '}
            {formatCount(recipients.data.recipientCount, 'device')}. An alert cannot be recalled.
          </Alert>
        )}
        {willSendAlert && <ErrorAlert error={recipients.error} />}
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button
          variant="contained"
          disabled={willSendAlert && !recipients.data}
          loading={publication.isPending}
          onClick={() =>
            publication.mutate({ params: { id: article.id }, body }, { onSuccess: onClose })
          }
        >
          {publishAt ? 'Schedule' : 'Publish now'}
          {willSendAlert && ' with alert'}
        </Button>
      </DialogActions>
    </>
  );
}
