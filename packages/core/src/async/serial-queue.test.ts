import { expect, test } from 'vitest';

import { createSerialQueue } from './serial-queue';

test('a task starts after the previous one has settled', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];

  void enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await enqueue(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('a rejected task does not stop the queue', async () => {
  const enqueue = createSerialQueue();

  await expect(enqueue(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  await expect(enqueue(async () => 2)).resolves.toBe(2);
});
