CREATE TABLE live_rounds (
  group_code text NOT NULL,
  round_id uuid NOT NULL,
  owner_hash text NOT NULL,
  -- By the phone's clock. It only orders uploads, and may lie outside the range of timestamptz.
  updated_at_ms bigint NOT NULL,
  -- By the server's clock. An index would cost every upload more than it saves the sweep.
  expires_at timestamptz NOT NULL,
  is_in_progress boolean NOT NULL DEFAULT false,
  -- NULL in the tombstone of a deleted round. json rather than jsonb: it is only read whole.
  snapshot json,
  PRIMARY KEY (group_code, round_id)
);

-- NOTIFY delivers in commit order, so every instance sees a round's changes as they were stored.
-- A payload must be under 8,000 bytes; the largest valid snapshot is under 6,000.
CREATE FUNCTION notify_round_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.snapshot IS NOT NULL OR OLD.snapshot IS NOT NULL THEN
    PERFORM pg_notify('round_changes', json_build_object(
      'groupCode', coalesce(NEW.group_code, OLD.group_code),
      'roundId', coalesce(NEW.round_id, OLD.round_id),
      'snapshot', NEW.snapshot
    )::text);
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER notify_round_change
AFTER INSERT OR UPDATE OR DELETE ON live_rounds
FOR EACH ROW EXECUTE FUNCTION notify_round_change();
