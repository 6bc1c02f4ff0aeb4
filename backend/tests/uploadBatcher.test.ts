import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createUploadBatcher, type Upload } from '../src/db/uploadBatcher';
import { createSnapshot } from './support/snapshots';

const [first, second, third] = Array.from({ length: 3 }, () => ({
  snapshot: createSnapshot(),
  ownerHash: 'owner',
}));

function createBatcher() {
  const writeUploads = vi.fn(async (uploads: Upload[]) =>
    uploads.map(({ snapshot }) => snapshot.roundId),
  );
  return { writeUploads, storeUpload: createUploadBatcher(writeUploads) };
}

test('uploads that arrive during a write share the next one', async () => {
  const { writeUploads, storeUpload } = createBatcher();
  let finishWrite;
  writeUploads.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  const results = [];
  for (const upload of [first, second, third]) {
    results.push(storeUpload(upload));
    await waitForNextTurn();
  }
  finishWrite([]);
  await Promise.all(results);
  expect(writeUploads.mock.calls.flat()).toEqual([[first], [second, third]]);
});

test('each upload of a batch gets its own result', async () => {
  const { writeUploads, storeUpload } = createBatcher();
  writeUploads.mockResolvedValueOnce([second.snapshot.roundId]);
  expect(await Promise.all([first, second].map(storeUpload))).toEqual([false, true]);
});

test('two uploads of one round never share a write', async () => {
  const { writeUploads, storeUpload } = createBatcher();
  await Promise.all([first, first].map(storeUpload));
  expect(writeUploads.mock.calls.flat()).toEqual([[first], [first]]);
});

test('a failed write does not fail the next one', async () => {
  const { writeUploads, storeUpload } = createBatcher();
  writeUploads.mockRejectedValueOnce(new Error('timeout'));
  await expect(storeUpload(first)).rejects.toThrow('timeout');
  expect(await storeUpload(second)).toBe(true);
});
