import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearCache } from '@/bootstrap/runtimeActions';
import { DAY_MS } from '@/domain/time';

import { buildArticle, buildArticles, getTimeMinutesAgo } from '../../fakes/builders';
import { createTestServices } from '../../fakes/createTestServices';
import { renderApp } from '../renderApp';
import {
  createServicesWith,
  findCard,
  listCardTitles,
  pressButton,
  queryCard,
  resumeApp,
} from './support';

/** The refresh control has neither a role nor a label. */
async function pullToRefresh() {
  const [control] = screen.container.queryAll(({ type }) => type === 'RCTRefreshControl');
  if (!control) throw new Error('No refresh control is on screen');
  await fireEvent(control, 'refresh');
}

describe('rows', () => {
  test('are listed newest first', async () => {
    const services = createServicesWith(
      buildArticle({ title: 'Older', publishedAt: getTimeMinutesAgo(30) }),
      buildArticle({ title: 'Newer', publishedAt: getTimeMinutesAgo(3) }),
    );

    await renderApp(services);

    await waitFor(() => expect(listCardTitles()).toEqual(['Newer', 'Older']));
  });

  test('stay as they are while new articles wait behind a button', async () => {
    const services = createServicesWith(buildArticle({ title: 'Shown' }));
    await renderApp(services);
    await findCard('Shown');

    services.server.publish(buildArticle({ title: 'Arrived', publishedAt: getTimeMinutesAgo(1) }));
    await resumeApp(services);

    expect(await screen.findByRole('button', { name: '1 new' })).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Shown']);
  });

  test('include the new articles after a press of their button', async () => {
    const services = createServicesWith(buildArticle({ title: 'Shown' }));
    await renderApp(services);
    await findCard('Shown');
    services.server.publish(buildArticle({ title: 'Arrived', publishedAt: getTimeMinutesAgo(1) }));
    await resumeApp(services);

    await pressButton('1 new');

    expect(await findCard('Arrived')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1 new' })).toBeNull();
  });

  test('include the new articles after a pull', async () => {
    const services = createServicesWith(buildArticle({ title: 'Shown' }));
    await renderApp(services);
    await findCard('Shown');
    services.server.publish(buildArticle({ title: 'Arrived', publishedAt: getTimeMinutesAgo(1) }));

    await pullToRefresh();

    expect(await findCard('Arrived')).toBeOnTheScreen();
  });

  test('stay as they are if the reader scrolls down before a pull ends', async () => {
    const services = createServicesWith(buildArticle({ title: 'Shown' }));
    await renderApp(services);
    await findCard('Shown');
    services.server.publish(buildArticle({ title: 'Arrived', publishedAt: getTimeMinutesAgo(1) }));
    await fireEvent.scroll(screen.getByTestId('article-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 50 } },
    });

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: '1 new' })).toBeOnTheScreen();
    expect(listCardTitles()).toEqual(['Shown']);
  });

  test('end with a footer that says so', async () => {
    await renderApp(createServicesWith(buildArticle()));

    expect(await screen.findByText('No older news')).toBeOnTheScreen();
  });
});

describe('a failed older page', () => {
  /** The first page has one Ukrainian article, so My feed asks for the second page at once. */
  function createServicesWithFailingPage() {
    const services = createServicesWith(
      buildArticle({ title: 'First' }),
      ...buildArticles(120, (index) => ({
        publisherId: 'vestnik',
        publishedAt: getTimeMinutesAgo(2000 + index),
      })),
      buildArticle({ title: 'Oldest', publishedAt: getTimeMinutesAgo(5000) }),
    );
    services.server.fault = (url) => (url.searchParams.has('before') ? 500 : null);
    return services;
  }

  test('loads after Retry in the footer', async () => {
    const services = createServicesWithFailingPage();
    await renderApp(services);
    await screen.findByText("Couldn't load older news");

    services.server.fault = null;
    await pressButton('Retry');

    expect(await findCard('Oldest')).toBeOnTheScreen();
  });

  test('is not requested again by scrolling', async () => {
    const services = createServicesWithFailingPage();
    await renderApp(services);
    await screen.findByText("Couldn't load older news");
    const expectedRequestCount = services.server.requests.length;

    await fireEvent(screen.getByTestId('article-list'), 'endReached');

    expect(services.server.requests).toHaveLength(expectedRequestCount);
  });
});

test('a failed refresh keeps the rows and says so', async () => {
  const services = createServicesWith(buildArticle({ title: 'Budget' }));
  await renderApp(services);
  await findCard('Budget');
  services.server.fault = 500;

  await pullToRefresh();

  expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(['Budget']);
});

describe('without rows', () => {
  test('a skeleton shows while the first page loads', async () => {
    const services = createTestServices();
    services.server.fault = 'hang';

    await renderApp(services);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a server failure shows an error whose Retry loads the news', async () => {
    const services = createServicesWith(buildArticle({ title: 'Budget' }));
    services.server.fault = 500;
    await renderApp(services);
    await screen.findByRole('heading', { name: "Couldn't load the news" });

    services.server.fault = null;
    await pressButton('Retry');

    expect(await findCard('Budget')).toBeOnTheScreen();
  });

  test('a first launch without a network is explained', async () => {
    const services = createTestServices();
    services.networkMonitor.setConnection('none');

    await renderApp(services);

    expect(await screen.findByRole('heading', { name: 'No saved news yet' })).toBeOnTheScreen();
  });

  test('a cleared cache offers to load the news again', async () => {
    const runtime = await renderApp(createServicesWith(buildArticle({ title: 'Budget' })));
    await findCard('Budget');
    await act(() => clearCache(runtime));
    await waitFor(() => expect(queryCard('Budget')).toBeNull());

    await pressButton('Load news');

    expect(await findCard('Budget')).toBeOnTheScreen();
  });

  test('a feed without filters leads to its settings', async () => {
    await renderApp(createTestServices());

    await pressButton('Choose sources');

    expect(await screen.findByRole('heading', { name: 'Feed settings' })).toBeOnTheScreen();
  });
});

describe('the offline banner', () => {
  test('gives the time of the last refresh', async () => {
    const services = createServicesWith(buildArticle({ title: 'Budget' }));
    await renderApp(services);
    await findCard('Budget');

    await act(async () => services.networkMonitor.setConnection('none'));

    expect(await screen.findByText('Offline — showing saved news')).toBeOnTheScreen();
    expect(screen.getByText(/^Updated at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('adds the date when the last refresh was not today', async () => {
    const services = createServicesWith(buildArticle({ title: 'Budget' }));
    await renderApp(services);
    await findCard('Budget');

    await act(async () => services.networkMonitor.setConnection('none'));
    services.clock.nowMs += 2 * DAY_MS;
    await resumeApp(services);

    expect(await screen.findByText(/^Updated on 1\d January at \d\d:\d\d$/)).toBeOnTheScreen();
  });
});
