import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, useShowToast } from '@/components/ui/ToastProvider';
import { ThemeContext } from '@/theme/ThemeContext';
import { THEMES } from '@/theme/themes';

function UndoToastTrigger() {
  const showToast = useShowToast();
  useEffect(
    () => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }),
    [showToast],
  );
  return null;
}

async function renderUndoToast({ hasScreenReader }: { hasScreenReader: boolean }) {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(hasScreenReader);
  await render(
    <ThemeContext value={THEMES.light}>
      <ToastProvider>
        <UndoToastTrigger />
      </ToastProvider>
    </ThemeContext>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast with an action disappears within 10 seconds', async () => {
  await renderUndoToast({ hasScreenReader: false });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a toast with an action stays longer for a screen reader', async () => {
  await renderUndoToast({ hasScreenReader: true });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
