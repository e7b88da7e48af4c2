import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/createTestServices';
import {
  enterText,
  getTextField,
  performSystemBack,
  pressButton,
  pressControl,
} from './formActions';
import { renderApp } from './renderApp';

const MESSAGE = 'Please add the district newspaper.';
const URL_LABEL = 'Source URL (optional)';

async function openFeedback(services = createTestServices()) {
  await renderApp(services);
  await pressButton('App settings');
  await pressButton('Feedback');
  return services;
}

async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

async function openWithFailedMessage() {
  const services = await openFeedback();
  services.server.fault = 400;
  await sendMessage(MESSAGE);
  await screen.findByText('Failed');
  services.server.fault = null;
  return services;
}

describe('sending', () => {
  test('sends the type, the text and the source URL', async () => {
    const { server } = await openFeedback();

    await pressControl('radio', 'Idea');
    await enterText(URL_LABEL, 'outlet.test/news');
    await sendMessage(MESSAGE);

    expect(await screen.findByText('Feedback sent. Thank you!')).toBeOnTheScreen();
    expect(server.feedback).toMatchObject([
      { type: 'idea', text: MESSAGE, sourceUrl: 'https://outlet.test/news' },
    ]);
  });

  test('moves the message from the form to the list before the server answers', async () => {
    const { server } = await openFeedback();
    server.fault = 'hang';

    await sendMessage(MESSAGE);

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(getTextField('Message')).toHaveDisplayValue('');
    await act(() => server.releaseRequests());
  });

  test('sends a queued message when the connection returns', async () => {
    const { networkMonitor } = await openFeedback();
    await act(() => networkMonitor.setConnection('none'));
    await sendMessage(MESSAGE);
    await screen.findByText('Saved. We will send it as soon as we can.');

    await act(() => networkMonitor.setConnection('wifi'));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test.each([
    [9, 'Write at least 10 characters'],
    [2001, 'Shorten the message to 2000 characters'],
  ])('keeps a message of %i characters in the form', async (length, error) => {
    await openFeedback();

    await sendMessage('m'.repeat(length));

    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(getTextField('Message')).toHaveDisplayValue('m'.repeat(length));
  });

  test('counts an emoji as one character and outer spaces as none', async () => {
    await openFeedback();

    await enterText('Message', ' Hi 🌻 ');

    expect(screen.getByText('4 / 2000')).toBeOnTheScreen();
  });

  test('rejects a source URL that is not a web address', async () => {
    await openFeedback();

    await enterText(URL_LABEL, 'district newspaper');
    await sendMessage(MESSAGE);

    expect(await screen.findByText('Enter a web address, such as example.com')).toBeOnTheScreen();
  });
});

describe('a failed message', () => {
  test('is replaced by its edited version', async () => {
    await openWithFailedMessage();

    await pressButton('Edit');
    await sendMessage(`${MESSAGE} Thanks!`);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByText('Failed')).toBeNull();
  });

  test('returns to the list when editing is cancelled', async () => {
    await openWithFailedMessage();

    await pressButton('Edit');
    await pressButton('Cancel editing');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('replaces typed text only after a question', async () => {
    await openWithFailedMessage();
    await enterText('Message', 'Another thought');

    await pressButton('Edit');
    await pressButton('Discard');

    expect(getTextField('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('is deleted after confirmation', async () => {
    await openWithFailedMessage();

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

describe('leaving', () => {
  test('keeps typed text after the system back action and Keep editing', async () => {
    await openFeedback();
    await enterText('Message', MESSAGE);

    await performSystemBack();
    await pressButton('Keep editing');

    expect(getTextField('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('leaves without a question once the message is sent', async () => {
    await openFeedback();
    await sendMessage(MESSAGE);
    await screen.findByText('Sent');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
