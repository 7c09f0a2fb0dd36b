import { type AdminArticle, fighterResource, unpublishArticle } from '@combat/contract/admin';
import { Box, Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import {
  BooleanInput,
  DeleteButton,
  required,
  SaveButton,
  SimpleForm,
  TextArrayInput,
  TextInput,
  Toolbar,
  useRecordContext,
} from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';

import { useApiMutation, useNotifyingMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { FileButton } from '../../components/file-button';
import { IMAGE_TYPES, ImageUploadInput, uploadImage } from '../../components/image-upload-input';
import { RecordArrayPicker, RecordPicker } from '../../components/record-picker';
import { ArticlePreview } from './article-preview';
import { ArticleStatus } from './article-status';
import { PublishDialog } from './publish-dialog';

export function ArticleForm(): ReactNode {
  return (
    <SimpleForm warnWhenUnsavedChanges toolbar={<ArticleToolbar />}>
      <Stack
        direction="row"
        sx={{ width: '100%', flexWrap: 'wrap', alignItems: 'flex-start', gap: 3 }}
      >
        <Box sx={{ flex: '1 1 420px', minWidth: 0 }}>
          <TextInput source="title" label="Headline" validate={required()} />
          <ImageUploadInput source="imageUrl" label="cover image" />
          <TextInput
            source="body"
            multiline
            minRows={10}
            validate={required()}
            helperText="Markdown: ## heading, **bold**, > quote, - list, [text](https://…)"
          />
          <BodyImageButton />
          <TextArrayInput
            source="tags"
            helperText="The first tag labels the headline. Press Enter after each."
          />
          <RecordArrayPicker
            source="fighterIds"
            label="Related fighters"
            reference={fighterResource.name}
          />
          <RecordPicker
            source="eventId"
            label="Event"
            reference="events"
            sort={{ field: 'startsAt', order: 'DESC' }}
          />
          <BooleanInput
            source="containsResults"
            label="Reveals results of this event"
            helperText="Hidden from fans in spoiler mode until they reveal the event"
          />
          <BooleanInput source="isBreaking" label="Show the Breaking label" />
        </Box>
        <ArticlePreview />
      </Stack>
    </SimpleForm>
  );
}

/** Uploads an image and appends its Markdown to the body. */
function BodyImageButton(): ReactNode {
  const { getValues, setValue } = useFormContext<{ body: string | null }>();
  const upload = useNotifyingMutation(uploadImage, ({ url }) => {
    setValue('body', `${getValues('body') ?? ''}\n\n![Caption](${url})`.trimStart(), {
      shouldDirty: true,
    });
    return 'Image added at the end of the body';
  });
  return (
    <FileButton
      label="Add image to body"
      accept={IMAGE_TYPES}
      loading={upload.isPending}
      onFiles={([file]) => upload.mutate(file)}
      sx={{ mt: 1, mb: 2 }}
    />
  );
}

function ArticleToolbar(): ReactNode {
  const article = useRecordContext<AdminArticle>();
  return (
    <Toolbar sx={{ flexWrap: 'wrap', gap: 2 }}>
      <SaveButton label={article?.publishedAt ? 'Save' : 'Save draft'} />
      {article?.id && <PublicationControls article={article} />}
      <DeleteButton mutationMode="pessimistic" sx={{ ml: 'auto' }} />
    </Toolbar>
  );
}

/** Disabled while the form has unsaved changes, so that what is published is what the preview shows. */
function PublicationControls({ article }: { article: AdminArticle }): ReactNode {
  const { dirtyFields } = useFormState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const withdrawal = useApiMutation(unpublishArticle, 'Article returned to draft');
  const isDirty = Object.keys(dirtyFields).length > 0;
  return (
    <>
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
    </>
  );
}
