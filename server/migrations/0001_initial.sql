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
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text,
	"post_id" uuid,
	"unattached_since" timestamp (3) with time zone DEFAULT now()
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
	"sort_key" text NOT NULL,
	"date" date,
	CONSTRAINT "synced_entities_user_id_type_key_pk" PRIMARY KEY("user_id","type","key")
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_session_id_session_summaries_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session_summaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_summaries" ADD CONSTRAINT "exercise_summaries_session_id_session_summaries_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session_summaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_summaries" ADD CONSTRAINT "exercise_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_summaries" ADD CONSTRAINT "session_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_assignments" ADD CONSTRAINT "routine_assignments_trainee_id_users_id_fk" FOREIGN KEY ("trainee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_assignments" ADD CONSTRAINT "routine_assignments_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_entities" ADD CONSTRAINT "synced_entities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "logins_user_id_index" ON "logins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_login_id_index" ON "refresh_tokens" USING btree ("login_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE status <> 'deleting';--> statement-breakpoint
CREATE INDEX "users_deleting_index" ON "users" USING btree ("id") WHERE status = 'deleting';--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_unattached_since_index" ON "media" USING btree ("unattached_since") WHERE unattached_since is not null;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "personal_records_timeline_index" ON "personal_records" USING btree ("user_id","achieved_at","session_id","exercise_id","kind");--> statement-breakpoint
CREATE INDEX "personal_records_exercise_index" ON "personal_records" USING btree ("user_id","exercise_id","kind","achieved_at","session_id");--> statement-breakpoint
CREATE INDEX "exercise_summaries_history_index" ON "exercise_summaries" USING btree ("user_id","exercise_id","started_at","date","estimated_one_rep_max_kg","volume_kg");--> statement-breakpoint
CREATE INDEX "session_summaries_date_index" ON "session_summaries" USING btree ("user_id","date","volume_kg");--> statement-breakpoint
CREATE INDEX "routine_assignments_coach_id_index" ON "routine_assignments" USING btree ("coach_id");--> statement-breakpoint
CREATE UNIQUE INDEX "synced_entities_revision_index" ON "synced_entities" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "synced_entities_client_id_index" ON "synced_entities" USING btree ("client_id","type") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "synced_entities_sort_index" ON "synced_entities" USING btree ("user_id","type","sort_key","key") WHERE entity is not null;--> statement-breakpoint
CREATE INDEX "synced_entities_date_index" ON "synced_entities" USING btree ("user_id","type","date") WHERE date is not null;