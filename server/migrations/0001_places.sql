-- change_source is 'bundle', 'curator' or 'rating'. The advisory lock is held until commit, so
-- revisions become visible in ascending order and a cursor never skips an uncommitted one.
CREATE FUNCTION record_place_changes(place_ids text[], change_source text) RETURNS void
LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('place_changes'));
  WITH numbered AS (
    SELECT id, nextval('place_changes_revision_seq') AS revision
    FROM (SELECT DISTINCT id FROM unnest(place_ids) AS id WHERE id IS NOT NULL ORDER BY id) AS ids
  )
  INSERT INTO place_changes (place_id, revision, content_revision, is_curator_edited)
  SELECT id, revision, revision, change_source = 'curator' FROM numbered
  ON CONFLICT (place_id) DO UPDATE SET
    revision = excluded.revision,
    content_revision = CASE change_source
      WHEN 'rating' THEN place_changes.content_revision ELSE excluded.revision END,
    is_curator_edited = place_changes.is_curator_edited OR excluded.is_curator_edited;
$$;
--> statement-breakpoint
-- SECURITY DEFINER, so a curator role needs privileges on `places` only.
CREATE FUNCTION record_place_edit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  rating_columns CONSTANT text[] := ARRAY['rating_sum', 'rating_count'];
BEGIN
  IF TG_OP = 'TRUNCATE' THEN
    PERFORM record_place_changes(ARRAY(SELECT id FROM places), 'curator');
  ELSIF to_jsonb(OLD) - rating_columns IS DISTINCT FROM to_jsonb(NEW) - rating_columns THEN
    PERFORM record_place_changes(ARRAY[OLD.id, NEW.id], 'curator');
  ELSIF OLD IS DISTINCT FROM NEW THEN
    PERFORM record_place_changes(ARRAY[NEW.id], 'rating');
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- Deferred until commit, so an idle open transaction does not hold the advisory lock.
CREATE CONSTRAINT TRIGGER places_edited AFTER INSERT OR UPDATE OR DELETE ON places
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
WHEN (current_setting('varda.loading_bundle', true) IS DISTINCT FROM 'on')
EXECUTE FUNCTION record_place_edit();
--> statement-breakpoint
CREATE TRIGGER places_truncated BEFORE TRUNCATE ON places EXECUTE FUNCTION record_place_edit();
--> statement-breakpoint
-- Disables TOAST compression, which would take longer than the rest of a bundle load.
ALTER TABLE bundles ALTER COLUMN rows SET STORAGE EXTERNAL;
