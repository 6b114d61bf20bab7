CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"current_token_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"login_id" uuid NOT NULL,
	"predecessor_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"avatar_url" text,
	"role" text DEFAULT 'trainee' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"units" text DEFAULT 'kg' NOT NULL,
	"goal" text DEFAULT 'general' NOT NULL,
	"level" text DEFAULT 'beginner' NOT NULL,
	"equipment" text[] DEFAULT '{}' NOT NULL,
	"training_days_per_week" integer DEFAULT 3 NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"onboarding_completed" boolean DEFAULT false NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"disclaimer_accepted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assigned_versions" (
	"coach_id" uuid NOT NULL,
	"trainee_id" uuid NOT NULL,
	"routine_id" uuid NOT NULL,
	"routine_updated_at" timestamp (3) with time zone NOT NULL,
	"assigned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "assigned_versions_coach_id_trainee_id_routine_id_pk" PRIMARY KEY("coach_id","trainee_id","routine_id")
);
--> statement-breakpoint
CREATE TABLE "coach_links" (
	"trainee_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"state" text NOT NULL,
	"scopes" text[] DEFAULT '{}' NOT NULL,
	"code" text NOT NULL,
	"code_entered_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"consented_at" timestamp (3) with time zone,
	"last_viewed_at" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "coach_links_trainee_id_coach_id_pk" PRIMARY KEY("trainee_id","coach_id"),
	CONSTRAINT "coach_links_distinct_users_check" CHECK (trainee_id <> coach_id),
	CONSTRAINT "coach_links_consent_check" CHECK (case when state = 'active' then consented_at is not null else scopes = '{}' end)
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"coach_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_distinct_users" CHECK (follower_id <> followee_id)
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_url" text,
	"session_id" uuid,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "privacy_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"show_prs" boolean DEFAULT false NOT NULL,
	"show_streak" boolean DEFAULT false NOT NULL,
	"show_achievements" boolean DEFAULT false NOT NULL,
	"show_workouts" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "reactions_post_id_kind_user_id_pk" PRIMARY KEY("post_id","kind","user_id")
);
--> statement-breakpoint
CREATE TABLE "food_catalog_versions" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "food_terms" (
	"term" text PRIMARY KEY NOT NULL,
	"deletion_variants" text[] NOT NULL,
	"ndb_numbers" integer[] NOT NULL,
	"term_scores" integer[] NOT NULL,
	"base_scores" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"ndb_number" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kcal_per_100g" double precision NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"portions" jsonb NOT NULL,
	"base_score" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_entities" (
	"entity_id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"format" text NOT NULL,
	"session_count" integer NOT NULL,
	"set_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text,
	"post_id" uuid,
	"unattached_since" timestamp (3) with time zone DEFAULT now()
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"reason" text,
	"note" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"login_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disabled_notification_types" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	CONSTRAINT "disabled_notification_types_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"type" text NOT NULL,
	"post_id" uuid,
	"comment_id" uuid,
	"routine_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "personal_records" (
	"session_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"value" double precision NOT NULL,
	"previous_value" double precision,
	"weight_kg" double precision NOT NULL,
	"reps" integer NOT NULL,
	"date" date NOT NULL,
	"achieved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "personal_records_session_id_exercise_id_kind_pk" PRIMARY KEY("session_id","exercise_id","kind")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "free_scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	"reserved_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "exercise_summaries" (
	"session_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"name" text,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"load_type" text NOT NULL,
	"set_count" integer NOT NULL,
	"volume_kg" double precision NOT NULL,
	"total_amount" double precision NOT NULL,
	"estimated_one_rep_max_kg" double precision,
	"best_sets" jsonb NOT NULL,
	CONSTRAINT "exercise_summaries_session_id_position_pk" PRIMARY KEY("session_id","position")
);
--> statement-breakpoint
CREATE TABLE "session_summaries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"name" text,
	"set_count" integer NOT NULL,
	"volume_kg" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routine_assignments" (
	"trainee_id" uuid NOT NULL,
	"routine_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	CONSTRAINT "routine_assignments_trainee_id_routine_id_pk" PRIMARY KEY("trainee_id","routine_id")
);
--> statement-breakpoint
CREATE TABLE "synced_entities" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"key" text NOT NULL,
	"client_id" uuid,
	"revision" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"entity" jsonb,
	"byte_count" integer NOT NULL,
	"sort_key" text NOT NULL,
	"date" date,
	CONSTRAINT "synced_entities_user_id_type_key_pk" PRIMARY KEY("user_id","type","key")
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assigned_versions" ADD CONSTRAINT "assigned_versions_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assigned_versions" ADD CONSTRAINT "assigned_versions_trainee_id_users_id_fk" FOREIGN KEY ("trainee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_trainee_id_users_id_fk" FOREIGN KEY ("trainee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "privacy_settings" ADD CONSTRAINT "privacy_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_entities" ADD CONSTRAINT "imported_entities_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disabled_notification_types" ADD CONSTRAINT "disabled_notification_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_session_id_session_summaries_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session_summaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "free_scans" ADD CONSTRAINT "free_scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_summaries" ADD CONSTRAINT "exercise_summaries_session_id_session_summaries_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session_summaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_summaries" ADD CONSTRAINT "exercise_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_summaries" ADD CONSTRAINT "session_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_assignments" ADD CONSTRAINT "routine_assignments_trainee_id_users_id_fk" FOREIGN KEY ("trainee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_assignments" ADD CONSTRAINT "routine_assignments_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_entities" ADD CONSTRAINT "synced_entities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "logins_user_id_index" ON "logins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_login_id_index" ON "refresh_tokens" USING btree ("login_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE status <> 'deleting';--> statement-breakpoint
CREATE INDEX "users_search_name_index" ON "users" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_deleting_index" ON "users" USING btree ("id") WHERE status = 'deleting';--> statement-breakpoint
CREATE INDEX "assigned_versions_trainee_id_index" ON "assigned_versions" USING btree ("trainee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_links_one_active_index" ON "coach_links" USING btree ("trainee_id") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "coach_links_coach_id_index" ON "coach_links" USING btree ("coach_id","state");--> statement-breakpoint
CREATE INDEX "invite_codes_coach_id_index" ON "invite_codes" USING btree ("coach_id","expires_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "comments_post_index" ON "comments" USING btree ("post_id","created_at","id","author_id","hidden");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "follows_followee_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","created_at","id","hidden");--> statement-breakpoint
CREATE INDEX "posts_timeline_index" ON "posts" USING btree ("created_at","id","author_id","hidden");--> statement-breakpoint
CREATE INDEX "reactions_user_id_index" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "food_terms_prefix_index" ON "food_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "food_terms_trigram_index" ON "food_terms" USING gin ("term" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "food_terms_deletion_variants_index" ON "food_terms" USING gin ("deletion_variants") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "imported_entities_import_id_index" ON "imported_entities" USING btree ("import_id","batch_index");--> statement-breakpoint
CREATE INDEX "imports_user_id_index" ON "imports" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_unattached_since_index" ON "media" USING btree ("unattached_since") WHERE unattached_since is not null;--> statement-breakpoint
CREATE INDEX "moderation_actions_timeline_index" ON "moderation_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_target_user_index" ON "moderation_actions" USING btree ("target_user_id","created_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_id_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("target_id","target_type","target_user_id","reporter_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_user_id_index" ON "reports" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_login_id_index" ON "device_tokens" USING btree ("login_id");--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id") WHERE not is_read;--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_post_id_index" ON "notifications" USING btree ("post_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_follow_index" ON "notifications" USING btree ("recipient_id","actor_id") WHERE type = 'follow';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_reaction_index" ON "notifications" USING btree ("post_id","actor_id") WHERE type = 'reaction';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_comment_index" ON "notifications" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "personal_records_timeline_index" ON "personal_records" USING btree ("user_id","achieved_at","session_id","exercise_id","kind");--> statement-breakpoint
CREATE INDEX "personal_records_exercise_index" ON "personal_records" USING btree ("user_id","exercise_id","kind","achieved_at","session_id");--> statement-breakpoint
CREATE INDEX "free_scans_user_id_index" ON "free_scans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "exercise_summaries_history_index" ON "exercise_summaries" USING btree ("user_id","exercise_id","started_at","date","estimated_one_rep_max_kg","volume_kg");--> statement-breakpoint
CREATE INDEX "session_summaries_date_index" ON "session_summaries" USING btree ("user_id","date","volume_kg");--> statement-breakpoint
CREATE INDEX "routine_assignments_coach_id_index" ON "routine_assignments" USING btree ("coach_id");--> statement-breakpoint
CREATE UNIQUE INDEX "synced_entities_revision_index" ON "synced_entities" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "synced_entities_client_id_index" ON "synced_entities" USING btree ("client_id","type") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "synced_entities_sort_index" ON "synced_entities" USING btree ("user_id","type","sort_key","key") WHERE entity is not null;--> statement-breakpoint
CREATE INDEX "synced_entities_date_index" ON "synced_entities" USING btree ("user_id","type","date") WHERE date is not null;