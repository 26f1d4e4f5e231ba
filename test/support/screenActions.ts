import { fireEvent, screen } from '@testing-library/react-native';

type TextMatch = string | RegExp;

/** Waits until the control is enabled, then presses it. */
async function pressControl(role: string, name: TextMatch): Promise<void> {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export const pressButton = (name: TextMatch) => pressControl('button', name);
export const pressTab = (name: TextMatch) => pressControl('tab', name);

/** Replaces the text of the field with the accessibility label `label`. */
export async function typeText(label: TextMatch, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the keyboard's return key in the field `label`. */
export async function submitField(label: TextMatch): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), 'submitEditing');
}

/** Opens the drawer and presses a section or a connection in it. */
export async function openSection(name: TextMatch): Promise<void> {
  await pressButton('Open menu');
  await pressButton(name);
}
