CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT true NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"home_country" text,
	"sharing_since" timestamp (3) with time zone,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_accuracy_m" double precision,
	"last_seen_at" timestamp (3) with time zone,
	"import_key" text NOT NULL,
	"quake_min_mag" double precision DEFAULT 3 NOT NULL,
	"quake_radius_km" integer,
	"quake_alerts" boolean DEFAULT true NOT NULL,
	"community_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_import_key_unique" UNIQUE("import_key")
);
--> statement-breakpoint
CREATE TABLE "daily_uses" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"day" date NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "daily_uses_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "safety_articles" (
	"id" text PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"title" jsonb NOT NULL,
	"summary" jsonb,
	"body" jsonb NOT NULL,
	"sort_index" integer DEFAULT 1000 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "safety_articles_slug_unique" UNIQUE("slug"),
	CONSTRAINT "safety_articles_slug_is_valid" CHECK ("safety_articles"."slug" ~ '^[a-z0-9-]{1,80}$'),
	CONSTRAINT "safety_articles_title_is_text_by_language" CHECK (jsonb_typeof("safety_articles"."title") = 'object' and "safety_articles"."title" ? 'en' and "safety_articles"."title" - array['de', 'en', 'is'] = '{}' and not "safety_articles"."title" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "safety_articles_summary_is_text_by_language" CHECK (jsonb_typeof("safety_articles"."summary") = 'object' and "safety_articles"."summary" ? 'en' and "safety_articles"."summary" - array['de', 'en', 'is'] = '{}' and not "safety_articles"."summary" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "safety_articles_body_is_text_by_language" CHECK (jsonb_typeof("safety_articles"."body") = 'object' and "safety_articles"."body" ? 'en' and "safety_articles"."body" - array['de', 'en', 'is'] = '{}' and not "safety_articles"."body" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "safety_articles_body_is_at_most_60000_characters" CHECK (length("safety_articles"."body"::text) <= 60000)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "social_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"account_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text,
	"password" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone,
	CONSTRAINT "social_links_subject" UNIQUE("provider_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "bundles" (
	"table_name" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"rows" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "recommendation_reads" (
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recommendation_reads_user_id_author_id_place_id_pk" PRIMARY KEY("user_id","author_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "invite_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "user_search_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identifications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"name" text NOT NULL,
	"scientific_name" text,
	"type" text NOT NULL,
	"confidence" text NOT NULL,
	"explanation" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "identifications_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "identifications_media_unique" UNIQUE("media_id")
);
--> statement-breakpoint
CREATE TABLE "imported_emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"subject" text NOT NULL,
	"sender" text,
	"status" text NOT NULL,
	"parsed" jsonb,
	"error" text,
	"item_id" uuid,
	"source" "bytea",
	"text" text DEFAULT '' NOT NULL,
	"excerpt" text DEFAULT '' NOT NULL,
	"has_unreadable_attachment" boolean DEFAULT false NOT NULL,
	"model_due_at" timestamp (3) with time zone,
	"model_attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sweep_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"succeeded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"sequence" bigserial PRIMARY KEY NOT NULL,
	"message_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sender_id" uuid,
	"thread_key" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"is_urgent" boolean NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"is_private" boolean NOT NULL,
	"byte_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_deletions" (
	"media_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "met_office_polls" (
	"feed" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"is_complete" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"media_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_photos_media_unique" UNIQUE("media_id")
);
--> statement-breakpoint
CREATE TABLE "place_bundle_loads" (
	"version" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_changes" (
	"place_id" text PRIMARY KEY NOT NULL,
	"revision" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "place_changes_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"content_revision" bigint NOT NULL,
	"is_curator_edited" boolean NOT NULL,
	CONSTRAINT "place_changes_revision_unique" UNIQUE("revision")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"aliases" text[],
	"description" jsonb NOT NULL,
	"tip" jsonb,
	"category" text NOT NULL,
	"kind" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"region" text NOT NULL,
	"near" text,
	"curated" boolean DEFAULT true NOT NULL,
	"notability" integer DEFAULT 2 NOT NULL,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"photo_credits" text[] DEFAULT '{}' NOT NULL,
	"interests" text[],
	"visit_minutes" integer,
	"season_from" integer,
	"season_to" integer,
	"access_by" text,
	"walk_km" double precision DEFAULT 0 NOT NULL,
	"bathing" text,
	"hazards" text[],
	"opening_hours" text,
	"opening_hours_as_of" text,
	"phone" text,
	"website" text,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "places_id_is_a_slug" CHECK ("places"."id" ~ '^[A-Za-z0-9_-]+$' and length("places"."id") <= 80),
	CONSTRAINT "places_name_is_text_by_language" CHECK (jsonb_typeof("places"."name") = 'object' and "places"."name" ? 'en' and "places"."name" - array['de', 'en', 'is'] = '{}' and not "places"."name" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "places_description_is_text_by_language" CHECK (jsonb_typeof("places"."description") = 'object' and "places"."description" ? 'en' and "places"."description" - array['de', 'en', 'is'] = '{}' and not "places"."description" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "places_tip_is_text_by_language" CHECK (jsonb_typeof("places"."tip") = 'object' and "places"."tip" ? 'en' and "places"."tip" - array['de', 'en', 'is'] = '{}' and not "places"."tip" @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "places_aliases_are_not_empty" CHECK (array_position("places"."aliases", null) is null and '' <> all("places"."aliases")),
	CONSTRAINT "places_category_is_known" CHECK ("places"."category" in ('waterfall', 'hot_spring', 'restaurant', 'hidden_gem', 'viewpoint', 'hike', 'accommodation', 'fuel', 'museum', 'other')),
	CONSTRAINT "places_region_is_known" CHECK ("places"."region" in ('Capital', 'West', 'Westfjords', 'North', 'East', 'South', 'Highlands', 'Reykjanes')),
	CONSTRAINT "places_position_is_in_iceland" CHECK ("places"."lat" between 63 and 67.2 and "places"."lng" between -25 and -13),
	CONSTRAINT "places_notability_is_0_to_5" CHECK ("places"."notability" between 0 and 5),
	CONSTRAINT "places_photo_urls_are_https" CHECK (array_position("places"."photo_urls", null) is null and '' <> all("places"."photo_urls") and array_to_string("places"."photo_urls", ' ') ~ '^(https://[^ ]+( |$))*$'),
	CONSTRAINT "places_each_photo_has_a_credit" CHECK (array_position("places"."photo_credits", null) is null and '' <> all("places"."photo_credits") and cardinality("places"."photo_credits") = cardinality("places"."photo_urls")),
	CONSTRAINT "places_interests_are_known" CHECK (array_position("places"."interests", null) is null and '' <> all("places"."interests") and "places"."interests" <@ array['nature', 'hot_springs', 'hiking', 'food', 'culture', 'photography', 'wildlife']),
	CONSTRAINT "places_visit_minutes_is_positive" CHECK ("places"."visit_minutes" > 0),
	CONSTRAINT "places_season_is_a_month_range" CHECK (num_nulls("places"."season_from", "places"."season_to") <> 1 and "places"."season_from" between 1 and 12 and "places"."season_to" between 1 and 12),
	CONSTRAINT "places_access_is_known" CHECK ("places"."access_by" in ('car', '4x4', 'ferry', 'boat', 'foot', 'tour')),
	CONSTRAINT "places_walk_is_0_to_200_km" CHECK ("places"."walk_km" between 0 and 200),
	CONSTRAINT "places_bathing_is_known" CHECK ("places"."bathing" in ('managed', 'unchecked', 'no')),
	CONSTRAINT "places_hot_spring_states_bathing" CHECK ("places"."category" <> 'hot_spring' or "places"."bathing" is not null),
	CONSTRAINT "places_hazards_are_known" CHECK (array_position("places"."hazards", null) is null and '' <> all("places"."hazards") and "places"."hazards" <@ array['sneaker_waves', 'cliff_edge', 'glacier', 'thin_crust', 'recent_lava']),
	CONSTRAINT "places_hours_date_is_year_or_month" CHECK ("places"."opening_hours_as_of" ~ '^20[0-9]{2}(-(0[1-9]|1[0-2]))?$'),
	CONSTRAINT "places_hours_have_a_date" CHECK ("places"."opening_hours" is null or "places"."opening_hours_as_of" is not null),
	CONSTRAINT "places_phone_is_a_number" CHECK ("places"."phone" ~ '^[+]?[0-9][0-9 -]{2,19}$'),
	CONSTRAINT "places_website_is_a_url" CHECK ("places"."website" ~ '^https?://[^ ]+$'),
	CONSTRAINT "places_ratings_are_1_to_5" CHECK ("places"."rating_sum" between "places"."rating_count" and 5 * "places"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"sender_id" uuid,
	"payload" jsonb NOT NULL,
	"batch_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pushes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "quakes" (
	"id" text PRIMARY KEY NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"depth_km" double precision,
	"magnitude" double precision NOT NULL,
	"is_reviewed" boolean NOT NULL,
	"is_listed" boolean NOT NULL,
	"alert_id" text NOT NULL,
	"is_alert_pending" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rating_totals" (
	"place_id" text PRIMARY KEY NOT NULL,
	"star_counts" integer[] NOT NULL,
	"rating_sum" integer NOT NULL,
	"rating_count" integer NOT NULL,
	"recommend_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"user_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text NOT NULL,
	"recommend" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"removed_comment" text,
	CONSTRAINT "ratings_user_id_place_id_pk" PRIMARY KEY("user_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "comment_reports" (
	"author_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comment_reports_author_id_place_id_reporter_id_pk" PRIMARY KEY("author_id","place_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "photo_reports" (
	"photo_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "photo_reports_photo_id_reporter_id_pk" PRIMARY KEY("photo_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "sync_clamped_edits" (
	"user_id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	"applied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_clamped_edits_user_id_edit_id_pk" PRIMARY KEY("user_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "sync_heads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"commit_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"live_count" integer NOT NULL,
	"total_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_past_commits" (
	"user_id" uuid NOT NULL,
	"commit_id" uuid NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sync_past_commits_user_id_commit_id_pk" PRIMARY KEY("user_id","commit_id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"parent_id" text,
	"edit_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"record" jsonb,
	CONSTRAINT "sync_records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "safety_actions" (
	"trip_id" uuid NOT NULL,
	"action_id" text NOT NULL,
	CONSTRAINT "safety_actions_trip_id_action_id_pk" PRIMARY KEY("trip_id","action_id")
);
--> statement-breakpoint
CREATE TABLE "safety_trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"contact_user_id" uuid,
	"notice_opened_at" timestamp (3) with time zone,
	"dest_lat" double precision NOT NULL,
	"dest_lng" double precision NOT NULL,
	"dest_name" text NOT NULL,
	"status" text NOT NULL,
	"expected_arrival" timestamp (3) with time zone NOT NULL,
	"alert_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_accuracy_m" double precision,
	"last_fix_at" timestamp (3) with time zone,
	"departed_at" timestamp (3) with time zone,
	"arrived_automatically" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"tapped_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"session_key" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cap_messages" (
	"identifier" text PRIMARY KEY NOT NULL,
	"replaced_identifiers" text[] NOT NULL,
	"warnings" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "daily_uses" ADD CONSTRAINT "daily_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_links" ADD CONSTRAINT "social_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_shares" ADD CONSTRAINT "place_shares_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_shares" ADD CONSTRAINT "place_shares_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_reads" ADD CONSTRAINT "recommendation_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_reads" ADD CONSTRAINT "recommendation_reads_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_search_keys" ADD CONSTRAINT "user_search_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identifications" ADD CONSTRAINT "identifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identifications" ADD CONSTRAINT "identifications_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_emails" ADD CONSTRAINT "imported_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_photos" ADD CONSTRAINT "user_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_photos" ADD CONSTRAINT "user_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_reports" ADD CONSTRAINT "comment_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_reports" ADD CONSTRAINT "comment_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_reports" ADD CONSTRAINT "comment_reports_rating_fk" FOREIGN KEY ("author_id","place_id") REFERENCES "public"."ratings"("user_id","place_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_reports" ADD CONSTRAINT "photo_reports_photo_id_user_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."user_photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_reports" ADD CONSTRAINT "photo_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_clamped_edits" ADD CONSTRAINT "sync_clamped_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_heads" ADD CONSTRAINT "sync_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_past_commits" ADD CONSTRAINT "sync_past_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_actions" ADD CONSTRAINT "safety_actions_trip_id_safety_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."safety_trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_trips" ADD CONSTRAINT "safety_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_trips" ADD CONSTRAINT "safety_trips_contact_user_id_users_id_fk" FOREIGN KEY ("contact_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_identifier" ON "sign_in_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_expiry" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "social_links_by_user" ON "social_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "place_shares_sender" ON "place_shares" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "place_shares_recipient" ON "place_shares" USING btree ("to_user_id","created_at");--> statement-breakpoint
CREATE INDEX "place_shares_unread" ON "place_shares" USING btree ("to_user_id") WHERE "place_shares"."read_at" is null;--> statement-breakpoint
CREATE INDEX "recommendation_reads_author" ON "recommendation_reads" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "user_search_keys_user" ON "user_search_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_search_keys_key" ON "user_search_keys" USING btree ("key" collate "C","user_id");--> statement-breakpoint
CREATE INDEX "identifications_user" ON "identifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "imported_emails_user" ON "imported_emails" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "imported_emails_expiry" ON "imported_emails" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "imported_emails_undecoded" ON "imported_emails" USING btree ("user_id","sequence") WHERE "imported_emails"."source" is not null;--> statement-breakpoint
CREATE INDEX "imported_emails_model_due" ON "imported_emails" USING btree ("model_due_at") WHERE "imported_emails"."model_due_at" is not null;--> statement-breakpoint
CREATE INDEX "mail_outbox_thread" ON "mail_outbox" USING btree ("thread_key");--> statement-breakpoint
CREATE INDEX "mail_outbox_user" ON "mail_outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mail_outbox_sender" ON "mail_outbox" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "mail_outbox_priority" ON "mail_outbox" USING btree ("is_urgent" DESC NULLS FIRST,"attempt_count","sequence");--> statement-breakpoint
CREATE INDEX "media_user" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_expiry" ON "media" USING btree ("expires_at") WHERE "media"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "user_photos_place" ON "user_photos" USING btree ("place_id","created_at","id");--> statement-breakpoint
CREATE INDEX "user_photos_user" ON "user_photos" USING btree ("user_id","place_id");--> statement-breakpoint
CREATE INDEX "pushes_sender" ON "pushes" USING btree ("sender_id") WHERE "pushes"."sender_id" is not null;--> statement-breakpoint
CREATE INDEX "ratings_place" ON "ratings" USING btree ("place_id","updated_at","user_id") WHERE "ratings"."recommend" or "ratings"."comment" <> '';--> statement-breakpoint
CREATE INDEX "comment_reports_reporter" ON "comment_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "photo_reports_reporter" ON "photo_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "sync_records_version" ON "sync_records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sync_records_parent" ON "sync_records" USING btree ("parent_id","user_id") WHERE "sync_records"."parent_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "safety_trips_open" ON "safety_trips" USING btree ("user_id") WHERE "safety_trips"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "safety_trips_user" ON "safety_trips" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "safety_trips_contact" ON "safety_trips" USING btree ("contact_user_id");--> statement-breakpoint
CREATE INDEX "safety_trips_due" ON "safety_trips" USING btree ("due_at") WHERE "safety_trips"."due_at" is not null;