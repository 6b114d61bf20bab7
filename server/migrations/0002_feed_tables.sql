CREATE TABLE "post_engagement" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"strong" integer DEFAULT 0 NOT NULL,
	"fire" integer DEFAULT 0 NOT NULL,
	"heart" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"latest_commenter_id" uuid,
	"latest_comment_text" text
);
--> statement-breakpoint
CREATE TABLE "workout_previews" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"workout" json NOT NULL,
	"records" json NOT NULL
);
--> statement-breakpoint
DROP INDEX "comments_author_id_index";--> statement-breakpoint
DROP INDEX "reactions_user_id_index";--> statement-breakpoint
ALTER TABLE "post_engagement" ADD CONSTRAINT "post_engagement_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_previews" ADD CONSTRAINT "workout_previews_session_id_session_summaries_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."session_summaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_previews" ADD CONSTRAINT "workout_previews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "workout_previews_user_index" ON "workout_previews" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "comments_author_index" ON "comments" USING btree ("author_id","post_id","hidden");--> statement-breakpoint
CREATE INDEX "posts_session_index" ON "posts" USING btree ("session_id","author_id") WHERE session_id is not null;--> statement-breakpoint
CREATE INDEX "reactions_user_index" ON "reactions" USING btree ("user_id","post_id","kind");--> statement-breakpoint
-- Each function adds the rows of "changed_rows" to "post_engagement", times its argument: 1 or -1.
-- HAVING omits a post whose own deletion removed the rows. A join would keep the plan of the first call's row count.
CREATE FUNCTION count_reactions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE factor integer := TG_ARGV[0];
BEGIN
	INSERT INTO post_engagement AS counts (post_id, strong, fire, heart)
	SELECT post_id,
		factor * count(*) FILTER (WHERE kind = 'strong'),
		factor * count(*) FILTER (WHERE kind = 'fire'),
		factor * count(*) FILTER (WHERE kind = 'heart')
	FROM changed_rows
	GROUP BY post_id HAVING (SELECT true FROM posts WHERE id = post_id) ORDER BY post_id
	ON CONFLICT (post_id) DO UPDATE
	SET strong = counts.strong + excluded.strong, fire = counts.fire + excluded.fire, heart = counts.heart + excluded.heart;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE factor integer := TG_ARGV[0];
BEGIN
	INSERT INTO post_engagement AS counts (post_id, comment_count)
	SELECT post_id, factor * count(*)
	FROM changed_rows
	WHERE NOT changed_rows.hidden
	GROUP BY post_id HAVING (SELECT true FROM posts WHERE id = post_id) ORDER BY post_id
	ON CONFLICT (post_id) DO UPDATE SET comment_count = counts.comment_count + excluded.comment_count;
	-- A separate statement, so that it sees the comments of a transaction whose row lock the first one waited for.
	UPDATE post_engagement SET (latest_commenter_id, latest_comment_text) = (
		SELECT author_id, text FROM comments WHERE post_id = post_engagement.post_id AND NOT hidden
		ORDER BY created_at DESC, id DESC LIMIT 1
	) WHERE post_id = ANY (ARRAY(SELECT post_id FROM changed_rows WHERE NOT hidden));
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_inserted_reactions AFTER INSERT ON reactions REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_reactions('1');
--> statement-breakpoint
CREATE TRIGGER subtract_deleted_reactions AFTER DELETE ON reactions REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_reactions('-1');
--> statement-breakpoint
CREATE TRIGGER add_inserted_comments AFTER INSERT ON comments REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_comments('1');
--> statement-breakpoint
CREATE TRIGGER subtract_deleted_comments AFTER DELETE ON comments REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_comments('-1');
--> statement-breakpoint
CREATE TRIGGER add_updated_comments AFTER UPDATE ON comments REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_comments('1');
--> statement-breakpoint
CREATE TRIGGER subtract_updated_comments AFTER UPDATE ON comments REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION count_comments('-1');
--> statement-breakpoint
INSERT INTO post_engagement (post_id, strong, fire, heart, comment_count)
SELECT post_id,
	count(*) FILTER (WHERE kind = 'strong'),
	count(*) FILTER (WHERE kind = 'fire'),
	count(*) FILTER (WHERE kind = 'heart'),
	count(*) FILTER (WHERE kind = 'comment')
FROM (SELECT post_id, kind FROM reactions UNION ALL SELECT post_id, 'comment' FROM comments WHERE NOT hidden) AS counted_rows
GROUP BY post_id;
--> statement-breakpoint
UPDATE post_engagement SET (latest_commenter_id, latest_comment_text) = (
	SELECT author_id, text FROM comments WHERE post_id = post_engagement.post_id AND NOT hidden
	ORDER BY created_at DESC, id DESC LIMIT 1
) WHERE comment_count > 0;
