import { startRuntime } from '@/bootstrap/startRuntime';
import type { FeedbackDraft } from '@/domain/feedback';

import { flushPromises, launchApp, setConnection } from '../support';

const draft: FeedbackDraft = { type: 'idea', text: ' Please add a night mode ', sourceUrl: '' };

test('sends the trimmed text and confirms it', async () => {
  const { runtime, services, events } = await launchApp();

  await runtime.feedback.submit(draft);

  expect(services.server.feedback).toMatchObject([
    { text: 'Please add a night mode', sourceUrl: null },
  ]);
  expect(events).toEqual(['feedbackSent']);
});

test.each([
  [400, 'failed'],
  [413, 'failed'],
  [429, 'queued'],
  [503, 'queued'],
  ['loginPage', 'queued'],
  ['unreachable', 'queued'],
] as const)('after the response %s the message is %s', async (fault, expected) => {
  const { runtime, services } = await launchApp();
  services.server.fault = fault;

  expect(await runtime.feedback.submit(draft)).toBe(expected);
});

test('a message queued offline survives a restart and is sent on reconnection', async () => {
  const app = await launchApp();
  setConnection(app, 'none');
  await app.runtime.feedback.submit(draft);
  const { runtime } = await launchApp(app.services);
  const stopRuntime = startRuntime(runtime);

  app.services.networkMonitor.setConnection('cellular');
  await flushPromises();
  stopRuntime();

  expect(runtime.feedback.state.getState().messages).toMatchObject([{ status: 'sent' }]);
});

test('an edited message replaces the failed one', async () => {
  const { runtime, services } = await launchApp();
  services.server.fault = 400;
  await runtime.feedback.submit(draft);
  services.server.fault = null;

  await runtime.feedback.submit(draft, runtime.feedback.state.getState().messages[0]?.id);

  expect(runtime.feedback.state.getState().messages).toMatchObject([{ status: 'sent' }]);
});
