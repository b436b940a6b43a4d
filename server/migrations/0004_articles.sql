-- The id equals the slug, so a later release that adds the same slug merges with the row.
CREATE FUNCTION complete_safety_article() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.id := NEW.slug;
  NEW.updated_at := now();
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER safety_articles_written BEFORE INSERT OR UPDATE ON safety_articles
FOR EACH ROW EXECUTE FUNCTION complete_safety_article();
