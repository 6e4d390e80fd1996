import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits until the control with `name` is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for the field with `label`, then replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Closes the stack screen that shows `text`, as the iOS back gesture does. */
export async function dismissScreen(text: string): Promise<void> {
  fireEvent(await screen.findByText(text), 'dismissed', { nativeEvent: { dismissCount: 1 } });
}
