-- SECURITY DEFINER, because no policy lets a user's transaction write the counts.
CREATE FUNCTION update_daily_inspection_counts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.submitted_at IS NOT NULL THEN
    UPDATE daily_inspection_counts
    SET submitted_count = submitted_count - 1, flagged_count = flagged_count - (OLD.ever_flagged_room_ids <> '{}')::int
    WHERE org_id = OLD.org_id AND local_date = OLD.local_date;
  END IF;
  IF NEW.submitted_at IS NOT NULL THEN
    INSERT INTO daily_inspection_counts AS counts (org_id, local_date, submitted_count, flagged_count)
    VALUES (NEW.org_id, NEW.local_date, 1, (NEW.ever_flagged_room_ids <> '{}')::int)
    ON CONFLICT (org_id, local_date) DO UPDATE
    SET submitted_count = counts.submitted_count + 1, flagged_count = counts.flagged_count + EXCLUDED.flagged_count;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Both triggers are deferred, so the row that a whole organization shares is locked only during the commit.
CREATE CONSTRAINT TRIGGER inspections_count_row AFTER INSERT OR DELETE ON inspections
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION update_daily_inspection_counts();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER inspections_count_change AFTER UPDATE ON inspections
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (
  (OLD.local_date, OLD.submitted_at IS NULL, OLD.ever_flagged_room_ids = '{}')
  <> (NEW.local_date, NEW.submitted_at IS NULL, NEW.ever_flagged_room_ids = '{}')
)
EXECUTE FUNCTION update_daily_inspection_counts();
--> statement-breakpoint
INSERT INTO daily_inspection_counts (org_id, local_date, submitted_count, flagged_count)
SELECT org_id, local_date, count(*), count(*) FILTER (WHERE ever_flagged_room_ids <> '{}')
FROM inspections WHERE submitted_at IS NOT NULL
GROUP BY org_id, local_date;
