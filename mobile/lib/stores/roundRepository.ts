import { grossSchema, roundSchema } from '@backmarker/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReadResult, RecordStorage } from '../storage/records';

const SEQUENCE_DIGIT_COUNT = 6;

const roundRecordSchema = z.object({
  round: roundSchema,
  /** Unsaved stepper values by hole number: for the current hole, or for a correction. */
  drafts: z.record(z.string(), grossSchema.optional()),
});

export type RoundRecord = z.output<typeof roundRecordSchema>;

export interface RoundsState {
  /** Every stored round, newest first. */
  readonly roundIds: readonly string[];
  /** The rounds that have been read so far, by ID. */
  readonly entries: Readonly<Partial<Record<string, ReadResult<RoundRecord>>>>;
}

export interface RoundRepository {
  readonly store: StoreApi<RoundsState>;
  loadRecord: (roundId: string) => Promise<void>;
  saveRecord: (record: RoundRecord) => void;
  deleteRecord: (roundId: string) => void;
}

/**
 * A round is one record named `${sequence}/${roundId}`. The names alone give History's order, so
 * there is no index to keep consistent, and start-up reads only the newest round.
 */
export async function openRoundRepository(records: RecordStorage): Promise<RoundRepository> {
  const names = records.listNames('round').sort().reverse();
  const namesById = new Map(names.map((name) => [name.slice(SEQUENCE_DIGIT_COUNT + 1), name]));
  let lastSequence = Number.parseInt(names[0] ?? '0', 10);
  const store = createStore<RoundsState>(() => ({ roundIds: [...namesById.keys()], entries: {} }));

  function setEntry(roundId: string, entry: ReadResult<RoundRecord> | undefined): void {
    store.setState(({ entries }) => ({ entries: { ...entries, [roundId]: entry } }));
  }

  function isAwaitingLoad(roundId: string): boolean {
    return namesById.has(roundId) && !store.getState().entries[roundId]?.data;
  }

  async function loadRecord(roundId: string): Promise<void> {
    const name = namesById.get(roundId);
    if (!name || !isAwaitingLoad(roundId)) return;
    const result = await records.readRecord('round', name, roundRecordSchema);
    // A concurrent read may have finished first, and the round may have changed since.
    if (isAwaitingLoad(roundId)) setEntry(roundId, result);
  }

  async function loadNewestRecord(): Promise<void> {
    const [newestId] = store.getState().roundIds;
    if (newestId) await loadRecord(newestId);
  }

  function allocateName(roundId: string): string {
    lastSequence += 1;
    const name = `${String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}/${roundId}`;
    namesById.set(roundId, name);
    store.setState(({ roundIds }) => ({ roundIds: [roundId, ...roundIds] }));
    return name;
  }

  function saveRecord(record: RoundRecord): void {
    const roundId = record.round.id;
    setEntry(roundId, { data: record });
    records.writeRecord('round', namesById.get(roundId) ?? allocateName(roundId), record);
  }

  function deleteRecord(roundId: string): void {
    const name = namesById.get(roundId);
    if (!name) return;
    namesById.delete(roundId);
    store.setState(({ roundIds }) => ({ roundIds: roundIds.filter((id) => id !== roundId) }));
    setEntry(roundId, undefined);
    records.removeRecord('round', name);
    void loadNewestRecord();
  }

  await loadNewestRecord();
  return { store, loadRecord, saveRecord, deleteRecord };
}
