import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildArticle, buildArticles, buildPublisher, buildSources } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { renderApp } from '../renderApp';
import {
  createServicesWith,
  listCardTitles,
  pressButton,
  pressTab,
  resumeApp,
  runCardAction,
} from './support';

function listTileNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (\d+|Nothing) new$/ })
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

describe('the grid', () => {
  test('lists the enabled publishers in alphabetical order', async () => {
    await renderApp(createTestServices(), { publisherChoices: { khvylia: false } });

    await pressTab('Publishers');

    await waitFor(() => expect(listTileNames()).toEqual(['Verba Courier', 'Перший обрій']));
  });

  test('counts the unread articles of a publisher', async () => {
    const articles = buildArticles(3, (index) => ({ title: `Story ${index}` }));
    await renderApp(createServicesWith(...articles));
    await runCardAction('Story 0', 'Mark read');

    await pressTab('Publishers');

    expect(await screen.findByRole('button', { name: 'Перший обрій, 2 new' })).toBeOnTheScreen();
  });

  test('gains a newly added outlet by itself', async () => {
    const services = createTestServices();
    await renderApp(services);
    await pressTab('Publishers');

    services.server.sources.publishers.push(buildPublisher({ id: 'arena', name: 'Арена' }));
    await resumeApp(services);

    await waitFor(() => expect(listTileNames()).toContain('Арена'));
  });

  test('is searched whatever the case or apostrophe', async () => {
    const services = createTestServices();
    services.server.sources = buildSources({
      publishers: [buildPublisher(), buildPublisher({ id: 'podvirya', name: 'Подвір’я' })],
    });
    await renderApp(services);
    await pressTab('Publishers');

    await userEvent.paste(screen.getByLabelText('Find a publisher'), " ПОДВІР'Я");

    await waitFor(() => expect(listTileNames()).toEqual(['Подвір’я']));
  });

  test('says when a search finds nothing', async () => {
    await renderApp(createTestServices());
    await pressTab('Publishers');

    await userEvent.paste(screen.getByLabelText('Find a publisher'), 'unknown');

    expect(await screen.findByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
  });

  test('leads to the settings when every publisher is off', async () => {
    const services = createTestServices();
    services.server.sources = buildSources({ publishers: [buildPublisher({ id: 'obrii' })] });
    await renderApp(services, { publisherChoices: { obrii: false } });
    await pressTab('Publishers');
    await screen.findByRole('heading', { name: 'All publishers are switched off' });

    await pressButton('Choose publishers');

    expect(await screen.findByRole('heading', { name: 'Feed settings' })).toBeOnTheScreen();
  });

  test('loads after Retry when the first download failed', async () => {
    const services = createTestServices();
    services.server.fault = 500;
    await renderApp(services);
    await pressTab('Publishers');
    await screen.findByRole('heading', { name: "Couldn't load the publishers" });

    services.server.fault = null;
    await pressButton('Retry');

    await waitFor(() => expect(listTileNames()).toContain('Перший обрій'));
  });
});

describe('a publisher feed', () => {
  test('lists the articles of its publisher only', async () => {
    const services = createServicesWith(
      buildArticle({ title: 'Budget', publisherId: 'khvylia' }),
      buildArticle({ title: 'Metro', publisherId: 'obrii' }),
    );
    await renderApp(services);
    await pressTab('Publishers');

    await pressButton(/^Ділова хвиля/);

    expect(await screen.findByRole('heading', { name: 'Ділова хвиля' })).toBeOnTheScreen();
    await waitFor(() => expect(listCardTitles()).toEqual(['Budget']));
  });

  test('leads back to the grid when it is empty', async () => {
    await renderApp(createTestServices());
    await pressTab('Publishers');
    await pressButton(/^Ділова хвиля/);

    await pressButton('All publishers');

    expect(await screen.findByRole('heading', { name: 'Publishers' })).toBeOnTheScreen();
  });
});
