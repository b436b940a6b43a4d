-- Copies each synced rating into the ratings table, in the same transaction.
CREATE FUNCTION project_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.record IS NULL THEN
    DELETE FROM ratings WHERE user_id = NEW.user_id AND place_id = NEW.id;
  ELSE
    INSERT INTO ratings (user_id, place_id, stars, comment, recommend, created_at, updated_at)
    VALUES (
      NEW.user_id,
      NEW.id,
      (NEW.record ->> 'stars')::smallint,
      NEW.record ->> 'comment',
      (NEW.record ->> 'recommend')::boolean,
      NEW.updated_at,
      NEW.updated_at
    )
    ON CONFLICT (user_id, place_id) DO UPDATE SET
      stars = excluded.stars,
      comment = excluded.comment,
      recommend = excluded.recommend,
      updated_at = excluded.updated_at;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER project_rating AFTER INSERT OR UPDATE ON sync_records
FOR EACH ROW WHEN (NEW.kind = 'rating') EXECUTE FUNCTION project_rating();
