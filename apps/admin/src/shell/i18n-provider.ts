import { toMerged } from 'es-toolkit';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';

import { CONSOLE_PAGES } from '../menu-groups';

const resources = Object.fromEntries(
  CONSOLE_PAGES.filter((page) => page.recordName).map(({ name, recordName }) => {
    const create = `New ${recordName}`;
    return [name, { action: { create }, page: { create } }];
  }),
);

const messages = toMerged(englishMessages, {
  resources,
  ra: {
    auth: { auth_check_error: 'Sign in to continue.', logout: 'Sign out' },
    message: {
      delete_content: 'This cannot be undone.',
      delete_title: 'Delete %{recordRepresentation}?',
      invalid_form: 'Nothing was saved. Correct the marked fields.',
    },
    navigation: {
      no_filtered_results: 'Nothing matches this search.',
      no_results: 'None yet.',
      partial_page_range_info: '%{offsetBegin}-%{offsetEnd} of many',
    },
    notification: {
      created: 'Saved',
      deleted: 'Deleted',
      item_doesnt_exist: 'This record could not be loaded.',
      updated: 'Saved',
    },
    page: { edit: '%{recordRepresentation}', show: '%{recordRepresentation}' },
  },
});

// The server's error messages pass through the provider as keys that it does not have.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], { allowMissing: true });
