import { uploadReport } from './upload-report';
import { createFakeServer } from '../../dev/fake-server';
import { createReport } from '../../tests/support/fixtures';

const report = createReport();
const createConnection = (fetch) => ({ baseUrl: 'http://localhost', fetch });

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test.each([
  [201, report.id, 'accepted'],
  [200, report.id, 'accepted'],
  [200, 'another-id', 'retryable'],
  [202, report.id, 'retryable'],
  [302, report.id, 'retryable'],
  [400, report.id, 'rejected'],
  [413, report.id, 'rejected'],
  [408, report.id, 'retryable'],
  [429, report.id, 'retryable'],
  [503, report.id, 'retryable'],
])('status %i with id %s is %s', async (status, id, expectedOutcome) => {
  const connection = createConnection(async () => new Response(JSON.stringify({ id }), { status }));
  expect(await uploadReport(connection, report)).toBe(expectedOutcome);
});

test.each(['drop', 'login-page'])('the server behavior "%s" is retryable', async (behavior) => {
  expect(await uploadReport(Object.assign(createFakeServer(), { behavior }), report)).toBe('retryable');
});

test('the 10 s timeout includes a body that never ends', async () => {
  const connection = createConnection(async ({ signal }) => {
    const body = new ReadableStream({
      start: (controller) => signal.addEventListener('abort', () => controller.error(new Error('Aborted'))),
    });
    return new Response(body, { status: 201 });
  });
  const handleOutcome = jest.fn();
  void uploadReport(connection, report).then(handleOutcome);

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleOutcome).toHaveBeenCalledWith('retryable');
});
