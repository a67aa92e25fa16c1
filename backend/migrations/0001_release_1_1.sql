CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"known_as" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "direct_donations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"period_id" uuid,
	"month" text NOT NULL,
	"house_id" text,
	"counted_in" text
);
--> statement-breakpoint
CREATE TABLE "operator_details" (
	"version" integer PRIMARY KEY NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"contact" text NOT NULL,
	"texts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_settings" (
	"version" integer PRIMARY KEY NOT NULL,
	"values" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proof_chunks" (
	"sha256" text NOT NULL,
	"offset_bytes" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "proof_chunks_pkey" PRIMARY KEY("sha256","offset_bytes")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"activity_id" uuid,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "long_sign_in_codes" (
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "long_sign_in_codes_email_code_hash_pk" PRIMARY KEY("email","code_hash")
);
--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "utc_offset_min" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "starts_streak" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "best1km_seconds" integer;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "best5km_seconds" integer;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "best10km_seconds" integer;--> statement-breakpoint
ALTER TABLE "cheers" ADD COLUMN "seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "proofs" ADD COLUMN "needs_cleaning" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "dismissed_activity_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_reviewer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_reason" text;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "direct_donations" ADD CONSTRAINT "direct_donations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "direct_donations" ADD CONSTRAINT "direct_donations_period_id_plan_periods_id_fk" FOREIGN KEY ("period_id") REFERENCES "public"."plan_periods"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proof_chunks" ADD CONSTRAINT "proof_chunks_sha256_proofs_sha256_fk" FOREIGN KEY ("sha256") REFERENCES "public"."proofs"("sha256") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "long_sign_in_codes" ADD CONSTRAINT "long_sign_in_codes_email_sign_in_codes_email_fk" FOREIGN KEY ("email") REFERENCES "public"."sign_in_codes"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "direct_donations_user" ON "direct_donations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "direct_donations_period" ON "direct_donations" USING btree ("period_id");--> statement-breakpoint
CREATE INDEX "direct_donations_counted" ON "direct_donations" USING btree ("counted_in","month");--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "reports_activity" ON "reports" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "reports_created" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "activities_user_session" ON "activities" USING btree ("user_id") WHERE "activities"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "activities_future" ON "activities" USING btree ("started_at","id") WHERE "activities"."zero_reason" = 'future';--> statement-breakpoint
CREATE INDEX "activities_streak_starts" ON "activities" USING btree ("user_id","started_at") WHERE "activities"."starts_streak";--> statement-breakpoint
CREATE INDEX "activities_best_1km" ON "activities" USING btree ("user_id","best1km_seconds","started_at") WHERE "activities"."best1km_seconds" is not null and "activities"."zero_reason" is null and "activities"."type" = 'run';--> statement-breakpoint
CREATE INDEX "activities_best_5km" ON "activities" USING btree ("user_id","best5km_seconds","started_at") WHERE "activities"."best5km_seconds" is not null and "activities"."zero_reason" is null and "activities"."type" = 'run';--> statement-breakpoint
CREATE INDEX "activities_best_10km" ON "activities" USING btree ("user_id","best10km_seconds","started_at") WHERE "activities"."best10km_seconds" is not null and "activities"."zero_reason" is null and "activities"."type" = 'run';--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("id") WHERE "users"."suspension_reason" is not null;--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "score_version";--> statement-breakpoint
-- Zones that PostgreSQL does not name count as UTC, except the fixed offsets that Android sends ("GMT+01:00").
UPDATE "activities" SET
  "utc_offset_min" = CASE
    WHEN "time_zone" IN (SELECT name FROM pg_timezone_names)
      THEN date_part('epoch', ("started_at" AT TIME ZONE "time_zone") - ("started_at" AT TIME ZONE 'UTC')) / 60
    ELSE coalesce((
      SELECT (part[1] || '1')::int * (part[2]::int * 60 + coalesce(part[3]::int, 0))
      FROM regexp_match("time_zone", '^(?:GMT|UTC)?([+-])([01]?\d)(?::?([0-5]\d))?$') part
    ), 0)
  END,
  ("best1km_seconds", "best5km_seconds", "best10km_seconds") = (
    SELECT min(seconds), min(last_5) FILTER (WHERE km >= 5), min(last_10) FILTER (WHERE km >= 10)
    FROM (
      SELECT km, seconds,
        sum(seconds) OVER (ORDER BY km ROWS 4 PRECEDING) AS last_5,
        sum(seconds) OVER (ORDER BY km ROWS 9 PRECEDING) AS last_10
      FROM unnest("split_seconds") WITH ORDINALITY AS splits (seconds, km)
    ) stretches
  );--> statement-breakpoint
UPDATE "activities" SET "starts_streak" = true WHERE "id" IN (
  SELECT "id" FROM (
    SELECT "id", "started_at" AT TIME ZONE 'UTC' AS own_start, "utc_offset_min" * interval '1 minute' AS ahead,
      lag("started_at" AT TIME ZONE 'UTC') OVER (PARTITION BY "user_id" ORDER BY "started_at", "id") AS last_start
    FROM "activities" WHERE "zero_reason" IS NULL
  ) scoring
  WHERE last_start IS NULL OR (own_start + ahead)::date - (last_start + ahead)::date > 1
);--> statement-breakpoint
-- One direct donation for each paid month of Solidaire. A month is 30.436875 days, as in `paidMonthsOf`.
INSERT INTO "direct_donations" ("user_id", "period_id", "month")
SELECT user_id, id, to_char((starts_at AT TIME ZONE 'UTC') + make_interval(months => n - 1), 'YYYY-MM')
FROM plan_periods,
  generate_series(1, greatest(1, round(extract(epoch FROM ends_at - starts_at) / 86400 / 30.436875))::int) AS n
WHERE plan = 'solidaire' AND source = 'paid';
--> statement-breakpoint
-- Release 1.0 counted a member once in every month that a period touched, if the period was on record and the member
-- had a House when that month closed; the log tells which came first. Each such count settles one donation: that
-- month's own, or else the oldest still unsettled before it. A count for a period since removed is kept as withdrawn.
DO $$
DECLARE counted record;
BEGIN
  FOR counted IN
    WITH closings AS (
      SELECT month, (month || '-01')::timestamp AS first_day, max(entry.id) AS entry_id, max(entry.at) AS closed_at
      FROM fund_months LEFT JOIN audit_log entry ON action = 'month_closed' AND subject = month
      WHERE stage <> 'open' GROUP BY month
    ), events AS (
      SELECT details->>'id' AS period_id, subject AS user_id, action, id AS entry_id,
        (details->>'startsAt')::timestamptz AS starts_at, (details->>'endsAt')::timestamptz AS ends_at
      FROM audit_log
      WHERE action LIKE 'plan\_period\_%' AND details->>'plan' = 'solidaire' AND details->>'source' = 'paid'
      UNION ALL
      SELECT id::text, user_id::text, NULL, NULL, starts_at, ends_at
      FROM plan_periods WHERE plan = 'solidaire' AND source = 'paid'
    ), periods AS (
      SELECT period_id::uuid, user_id::uuid, starts_at, ends_at,
        min(entry_id) FILTER (WHERE action = 'plan_period_recorded') AS recorded,
        min(entry_id) FILTER (WHERE action = 'plan_period_removed') AS removed
      FROM events GROUP BY 1, 2, 3, 4
    )
    SELECT periods.user_id, closings.month, bool_and(removed IS NOT NULL) AS is_removed
    FROM closings JOIN periods
      ON starts_at AT TIME ZONE 'UTC' < first_day + interval '1 month' AND ends_at AT TIME ZONE 'UTC' > first_day
      AND (recorded < entry_id) IS NOT FALSE AND (removed < entry_id) IS NOT TRUE
    WHERE EXISTS (SELECT FROM house_history WHERE user_id = periods.user_id AND (since <= closed_at) IS NOT FALSE)
    GROUP BY 1, 2 ORDER BY 2
  LOOP
    UPDATE direct_donations SET counted_in = counted.month WHERE id = (
      SELECT id FROM direct_donations
      WHERE user_id = counted.user_id AND counted_in IS NULL AND month <= counted.month
      ORDER BY month = counted.month DESC, month LIMIT 1
    );
    IF NOT FOUND AND counted.is_removed THEN
      INSERT INTO direct_donations (user_id, month, counted_in) VALUES (counted.user_id, counted.month, counted.month);
    END IF;
  END LOOP;
END $$;--> statement-breakpoint
-- "|| ''" unpacks each file once, and "offset 0" keeps the planner from doing it again for every chunk.
INSERT INTO "proof_chunks" ("sha256", "offset_bytes", "bytes")
SELECT "sha256", "offset_bytes", substring("whole" from "offset_bytes" + 1 for 65536)
FROM (SELECT "sha256", "size_bytes", "bytes" || ''::bytea AS "whole" FROM "proofs" WHERE "bytes" IS NOT NULL OFFSET 0) AS "files",
	generate_series(0, "size_bytes" - 1, 65536) AS "offset_bytes";--> statement-breakpoint
-- A dropped column's values would stay on disk, out of a take-down's reach.
UPDATE "proofs" SET "bytes" = NULL, "needs_cleaning" = NOT "is_published" AND "media_type" <> 'image/jpeg';--> statement-breakpoint
ALTER TABLE "proofs" DROP COLUMN "bytes";
