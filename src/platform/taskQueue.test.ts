import { createTaskQueue } from './taskQueue';

test('starts a task only after the previous task has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('first task ended');
  });
  await enqueueTask(async () => events.push('second task started'));

  expect(events).toEqual(['first task ended', 'second task started']);
});

test('a rejection reaches only the caller of its own task', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('failed'))),
    enqueueTask(() => Promise.resolve(2)),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
