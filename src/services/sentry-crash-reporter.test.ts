import { init } from '@sentry/react-native';

import { startCrashReporter } from './sentry-crash-reporter';

function getInitOptions() {
  startCrashReporter('https://key@sentry.example/1');
  return init.mock.lastCall[0];
}

beforeEach(() => void init.mockClear());

test('Sentry is not started without a DSN', () => {
  startCrashReporter('');
  expect(init).not.toHaveBeenCalled();
});

test('an event carries no note, study data, identity or breadcrumb', () => {
  const exception = { values: [{ type: 'TypeError' }] };
  const event = {
    exception,
    breadcrumbs: [{ message: 'graded T-031' }],
    request: { data: { note: 'My note' } },
    extra: { progress: { 'T-031': {} } },
    user: { id: 'installation' },
    contexts: { device: { name: 'Personal phone', model: 'A15' } },
  };

  expect(getInitOptions().beforeSend(event)).toEqual({ exception, contexts: { device: { model: 'A15' } } });
});

test('breadcrumbs are off in the JavaScript and native SDKs', () => {
  const { integrations, maxBreadcrumbs } = getInitOptions();

  expect(integrations([{ name: 'Breadcrumbs' }, { name: 'Dedupe' }])).toEqual([{ name: 'Dedupe' }]);
  expect(maxBreadcrumbs).toBe(0);
});
