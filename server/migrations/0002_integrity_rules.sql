ALTER TABLE listings ADD CONSTRAINT listings_current_snapshot_fk
FOREIGN KEY (id, current_snapshot_id) REFERENCES reference_snapshots (listing_id, id)
DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
CREATE FUNCTION reject_snapshot_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'reference snapshot id=% is immutable', OLD.id;
END $$;
--> statement-breakpoint
CREATE TRIGGER reference_snapshots_immutable BEFORE UPDATE OR DELETE ON reference_snapshots
FOR EACH ROW EXECUTE FUNCTION reject_snapshot_change();
--> statement-breakpoint
-- A trigger binds the table owner too, which a policy does not.
CREATE FUNCTION reject_evidence_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM inspections WHERE id = OLD.inspection_id AND submitted_at IS NOT NULL) THEN
    RAISE EXCEPTION 'check photo id=% is immutable because inspection id=% is submitted', OLD.id, OLD.inspection_id;
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER check_photos_immutable
BEFORE DELETE OR UPDATE OF
  id, inspection_id, room_check_id, reference_shot_id, attempt, is_late, media_key, width, height,
  captured_by, captured_at, uploaded_at, clock_offset_ms
ON check_photos
FOR EACH ROW EXECUTE FUNCTION reject_evidence_change();
--> statement-breakpoint
-- Names are unique in the whole organization, so a scoped Manager's check must bypass row-level security.
CREATE FUNCTION is_listing_name_taken(candidate text) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER
RETURN current_setting('app.role') IN ('manager', 'admin') AND EXISTS (
  SELECT FROM listings
  WHERE org_id = current_setting('app.org_id')::uuid
    AND deleted_at IS NULL
    AND lower(name) = lower(candidate COLLATE natural_order)
);
