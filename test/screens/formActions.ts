import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

type Name = string | RegExp;

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'checkbox' | 'tab',
  name: Name,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

export function getTextField(label: string) {
  const [field] = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
  if (!field) throw new Error(`The screen has no text field with the label "${label}"`);
  return field;
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(getTextField(label), text);
}

/** Android's Back button, or the iOS swipe on a screen that has asked to intercept it. */
export async function performSystemBack() {
  if (Platform.OS === 'android') {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const [nativeScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
  if (!nativeScreen) throw new Error('No screen has preventNativeDismiss set');
  await fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

/** The native slider, which is hidden from screen readers inside the adjustable element. */
export function getNativeSlider(label: string) {
  const [slider] = screen
    .getByRole('adjustable', { name: label })
    .queryAll(({ props }) => props.minimumValue !== undefined);
  if (!slider) throw new Error(`The screen has no slider with the label "${label}"`);
  return slider;
}

/** A screen reader's swipe up or down on a slider. */
export async function adjustSlider(label: string, actionName: 'increment' | 'decrement') {
  await fireEvent(screen.getByRole('adjustable', { name: label }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
