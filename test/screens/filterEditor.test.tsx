import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import type { FilterDraft } from '@/domain/filters';

import { buildArticle, buildFilterDraft, buildPublisher, buildSources } from '../fakes/builders';
import { createTestServices } from '../fakes/createTestServices';
import {
  enterText,
  getTextField,
  performSystemBack,
  pressButton,
  pressControl,
} from './formActions';
import { renderApp } from './renderApp';

async function openNewFilter(services = createTestServices()) {
  const { filters } = await renderApp(services);
  await pressButton('Add filter');
  return filters;
}

async function openSavedFilter(overrides: Partial<FilterDraft> = {}) {
  const { filters } = await renderApp(createTestServices());
  await act(() =>
    filters.saveFilter(buildFilterDraft({ name: 'City', pinned: true, ...overrides })),
  );
  await pressButton('City, pinned filter');
  return filters;
}

async function addTag(fieldLabel: string, text: string) {
  await enterText(fieldLabel, text);
  await fireEvent(getTextField(fieldLabel), 'submitEditing');
}

function listTags(count: number) {
  return Array.from({ length: count }, (_, index) => `tag ${index}`);
}

describe('saving', () => {
  test('returns to My feed with the new chip on', async () => {
    await openNewFilter();

    await enterText('Name', 'Money');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Money' })).toBeChecked();
    expect(screen.getByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
  });

  test('stores every field', async () => {
    const filters = await openNewFilter();

    await enterText('Name', ' Money ');
    await pressControl('switch', 'Pinned');
    await addTag('Include tags', 'ЕКОНОМІКА');
    await addTag('Exclude tags', 'Rumours');
    await pressControl('checkbox', 'World');
    await pressControl('checkbox', 'Ділова хвиля');
    await pressButton('Save');

    expect(filters.state.getState().filters).toMatchObject([
      {
        name: 'Money',
        pinned: true,
        includeTags: ['economy'],
        excludeTags: ['rumours'],
        rubricIds: ['world'],
        publisherIds: ['khvylia'],
      },
    ]);
  });

  test('stores tag text that was typed but not confirmed', async () => {
    const filters = await openNewFilter();

    await enterText('Name', 'Money');
    await enterText('Include tags', 'Economy');
    await enterText('Exclude tags', 'Київ');
    await pressButton('Save');

    expect(filters.state.getState().filters).toMatchObject([
      { includeTags: ['economy'], excludeTags: ['kyiv'] },
    ]);
  });

  test('replaces the edited filter under its own name', async () => {
    const filters = await openSavedFilter({ includeTags: ['kyiv', 'energy'] });

    await pressButton('Remove tag Energy');
    await pressButton('Save');

    expect(filters.state.getState().filters).toMatchObject([
      { name: 'City', includeTags: ['kyiv'] },
    ]);
  });
});

describe('tags', () => {
  test('adds a suggestion and clears the field', async () => {
    await openNewFilter();

    await enterText('Include tags', 'ене');
    await pressButton('Add tag Energy');

    expect(screen.getByRole('button', { name: 'Remove tag Energy' })).toBeOnTheScreen();
    expect(getTextField('Include tags')).toHaveDisplayValue('');
  });

  test.each([
    ['bridges', 'bridges,'],
    ['bridges ', 'bridges, '],
  ])('adds a tag when the text changes from "%s" to "%s"', async (oldText, newText) => {
    await openNewFilter();

    await enterText('Include tags', oldText);
    await enterText('Include tags', newText);

    expect(screen.getByRole('button', { name: 'Remove tag bridges' })).toBeOnTheScreen();
  });

  test('adds another spelling of a tag only once', async () => {
    await openSavedFilter({ includeTags: ['kyiv'] });

    await addTag('Include tags', 'Киев');

    expect(screen.getAllByRole('button', { name: /^Remove tag/ })).toHaveLength(1);
  });

  test('counts the matching articles as the filter changes', async () => {
    const services = createTestServices();
    services.server.publish(buildArticle({ tags: ['economy'] }), buildArticle(), buildArticle());
    await openNewFilter(services);
    await screen.findByText('3 articles');

    await addTag('Include tags', 'economy');

    expect(await screen.findByText('1 article')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('requires a name', async () => {
    await openNewFilter();

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('rejects a name of 31 characters', async () => {
    await openNewFilter();

    await enterText('Name', 'n'.repeat(31));

    expect(await screen.findByText('A name can have at most 30 characters')).toBeOnTheScreen();
  });

  test('rejects the name of another filter', async () => {
    const filters = await openNewFilter();
    await act(() => filters.saveFilter(buildFilterDraft({ name: 'City' })));

    await enterText('Name', 'city');

    expect(await screen.findByText('You already have a filter with this name')).toBeOnTheScreen();
  });

  test('keeps a tag of 41 characters in the field', async () => {
    await openNewFilter();

    await addTag('Include tags', 't'.repeat(41));

    expect(screen.getByText('A tag can have at most 40 characters')).toBeOnTheScreen();
    expect(getTextField('Include tags')).toHaveDisplayValue('t'.repeat(41));
  });

  test('rejects an eleventh tag across both fields', async () => {
    await openSavedFilter({ includeTags: listTags(10) });

    await addTag('Exclude tags', 'kyiv');

    expect(await screen.findByText('A filter can have at most 10 tags')).toBeOnTheScreen();
  });

  test('withdraws a conflict when the other field changes', async () => {
    await openSavedFilter({ includeTags: ['kyiv'] });
    await addTag('Exclude tags', 'kyiv');
    await screen.findByText('A tag cannot be both included and excluded');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Remove tag Kyiv' })[0]!);

    expect(screen.queryByText('A tag cannot be both included and excluded')).toBeNull();
  });
});

describe('publishers', () => {
  async function openWithManyPublishers() {
    const services = createTestServices();
    const publishers = Array.from({ length: 48 }, (_, index) =>
      buildPublisher({ id: `outlet-${index}`, name: `Outlet ${index}` }),
    );
    services.server.sources = buildSources({ publishers });
    await openNewFilter(services);
  }

  function listPublisherChips() {
    return screen.getAllByRole('checkbox', { name: /^Outlet/ });
  }

  test('expands a long list on request', async () => {
    await openWithManyPublishers();
    expect(listPublisherChips()).toHaveLength(6);

    await pressButton('Show all 48');

    expect(listPublisherChips()).toHaveLength(48);
  });

  test('keeps a publisher found by search visible in the collapsed list', async () => {
    await openWithManyPublishers();

    await enterText('Find a publisher', '47');
    await pressControl('checkbox', 'Outlet 47');
    await enterText('Find a publisher', '');

    expect(screen.getByRole('checkbox', { name: 'Outlet 47' })).toBeChecked();
  });

  test('can remove a publisher that the server no longer lists', async () => {
    const filters = await openSavedFilter({ publisherIds: ['closed-outlet'] });

    await pressControl('checkbox', 'No longer available');
    await pressButton('Save');

    expect(filters.state.getState().filters).toMatchObject([{ publisherIds: [] }]);
  });
});

describe('leaving', () => {
  test('leaves an unchanged filter without a question', async () => {
    await openSavedFilter();

    await pressButton('Back');

    expect(screen.queryByRole('heading', { name: 'Edit filter' })).toBeNull();
  });

  test('asks on the system back action when only tag text was typed', async () => {
    await openNewFilter();
    await enterText('Include tags', 'eco');

    await performSystemBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the edits on Keep editing', async () => {
    await openNewFilter();
    await enterText('Name', 'Money');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getTextField('Name')).toHaveDisplayValue('Money');
  });

  test('leaves the stored filter unchanged on Discard', async () => {
    await openSavedFilter();
    await enterText('Name', 'Village');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'City, pinned filter' })).toBeOnTheScreen();
  });

  test('deletes an edited filter after one confirmation', async () => {
    const filters = await openSavedFilter();
    await enterText('Name', 'Village');

    await pressButton('Delete');
    await pressButton('Delete filter');

    expect(filters.state.getState().filters).toEqual([]);
    expect(screen.getByRole(TAB_ROLE, { name: 'My feed' })).toBeSelected();
  });

  test('keeps the filter when deletion is cancelled', async () => {
    const filters = await openSavedFilter();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(filters.state.getState().filters).toHaveLength(1);
  });
});
