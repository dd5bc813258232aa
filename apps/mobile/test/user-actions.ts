import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPathname } from './render-app';

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** An open sheet is modal, so only its own buttons match. */
export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function waitForPathname(pathname: string) {
  return waitFor(() => expect(getPathname()).toBe(pathname));
}
