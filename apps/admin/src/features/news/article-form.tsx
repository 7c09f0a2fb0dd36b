import { type AdminArticle, fighterResource } from '@combat/contract/admin';
import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  DeleteButton,
  required,
  SimpleForm,
  TextArrayInput,
  TextInput,
  Toolbar,
  useRecordContext,
} from 'react-admin';
import { useFormContext } from 'react-hook-form';

import { useNotifyingMutation } from '../../api/queries';
import { EventPicker } from '../../components/event-picker';
import { FileButton } from '../../components/file-button';
import {
  IMAGE_TYPES,
  IMAGE_UPLOAD_KEY,
  ImageUploadInput,
  uploadImage,
} from '../../components/image-upload-input';
import { RECORD_FORM_PROPS } from '../../components/record-form-props';
import { RecordArrayPicker } from '../../components/record-picker';
import { RecordSaveButton } from '../../components/record-save-button';
import { SessionRenewalDialog } from '../../components/session-renewal-dialog';
import { ArticlePreview } from './article-preview';
import { PublicationControls } from './publication-controls';

export function ArticleForm(): ReactNode {
  const article = useRecordContext<AdminArticle>();
  return (
    <SimpleForm {...RECORD_FORM_PROPS} toolbar={<ArticleToolbar />}>
      {article?.id && <PublicationControls article={article} />}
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
          <EventPicker source="eventId" />
          <BooleanInput
            source="containsResults"
            label="Reveals results of this event"
            helperText="Hidden from fans in spoiler mode until they reveal the event"
          />
          <BooleanInput source="isBreaking" label="Show the Breaking label" />
        </Box>
        <ArticlePreview />
      </Stack>
      <SessionRenewalDialog />
    </SimpleForm>
  );
}

/** Uploads an image and appends its Markdown to the body. */
function BodyImageButton(): ReactNode {
  const { getValues, setValue } = useFormContext<{ body: string | null }>();
  const upload = useNotifyingMutation(
    uploadImage,
    ({ url }) => {
      setValue('body', `${getValues('body') ?? ''}\n\n![Caption](${url})`.trimStart(), {
        shouldDirty: true,
      });
      return 'Image added at the end of the body';
    },
    IMAGE_UPLOAD_KEY,
  );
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
    <Toolbar>
      <RecordSaveButton label={article?.publishedAt ? 'Save' : 'Save draft'} />
      <DeleteButton mutationMode="pessimistic" sx={{ ml: 'auto' }} />
    </Toolbar>
  );
}
