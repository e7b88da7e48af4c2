import { act, screen, userEvent } from '@testing-library/react-native';

import type { Article } from '@/api/generated/hortai.schemas';
import { TAB_ROLE } from '@/components/ui/tabRole';

import { createTestServices, type TestServices } from '../../fakes/createTestServices';
import { waitForTabTransition } from '../renderApp';

export function createServicesWith(...articles: Article[]) {
  const services = createTestServices();
  services.server.publish(...articles);
  return services;
}

/** A card's accessible name starts with its title. */
function createCardQuery(title: string) {
  return { name: new RegExp(`^${title}, `) };
}

export function findCard(title: string) {
  return screen.findByRole('button', createCardQuery(title));
}

export function queryCard(title: string) {
  return screen.queryByRole('button', createCardQuery(title));
}

export function listCardTitles(): string[] {
  return screen
    .queryAllByTestId(/-card$/)
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
  await waitForTabTransition();
}

export async function runCardAction(title: string, actionLabel: string) {
  await userEvent.longPress(await findCard(title));
  await pressButton(actionLabel);
}

export async function resumeApp({ lifecycle }: TestServices) {
  await act(async () => lifecycle.setForeground(false));
  await act(async () => lifecycle.setForeground(true));
}
