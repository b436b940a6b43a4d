-- Adds (sign 1) or subtracts (sign -1) the transition table changed_ratings. Rows of rating_totals
-- are locked in place_id order, as a sync commit locks them, so concurrent writers cannot deadlock.
CREATE FUNCTION adjust_rating_totals() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  sign CONSTANT integer := TG_ARGV[0];
BEGIN
  WITH counted AS MATERIALIZED (
    -- stars is null if the delete cascades from users, which leaves those stars in the totals.
    SELECT place_id, recommend, (SELECT stars FROM users WHERE users.id = user_id) AS stars
    FROM changed_ratings
  ), adjusted AS (
    INSERT INTO rating_totals AS totals (place_id, star_counts, rating_sum, rating_count, recommend_count)
    SELECT
      place_id,
      ARRAY[
        sign * count(*) FILTER (WHERE stars = 1),
        sign * count(*) FILTER (WHERE stars = 2),
        sign * count(*) FILTER (WHERE stars = 3),
        sign * count(*) FILTER (WHERE stars = 4),
        sign * count(*) FILTER (WHERE stars = 5)
      ],
      sign * coalesce(sum(stars), 0),
      sign * count(stars),
      sign * count(*) FILTER (WHERE recommend)
    FROM counted GROUP BY place_id ORDER BY place_id
    ON CONFLICT (place_id) DO UPDATE SET
      star_counts = ARRAY(
        SELECT total + delta FROM unnest(totals.star_counts, excluded.star_counts) AS pair (total, delta)
      ),
      rating_sum = totals.rating_sum + excluded.rating_sum,
      rating_count = totals.rating_count + excluded.rating_count,
      recommend_count = totals.recommend_count + excluded.recommend_count
    RETURNING *
  )
  UPDATE places SET rating_sum = adjusted.rating_sum, rating_count = adjusted.rating_count
  FROM adjusted WHERE places.id = adjusted.place_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER ratings_inserted AFTER INSERT ON ratings
REFERENCING NEW TABLE AS changed_ratings EXECUTE FUNCTION adjust_rating_totals('1');
--> statement-breakpoint
CREATE TRIGGER ratings_updated_new AFTER UPDATE ON ratings
REFERENCING NEW TABLE AS changed_ratings EXECUTE FUNCTION adjust_rating_totals('1');
--> statement-breakpoint
CREATE TRIGGER ratings_updated_old AFTER UPDATE ON ratings
REFERENCING OLD TABLE AS changed_ratings EXECUTE FUNCTION adjust_rating_totals('-1');
--> statement-breakpoint
CREATE TRIGGER ratings_deleted AFTER DELETE ON ratings
REFERENCING OLD TABLE AS changed_ratings EXECUTE FUNCTION adjust_rating_totals('-1');
--> statement-breakpoint
-- Ratings outlive a deleted place, so a place that is inserted again gets its totals back.
CREATE FUNCTION restore_rating_totals() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE places SET rating_sum = totals.rating_sum, rating_count = totals.rating_count
  FROM rating_totals AS totals JOIN inserted_places ON inserted_places.id = totals.place_id
  WHERE places.id = totals.place_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER places_inserted AFTER INSERT ON places
REFERENCING NEW TABLE AS inserted_places EXECUTE FUNCTION restore_rating_totals();
--> statement-breakpoint
CREATE FUNCTION blank_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.comment := '';
  RETURN NEW;
END
$$;
--> statement-breakpoint
-- Every edit syncs the whole rating, which would otherwise publish a removed comment again.
CREATE TRIGGER ratings_comment_removed BEFORE UPDATE ON ratings
FOR EACH ROW WHEN (NEW.comment = NEW.removed_comment) EXECUTE FUNCTION blank_comment();
--> statement-breakpoint
-- Queues the files of every deleted media row in the same transaction, cascades included.
CREATE FUNCTION enqueue_file_deletions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO media_deletions (media_id) SELECT id FROM deleted_media ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER media_deleted AFTER DELETE ON media
REFERENCING OLD TABLE AS deleted_media EXECUTE FUNCTION enqueue_file_deletions();
--> statement-breakpoint
-- Deleting a photo or an identification in SQL also deletes its image.
CREATE FUNCTION delete_referenced_media() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM media WHERE id = OLD.media_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER user_photos_deleted AFTER DELETE ON user_photos
FOR EACH ROW EXECUTE FUNCTION delete_referenced_media();
--> statement-breakpoint
CREATE TRIGGER identifications_deleted AFTER DELETE ON identifications
FOR EACH ROW EXECUTE FUNCTION delete_referenced_media();
