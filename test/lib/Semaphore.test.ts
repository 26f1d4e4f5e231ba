import { Semaphore } from '../../src/lib/Semaphore';

test('a repeated release admits only one waiter', async () => {
  const semaphore = new Semaphore(1);
  const release = await semaphore.acquire();
  const admitted = [];
  const first = semaphore.acquire().then(() => admitted.push('first'));
  void semaphore.acquire().then(() => admitted.push('second'));

  release();
  release();
  await first;

  expect(admitted).toEqual(['first']);
});
