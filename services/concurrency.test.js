import { coalesceCalls, createSerialQueue } from './concurrency';

test('a serial queue runs the next task after one has failed', async () => {
  const enqueueTask = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('failed'))),
    enqueueTask(() => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});

test('calls made during a coalesced run share one further run', async () => {
  let runCount = 0;
  let laterResults;
  const runTask = coalesceCalls(async () => {
    runCount += 1;
    laterResults ??= [runTask(), runTask()];
    return runCount;
  });

  await runTask();

  expect(await Promise.all(laterResults)).toEqual([2, 2]);
});
