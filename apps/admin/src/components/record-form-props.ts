import type { FormProps } from 'react-admin';

export const RECORD_FORM_PROPS = {
  warnWhenUnsavedChanges: true,
  // react-admin shows a failed save only when `submitCount` exceeds its highest value so far.
  resetOptions: { keepSubmitCount: true },
} satisfies Partial<FormProps>;
