import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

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

const listOpenDrawers = () =>
  screen.container.queryAll(
    (element) =>
      element.props.role === 'navigation' &&
      !isHiddenFromAccessibility(element),
  );

const queryMenuButton = () =>
  screen.queryByRole('button', { name: 'Open menu' });

/** Presses a section or a connection in the drawer, which wide windows always show. */
export async function openSection(name: TextMatch): Promise<void> {
  await waitFor(() => {
    if (queryMenuButton() || listOpenDrawers().length > 0) return;
    throw new Error('Neither the drawer nor its button is on screen.');
  });
  // A session that connects meanwhile replaces the header, so the query shares its tick with the press.
  const menuButton = queryMenuButton();
  if (menuButton) await fireEvent.press(menuButton);
  const item = await waitFor(() =>
    within(listOpenDrawers()[0]).getByRole('button', { name }),
  );
  await fireEvent.press(item);
}

/** Connects from the drawer and waits until the header shows the session as connected. */
export async function openConnection(name: string): Promise<void> {
  await openSection(name);
  await screen.findAllByLabelText(`${name} · db`, { exact: false });
  await screen.findAllByRole('img', { name: 'Connected' });
}
