import { startTestNode, watchServer } from '../../support/watchServer';
import { fillKeys, runFailingCommands, setMemoryUse } from './nodeActions';

describe('memory', () => {
  test.each([
    ['noeviction', 'The policy is noeviction, so writes fail'],
    ['allkeys-lru', 'The policy is allkeys-lru, so any key can be evicted'],
    ['volatile-lru', 'but no key has a TTL, so writes fail'],
  ])('near the limit under %s says what will happen', async (policy, text) => {
    const node = await startTestNode(`maxmemory-policy ${policy}`);
    await fillKeys(node, 'k', 10_000);
    await setMemoryUse(node, 0.94);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Memory is almost full$/);

    expect(finding.evidence).toContain(text);
    expect(finding.link.target).toBe('Analysis');
  });

  test('evictions are a rate', async () => {
    const node = await startTestNode('maxmemory-policy allkeys-lru');
    await fillKeys(node, 'k', 5000);
    await setMemoryUse(node, 0.95);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(
      /^Evicting [\d,]+ keys a second$/,
      () => fillKeys(node, `k${Date.now()}:`, 200),
    );

    expect(finding.severity).toBe('critical');
  });

  test('writes that the limit refuses are a rate', async () => {
    const node = await startTestNode();
    const { monitor, waitForFinding } = await watchServer(node);
    await setMemoryUse(node, 1.5);

    const finding = await waitForFinding(/^Refusing .* writes a second$/, () =>
      runFailingCommands(node, 5, 'SET', 'k', 'v'),
    );

    expect(finding.evidence).toContain('OOM');
    expect(monitor.status.findings[0].title).toBe('Out of memory');
  });

  test('fragmentation is reported with its size', async () => {
    const node = await startTestNode();
    await fillKeys(node, 'k', 120_000);
    await node.client.run(
      'EVAL',
      "for i = 1, 120000 do if i % 4 > 0 then redis.call('DEL', 'k' .. i) end end",
      0,
    );
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/ MB lost to fragmentation$/);

    expect(finding.link.target).toMatchObject({ tab: 'config' });
  });
});
