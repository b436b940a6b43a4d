-- Replaces a user's rows in user_search_keys with every word rotation of search_name.
CREATE FUNCTION update_user_search_keys() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  words CONSTANT text[] := string_to_array(NEW.search_name, ' ');
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM user_search_keys WHERE user_id = NEW.id;
  END IF;
  INSERT INTO user_search_keys (user_id, key)
  SELECT NEW.id, array_to_string(words[word_index:] || words[:word_index - 1], ' ')
  FROM generate_subscripts(words, 1) AS word_index;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER update_user_search_keys AFTER INSERT OR UPDATE OF search_name ON users
FOR EACH ROW EXECUTE FUNCTION update_user_search_keys();
--> statement-breakpoint
-- The feed with scope=all.
CREATE INDEX ratings_recommended ON ratings (updated_at, user_id, place_id) WHERE recommend;
--> statement-breakpoint
-- The feed with scope=friends.
CREATE INDEX ratings_recommended_by_user ON ratings (user_id, updated_at, place_id) WHERE recommend;
