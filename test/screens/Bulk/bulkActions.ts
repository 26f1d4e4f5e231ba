import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from '../../support/screenActions';

export async function countMatches(pattern: string): Promise<void> {
  await typeText('Pattern', pattern);
  await pressButton('Count');
  await screen.findByText(/match(es)? in db/);
}

/** Presses the screen's delete button, types `pattern` and confirms. */
export async function deleteMatches(pattern: string): Promise<void> {
  await pressButton(/^Delete [\d,]+ keys?$/);
  await typeText('Confirmation', pattern);
  await pressButton(/^Delete [\d,]+ keys?$/);
}

/** Finds the figure `value` above the caption `label`. */
export async function findStat(value: string, label: string) {
  return waitFor(() => {
    const stat = screen.getByText(label).parent;
    expect(stat).toHaveTextContent(value + label);
    return stat;
  });
}
