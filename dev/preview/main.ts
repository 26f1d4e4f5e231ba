import { yieldToEventLoop } from '../../src/lib/yieldToEventLoop';

/**
 * A phone evaluates each module on first use, but a browser evaluates all that
 * a script imports in one task. Each of these layers gets a task of its own.
 */
const LAYER_LOADERS = [
  () => import('../../src/translations'),
  () => import('../../src/theme'),
  () => import('../../src/store/createStore'),
  () => import('../../src/components/ui/SkeletonRows'),
  () => import('../../src/navigators/routes'),
  () => import('../../src/components/ui'),
  () => import('../../src/screens/Keys/KeysScreen'),
];

async function main(): Promise<void> {
  for (const loadLayer of LAYER_LOADERS) {
    await loadLayer();
    await yieldToEventLoop();
  }
  const { renderPreview } = await import('./renderPreview');
  const container = document.getElementById('root');
  if (container) await renderPreview(container);
}

void main();
