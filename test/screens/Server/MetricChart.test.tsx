import { fireEvent, render, screen } from '@testing-library/react-native';
import { MetricChart } from '../../../src/screens/Server/overview/MetricChart';

const START_MS = Date.UTC(2026, 0, 1);

test('a chart spaces its points by their time, not by their index', async () => {
  // A point between gaps is drawn as a circle.
  const points = [
    { atMs: START_MS, value: 1 },
    { atMs: START_MS + 1000, value: null },
    { atMs: START_MS + 10_000, value: 1 },
    { atMs: START_MS + 11_000, value: null },
    { atMs: START_MS + 100_000, value: 1 },
  ];
  await render(
    <MetricChart
      points={points}
      peak={1}
      color="accentStroke"
      height={100}
      accessibilityLabel="Chart"
      onSelect={jest.fn()}
    />,
  );

  await fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  const circles = screen.root.queryAll(({ type }) => type === 'Circle');
  expect(
    circles.map(({ props }) => Math.round(props.cx - circles[0].props.cx)),
  ).toEqual([0, 30, 300]);
});
