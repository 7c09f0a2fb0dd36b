import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';

import { createSentryErrorReporter } from './sentry-error-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));
afterEach(() => jest.resetAllMocks());

test('reports carry the user id and tags, and no URL', async () => {
  const reporter = createSentryErrorReporter(
    'https://key@sentry.example.com/1',
    async () => Sentry,
  );
  const error = new Error('Playback failed');

  reporter.setUserId('user-1');
  reporter.reportError(error, { source: 'playback' });

  await waitFor(() =>
    expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { source: 'playback' } }),
  );
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
  const { beforeSend } = jest.mocked(Sentry.init).mock.calls[0][0];
  const event = beforeSend(
    {
      type: undefined,
      exception: { values: [{ value: '403 at https://fans.example.com/media/token/1.ts' }] },
    },
    {},
  );
  expect(event).toMatchObject({ exception: { values: [{ value: '403 at [url]' }] } });
});

test('when the SDK fails to start, reports are dropped silently', async () => {
  jest.mocked(Sentry.init).mockImplementation(() => {
    throw new Error('Native module is missing');
  });

  createSentryErrorReporter('https://key@sentry.example.com/1', async () => Sentry).reportError(
    new Error('Crash'),
    {
      source: 'render',
    },
  );

  await waitFor(() => expect(Sentry.init).toHaveBeenCalled());
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
