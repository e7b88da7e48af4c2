import { setTimeout } from 'node:timers/promises';

import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/bootstrap/App';
import { createRuntime } from '@/bootstrap/createRuntime';
import type { Settings } from '@/domain/settings';
import { RuntimeContext } from '@/hooks/useRuntime';

import type { TestServices } from '../fakes/createTestServices';

const TAB_TRANSITION_MS = 40;

/** The tab navigator sets state 32 ms after a mount or a tab change, which must be inside `act`. */
export async function waitForTabTransition() {
  await act(() => setTimeout(TAB_TRANSITION_MS));
}

/** Renders the whole app on `services`, past onboarding unless `settings` says otherwise. */
export async function renderApp(services: TestServices, settings: Partial<Settings> = {}) {
  const runtime = await createRuntime(services);
  runtime.settings.update({ onboarded: true, ...settings });
  await render(
    <RuntimeContext value={runtime}>
      <App />
    </RuntimeContext>,
  );
  await waitForTabTransition();
  return runtime;
}

/** Ends the app's process. Rendering again on the same services is a restart. */
export async function quitApp(runtime: Awaited<ReturnType<typeof renderApp>>) {
  await runtime.storage.flush();
  await screen.unmount();
}
