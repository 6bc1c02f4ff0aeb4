import { expect, test, vi } from 'vitest';
import { createWriteQueue } from '../../lib/storage/writeQueue';
import { advanceTime, createDeferred, createTestServices } from './support/testApp';

function createQueue() {
  const { storage, entries } = createTestServices();
  const onFlushed = vi.fn();
  const setItem = vi.spyOn(storage, 'setItem');
  return { entries, setItem, onFlushed, enqueueWrite: createWriteQueue(storage, onFlushed) };
}

test('a slow write cannot land after a newer value', async () => {
  const { entries, setItem, enqueueWrite } = createQueue();
  const slowWrite = createDeferred();
  setItem.mockImplementationOnce((key, value) =>
    slowWrite.promise.then(() => void entries.set(key, value)),
  );
  enqueueWrite('key', 'old');
  enqueueWrite('key', 'new');
  await advanceTime();
  slowWrite.resolve();
  await advanceTime();
  expect(entries.get('key')).toBe('new');
});

test('writes land in the order in which they were queued', async () => {
  const { entries, enqueueWrite } = createQueue();
  for (const key of ['c', 'a', 'b']) enqueueWrite(key, 'value');
  await advanceTime();
  expect([...entries.keys()]).toEqual(['c', 'a', 'b']);
});

test('a failed write is reported until its retry succeeds', async () => {
  const { entries, setItem, onFlushed, enqueueWrite } = createQueue();
  setItem.mockRejectedValueOnce(new Error('disk full'));
  enqueueWrite('key', 'value');
  await advanceTime(2000);
  expect(onFlushed.mock.calls).toEqual([[true], [false]]);
  expect(entries.get('key')).toBe('value');
});

test('a failed value is not retried over a newer one', async () => {
  const { entries, setItem, enqueueWrite } = createQueue();
  setItem.mockRejectedValueOnce(new Error('disk full'));
  enqueueWrite('key', 'old');
  enqueueWrite('key', 'new');
  await advanceTime(10_000);
  expect(entries.get('key')).toBe('new');
});

test('a removal goes ahead while a write is failing', async () => {
  const { entries, setItem, enqueueWrite } = createQueue();
  entries.set('obsolete', 'value');
  setItem.mockRejectedValue(new Error('disk full'));
  enqueueWrite('key', 'value');
  enqueueWrite('obsolete', null);
  await advanceTime();
  expect(entries.has('obsolete')).toBe(false);
});
