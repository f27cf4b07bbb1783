import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressRole(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function longPressText(text: string) {
  fireEvent(await screen.findByText(text), 'longPress');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function runAccessibilityAction(label: string, actionName: string) {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Returns the visible texts that match `pattern`, in the order of the component tree. */
export function listTexts(pattern: string | RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

export function waitForTexts(pattern: RegExp, expectedTexts: string[]) {
  return waitFor(() => expect(listTexts(pattern)).toEqual(expectedTexts));
}

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(listTexts(text)).toEqual([]));
}
