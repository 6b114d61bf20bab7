ALTER TABLE "users" ADD COLUMN "stored_byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE users SET stored_byte_count = totals.byte_count
FROM (SELECT user_id, sum(200 + byte_count) AS byte_count FROM synced_entities GROUP BY user_id) AS totals
WHERE totals.user_id = users.id;
