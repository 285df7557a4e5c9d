CREATE TABLE "pictures" (
	"name" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sku" text NOT NULL,
	"sku_key" text,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text,
	"image_url" text,
	"case_size" integer NOT NULL,
	"case_price" bigint NOT NULL,
	"unit_price" bigint NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"slide_order" integer DEFAULT 0 NOT NULL,
	"search_text" text NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"io69_calendar_enabled" boolean NOT NULL,
	"io83_next_call_prompt" boolean NOT NULL,
	"hq_email" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_clock" (
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "territories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"territory_id" uuid,
	"past_territory_ids" uuid[] DEFAULT '{}' NOT NULL,
	"territory_moves" integer DEFAULT 0 NOT NULL,
	"disabled" boolean DEFAULT false NOT NULL,
	"password_hash" text NOT NULL,
	"sign_in_tries" integer DEFAULT 0 NOT NULL,
	"first_try_at" timestamp(3) with time zone,
	"last_sync_at" timestamp(3) with time zone,
	"search_text" text NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"code_key" text,
	"name" text NOT NULL,
	"address1" text DEFAULT '' NOT NULL,
	"town" text DEFAULT '' NOT NULL,
	"postcode" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"territory_id" uuid NOT NULL,
	"past_territory_ids" uuid[] DEFAULT '{}' NOT NULL,
	"last_visit_at" timestamp(3) with time zone,
	"next_call_date" date,
	"search_text" text NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"hidden" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"outcome" text NOT NULL,
	"notes" text,
	"next_call_date" date,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "future_edits" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"stops" jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"answers" jsonb NOT NULL,
	"past_answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"order" integer DEFAULT 0 NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_responses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"survey_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answers" jsonb NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"active_from" date NOT NULL,
	"active_to" date NOT NULL,
	"questions" jsonb NOT NULL,
	"past_questions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"changed_fields" jsonb NOT NULL,
	"rows" text NOT NULL,
	"decided" boolean DEFAULT false NOT NULL,
	"queued_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_summaries" (
	"key" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"sales" text NOT NULL,
	"made_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_counts" (
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "order_counts_user_id_status_pk" PRIMARY KEY("user_id","status")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"line_type" text NOT NULL,
	"cases" integer NOT NULL,
	"splits" integer NOT NULL,
	"case_size" integer NOT NULL,
	"case_price" bigint NOT NULL,
	"unit_price" bigint NOT NULL,
	"line_total" bigint NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "order_lines_order_id_position_pk" PRIMARY KEY("order_id","position")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"queued_at" timestamp(3) with time zone NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"accepted_at" timestamp(3) with time zone,
	"accepted_by" uuid,
	"total" bigint NOT NULL,
	"note" text,
	"line_count" integer NOT NULL,
	"flags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_territory_id_territories_id_fk" FOREIGN KEY ("territory_id") REFERENCES "public"."territories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_territory_id_territories_id_fk" FOREIGN KEY ("territory_id") REFERENCES "public"."territories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journeys" ADD CONSTRAINT "journeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_answers" ADD CONSTRAINT "profile_answers_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_answers" ADD CONSTRAINT "profile_answers_question_id_profile_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."profile_questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_accepted_by_users_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku" ON "products" USING btree ("sku_key");--> statement-breakpoint
CREATE INDEX "products_changed" ON "products" USING btree ("changed_at","id");--> statement-breakpoint
CREATE INDEX "products_name" ON "products" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "customers_code" ON "customers" USING btree ("code_key");--> statement-breakpoint
CREATE INDEX "customers_changed" ON "customers" USING btree ("changed_at","id");--> statement-breakpoint
CREATE INDEX "customers_territory" ON "customers" USING btree ("territory_id");--> statement-breakpoint
CREATE INDEX "customers_name" ON "customers" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "calls_changed" ON "calls" USING btree ("changed_at","id");--> statement-breakpoint
CREATE INDEX "calls_customer" ON "calls" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "calls_at" ON "calls" USING btree ("at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "journeys_day" ON "journeys" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "journeys_changed" ON "journeys" USING btree ("changed_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "profile_answers_key" ON "profile_answers" USING btree ("customer_id","question_id");--> statement-breakpoint
CREATE INDEX "profile_answers_changed" ON "profile_answers" USING btree ("changed_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "survey_responses_once" ON "survey_responses" USING btree ("customer_id","survey_id");--> statement-breakpoint
CREATE INDEX "survey_responses_survey" ON "survey_responses" USING btree ("survey_id");--> statement-breakpoint
CREATE INDEX "survey_responses_changed" ON "survey_responses" USING btree ("changed_at","id");--> statement-breakpoint
CREATE INDEX "orders_changed" ON "orders" USING btree ("changed_at","id");--> statement-breakpoint
CREATE INDEX "orders_sent" ON "orders" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "orders_waiting" ON "orders" USING btree ("sent_at","id") WHERE "orders"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "orders_user" ON "orders" USING btree ("user_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "orders_customer" ON "orders" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "orders_queued" ON "orders" USING btree ("queued_at","id");--> statement-breakpoint
INSERT INTO "sync_clock" VALUES ('epoch');--> statement-breakpoint
-- Writers share a lock that a pull takes alone, so a cursor is issued only between writes: every
-- change is either committed before it or stamped after it.
CREATE OR REPLACE FUNCTION change_stamp() RETURNS timestamptz LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_advisory_xact_lock_shared(hashtext('sales-crm changes'));
	RETURN (SELECT greatest(date_trunc('milliseconds', clock_timestamp()), "at" + interval '1 millisecond') FROM "sync_clock");
END $$;--> statement-breakpoint
-- Also notes the user's last sync, which then costs no commit of its own.
CREATE OR REPLACE FUNCTION issue_cursor(puller uuid) RETURNS timestamptz LANGUAGE plpgsql AS $$
DECLARE
	issued timestamptz;
BEGIN
	PERFORM pg_advisory_xact_lock(hashtext('sales-crm changes'));
	issued := change_stamp();
	UPDATE "sync_clock" SET "at" = issued;
	UPDATE "users" SET "last_sync_at" = issued WHERE "id" = puller;
	RETURN issued;
END $$;--> statement-breakpoint
-- Both count in key order, so that two transactions cannot each wait for the other.
CREATE OR REPLACE FUNCTION count_new_orders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "order_counts"
	SELECT "user_id", "status", count(*) FROM added GROUP BY 1, 2 ORDER BY 1, 2
	ON CONFLICT ("user_id", "status") DO UPDATE SET "count" = "order_counts"."count" + excluded."count";
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE OR REPLACE FUNCTION count_changed_orders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "order_counts"
	SELECT "user_id", "status", sum(step)
	FROM (SELECT "user_id", "status", 1 AS step FROM added UNION ALL SELECT "user_id", "status", -1 FROM removed) steps
	GROUP BY 1, 2 HAVING sum(step) <> 0 ORDER BY 1, 2
	ON CONFLICT ("user_id", "status") DO UPDATE SET "count" = "order_counts"."count" + excluded."count";
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "orders_inserted" AFTER INSERT ON "orders" REFERENCING NEW TABLE AS added
	FOR EACH STATEMENT EXECUTE FUNCTION count_new_orders();--> statement-breakpoint
CREATE TRIGGER "orders_updated" AFTER UPDATE ON "orders" REFERENCING OLD TABLE AS removed NEW TABLE AS added
	FOR EACH STATEMENT EXECUTE FUNCTION count_changed_orders();
