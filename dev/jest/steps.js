import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export function findTab(name) {
  return screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

/** Fills text inputs from `{ [label]: text }`. */
export async function fillFields(user, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
}

/** Signs in from Welcome. */
export async function submitSignIn(user, { email, password }) {
  await pressButton(user, 'Sign in');
  await fillFields(user, { Email: email, Password: password });
  await pressButton(user, 'Sign in');
}

/** Returns the content of AsyncStorage as one string. */
export async function readAsyncStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.join('\n');
}

/** Waits until AsyncStorage contains `text`. The app throttles writes of its offline cache. */
export function waitUntilStored(text) {
  return waitFor(async () => expect(await readAsyncStorage()).toContain(text));
}
