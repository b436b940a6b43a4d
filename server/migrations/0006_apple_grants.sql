CREATE TABLE "apple_grants" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"client_id" text NOT NULL,
	"encrypted_code" text,
	"encrypted_refresh_token" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_user" ON "apple_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_grants_unexchanged" ON "apple_grants" USING btree ("id") WHERE "apple_grants"."encrypted_code" is not null;