import { type AdminArticle, getAlertRecipientCount, publishArticle } from '@combat/contract/admin';
import { formatCount, hasPassed } from '@combat/domain';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { BooleanInput, Form } from 'react-admin';
import { type FieldValues, useWatch } from 'react-hook-form';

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

export function PublishDialog({ article, onClose }: PublishDialogProps): ReactNode {
  const publishAt = getArticleStatus(article) === 'scheduled' ? article.publishedAt : null;
  const publication = useApiMutation(publishArticle, 'Article published');
  const scheduling = useApiMutation(publishArticle, 'Article scheduled');

  function submitForm(values: FieldValues): void {
    const { publishAt, isAlertRequested } = values as PublishValues;
    const body = {
      rowVersion: article.rowVersion,
      publishAt,
      isAlertRequested: isAlertRequested && article.alertSentAt === null,
    };
    (publishAt ? scheduling : publication).mutate(
      { params: { id: article.id }, body },
      { onSuccess: onClose },
    );
  }

  return (
    <Dialog open fullWidth maxWidth="xs" onClose={onClose}>
      <DialogTitle>Publish article</DialogTitle>
      <Form defaultValues={{ publishAt }} onSubmit={submitForm}>
        <PublishInputs
          article={article}
          isPending={publication.isPending || scheduling.isPending}
          onClose={onClose}
        />
      </Form>
    </Dialog>
  );
}

/** The server publishes at once when `publishAt` has passed, as after a mistyped year. */
function validateFutureTime(publishAt: string | null): string | undefined {
  return publishAt && hasPassed(publishAt, Date.now()) ? 'This time has passed' : undefined;
}

function PublishInputs({
  article,
  isPending,
  onClose,
}: PublishDialogProps & { isPending: boolean }): ReactNode {
  const { publishAt, isAlertRequested } = useWatch<PublishValues>();
  const recipients = useApiQuery(getAlertRecipientCount, { query: { topic: 'news' } });
  const isAlertSent = article.alertSentAt !== null;
  const willSendAlert = isAlertRequested === true && !isAlertSent;
  return (
    <>
      <DialogContent sx={{ pt: 0 }}>
        <ZonedTimeInput
          source="publishAt"
          label="Publish at (empty for now)"
          validate={validateFutureTime}
        />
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
        {/* A half-typed time has no value. The browser refuses to submit it. */}
        <Button
          type="submit"
          variant="contained"
          disabled={willSendAlert && !recipients.data}
          loading={isPending}
        >
          {publishAt ? 'Schedule' : 'Publish now'}
          {willSendAlert && ' with alert'}
        </Button>
      </DialogActions>
    </>
  );
}
