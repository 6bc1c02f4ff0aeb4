/** Each statement is prepared once per connection, under its key. */
export const STATEMENTS = {
  // ORDER BY makes concurrent batches lock their rows in the same order, so they cannot deadlock.
  upsertSnapshots: `
    INSERT INTO live_rounds AS stored
      (group_code, round_id, owner_hash, updated_at_ms, expires_at, is_in_progress, snapshot)
    SELECT group_code, round_id, owner_hash, updated_at_ms, $2, is_in_progress, snapshot
    FROM json_populate_recordset(NULL::live_rounds, $1)
    ORDER BY round_id
    ON CONFLICT (group_code, round_id) DO UPDATE SET
      owner_hash = excluded.owner_hash,
      updated_at_ms = excluded.updated_at_ms,
      expires_at = excluded.expires_at,
      is_in_progress = excluded.is_in_progress,
      snapshot = excluded.snapshot
    WHERE stored.expires_at <= $3
      OR (stored.owner_hash = excluded.owner_hash AND stored.updated_at_ms < excluded.updated_at_ms)
    RETURNING round_id`,

  upsertTombstone: `
    INSERT INTO live_rounds AS stored (group_code, round_id, owner_hash, updated_at_ms, expires_at)
    VALUES ($1, $2, $3, $4, $5)
    ON CONFLICT (group_code, round_id) DO UPDATE SET
      updated_at_ms = greatest(stored.updated_at_ms, excluded.updated_at_ms),
      is_in_progress = false,
      snapshot = NULL
    WHERE stored.owner_hash = excluded.owner_hash`,

  selectOtherOwner: `
    SELECT 1 FROM live_rounds WHERE group_code = $1 AND round_id = $2 AND owner_hash <> $3`,

  selectRound: `
    SELECT snapshot FROM live_rounds
    WHERE group_code = $1 AND round_id = $2 AND expires_at > $3 AND snapshot IS NOT NULL`,

  selectRoundsInProgress: `
    SELECT snapshot FROM live_rounds
    WHERE group_code = $1 AND expires_at > $2 AND is_in_progress
    ORDER BY updated_at_ms DESC, round_id
    LIMIT $3`,

  eraseRoundIfExpired: `
    DELETE FROM live_rounds WHERE group_code = $1 AND round_id = $2 AND expires_at <= $3`,

  // SKIP LOCKED lets several instances sweep at once without waiting or deadlocking.
  eraseExpiredBatch: `
    DELETE FROM live_rounds WHERE (group_code, round_id) IN (
      SELECT group_code, round_id FROM live_rounds
      WHERE expires_at <= $1
      LIMIT $2
      FOR UPDATE SKIP LOCKED
    )`,

  checkHealth: 'SELECT 1',
};
