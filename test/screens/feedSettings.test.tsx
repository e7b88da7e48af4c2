import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings';

import { buildArticle } from '../fakes/builders';
import { createTestServices } from '../fakes/createTestServices';
import { enterText, pressButton, pressControl } from './formActions';
import { renderApp } from './renderApp';

const SAMPLE_SUMMARY = /^An expanded card adds/;

async function openSection(
  section: 'Rubrics' | 'Publishers' | 'Appearance',
  services = createTestServices(),
  settings: Partial<Settings> = {},
) {
  const runtime = await renderApp(services, settings);
  await pressButton('Feed settings');
  await pressControl('radio', section);
  return runtime;
}

function listSwitchNames(options: { checked?: boolean } = {}) {
  return screen.queryAllByRole('switch', options).map(({ props }) => props.accessibilityLabel);
}

describe('rubrics', () => {
  test('removes a disabled rubric from My feed', async () => {
    const services = createTestServices();
    services.server.publish(
      buildArticle({ title: 'Cup final', rubricId: 'sport' }),
      buildArticle({ title: 'New bridge' }),
    );
    await openSection('Rubrics', services);

    await pressControl('switch', 'Sport');
    await pressButton('Back');

    expect(await screen.findByText('New bridge')).toBeOnTheScreen();
    expect(screen.queryByText('Cup final')).toBeNull();
  });

  test('warns when every rubric is off', async () => {
    const services = createTestServices();
    const disabledRubricIds = services.server.sources.rubrics.map(({ id }) => id);

    await openSection('Rubrics', services, { disabledRubricIds });

    expect(screen.getByText('My feed is empty while every rubric is off')).toBeOnTheScreen();
  });

  test.each([
    ['Move Economy up', ['War', 'Economy', 'Politics']],
    ['Move War down', ['Politics', 'War', 'Economy']],
  ])('reorders without dragging: %s', async (buttonName, expected) => {
    await openSection('Rubrics');

    await pressButton('Reorder');
    await pressButton(buttonName);
    await pressButton('Done');

    expect(listSwitchNames().slice(0, 3)).toEqual(expected);
  });

  test('offers no move past either end of the list', async () => {
    await openSection('Rubrics');

    await pressButton('Reorder');

    expect(screen.getByRole('button', { name: 'Move War up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Opinion down' })).toBeDisabled();
  });
});

describe('publishers', () => {
  test('groups publishers by language', async () => {
    await openSection('Publishers');

    const headings = screen.getAllByRole('heading', { name: /^In / });

    expect(headings.map(({ children }) => children[0])).toEqual([
      'In Ukrainian',
      'In English',
      'In Russian',
    ]);
  });

  test('turns one publisher off', async () => {
    await openSection('Publishers');

    await pressControl('switch', 'Ділова хвиля');

    expect(listSwitchNames({ checked: true })).toEqual(['Перший обрій', 'Verba Courier']);
  });

  test('turns a whole language off', async () => {
    await openSection('Publishers');

    await pressButton('Turn all off, In Ukrainian');

    expect(listSwitchNames({ checked: true })).toEqual(['Verba Courier']);
  });

  test('turns a whole language on', async () => {
    await openSection('Publishers');

    await pressButton('Turn all on, In Russian');

    expect(listSwitchNames({ checked: false })).toEqual([]);
  });

  test('finds a publisher by part of its name in any case', async () => {
    await openSection('Publishers');

    await enterText('Find a publisher', 'ХВИЛ');

    expect(listSwitchNames()).toEqual(['Ділова хвиля']);
  });

  test('shows all publishers again after a search without results', async () => {
    await openSection('Publishers');
    await enterText('Find a publisher', 'unknown');

    await pressButton('Show all publishers');

    expect(listSwitchNames()).toHaveLength(4);
  });

  test('shows a skeleton until the publishers arrive', async () => {
    const services = createTestServices();
    services.server.fault = 'hang';
    await openSection('Publishers', services);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await act(() => services.server.releaseRequests());

    expect(await screen.findByRole('switch', { name: 'Перший обрій' })).toBeOnTheScreen();
  });

  test('loads the publishers on Retry after a failure', async () => {
    const services = createTestServices();
    services.server.fault = 500;
    await openSection('Publishers', services);
    await screen.findByText("Couldn't load the publishers");
    services.server.fault = null;

    await pressButton('Retry');

    expect(await screen.findByRole('switch', { name: 'Перший обрій' })).toBeOnTheScreen();
  });

  test('explains an empty list while offline', async () => {
    const services = createTestServices();
    services.networkMonitor.setConnection('none');

    await openSection('Publishers', services);

    expect(await screen.findByText(/^You are offline\. The list will load/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test.each([
    ['Always', 2],
    ['Sometimes', 1],
    ['Never', 0],
  ])('the mode %s expands %i sample cards', async (mode, expectedCount) => {
    await openSection('Appearance');

    await pressControl('radio', mode);

    expect(screen.queryAllByText(SAMPLE_SUMMARY)).toHaveLength(expectedCount);
  });

  test('expands no sample card without images', async () => {
    await openSection('Appearance');

    await pressControl('switch', 'Images');

    expect(screen.queryByText(SAMPLE_SUMMARY)).toBeNull();
    expect(screen.getByText('Cards expand only while images are on.')).toBeOnTheScreen();
  });

  test('stores the card density', async () => {
    const { settings } = await openSection('Appearance');

    await pressControl('radio', 'Compact');

    expect(settings.state.getState().cardDensity).toBe('compact');
  });

  test('stores the divider switch', async () => {
    const { settings } = await openSection('Appearance');

    await pressControl('switch', 'Dividers');

    expect(settings.state.getState().showDividers).toBe(false);
  });
});
