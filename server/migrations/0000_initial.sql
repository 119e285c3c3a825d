CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"next_access_hash" text,
	"next_refresh_hash" text,
	"merge" jsonb,
	"code_hash" text,
	"code_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "flyer_pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flyer_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"image_url" text NOT NULL,
	"thumbnail_url" text NOT NULL,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"hotspots" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flyers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"title" text,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"flyer_id" uuid,
	"product_id" uuid,
	"name" text NOT NULL,
	"brand" text,
	"category" text NOT NULL,
	"themes" text[] NOT NULL,
	"keywords" text[] NOT NULL,
	"kinds" text[] NOT NULL,
	"price" integer,
	"regular_price" integer,
	"card_price" integer,
	"priced_per_value" double precision,
	"priced_per_measure" text,
	"size_value" double precision,
	"size_measure" text,
	"unit" text NOT NULL,
	"unit_price" integer,
	"promotion" jsonb,
	"prior_low" integer,
	"barcode" text,
	"image_url" text,
	"valid_from" date NOT NULL,
	"valid_to" date,
	"search" "tsvector" NOT NULL,
	"feed_category" text,
	"feed_themes" text[] NOT NULL,
	"revision" integer NOT NULL,
	"changed_revision" integer NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"previous_price" integer
);
--> statement-breakpoint
CREATE TABLE "past_prices" (
	"product_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"price" integer NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"revision" integer
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"name" text PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"webp" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replaced_offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"flyer_id" uuid,
	"product_id" uuid,
	"name" text NOT NULL,
	"brand" text,
	"category" text NOT NULL,
	"themes" text[] NOT NULL,
	"keywords" text[] NOT NULL,
	"kinds" text[] NOT NULL,
	"price" integer,
	"regular_price" integer,
	"card_price" integer,
	"priced_per_value" double precision,
	"priced_per_measure" text,
	"size_value" double precision,
	"size_measure" text,
	"unit" text NOT NULL,
	"unit_price" integer,
	"promotion" jsonb,
	"prior_low" integer,
	"barcode" text,
	"image_url" text,
	"valid_from" date NOT NULL,
	"valid_to" date,
	"search" "tsvector" NOT NULL,
	"feed_category" text,
	"feed_themes" text[] NOT NULL,
	"revision" integer NOT NULL,
	"changed_revision" integer NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"previous_price" integer
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	"current_until" date NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"encoding" text,
	"mapping" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"undo" jsonb
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"search_key" integer GENERATED ALWAYS AS IDENTITY (sequence name "stores_search_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"logo_url" text,
	"locale" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"branches" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"classifier_version" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "basket_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"twin_ids" uuid[] NOT NULL,
	"term" text NOT NULL,
	"quantity" integer NOT NULL,
	"position" integer NOT NULL,
	"swaps" jsonb NOT NULL,
	CONSTRAINT "basket_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"log" jsonb NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "devices_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "list_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"twin_ids" uuid[] NOT NULL,
	"offer_id" uuid,
	"store_id" uuid,
	"snapshot_name" text NOT NULL,
	"snapshot_price" integer,
	"details" jsonb,
	"store" jsonb,
	"valid_to" date,
	"quantity" integer NOT NULL,
	"bought" boolean NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "list_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"store_ids" uuid[] NOT NULL,
	"card_store_ids" uuid[] NOT NULL,
	"locale" text,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "watched_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"twin_ids" uuid[] NOT NULL,
	"term" text NOT NULL,
	"store_ids" uuid[] NOT NULL,
	"notify" boolean NOT NULL,
	"target" jsonb,
	"added_at" timestamp with time zone NOT NULL,
	"seen_at" timestamp with time zone,
	"last_match_at" timestamp with time zone,
	"news" jsonb NOT NULL,
	"watching_since" timestamp with time zone NOT NULL,
	CONSTRAINT "watched_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"watched_item_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"news_since" timestamp with time zone NOT NULL,
	"found_count" integer NOT NULL,
	"due_at" timestamp with time zone,
	"urgent_until" timestamp with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp with time zone,
	"blocks_until" timestamp with time zone,
	"token" text,
	"ticket" text,
	"receipt_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "watch_scans" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"day" date NOT NULL,
	"progress" jsonb
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flyer_pages" ADD CONSTRAINT "flyer_pages_flyer_id_flyers_id_fk" FOREIGN KEY ("flyer_id") REFERENCES "public"."flyers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flyers" ADD CONSTRAINT "flyers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flyers" ADD CONSTRAINT "flyers_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "basket_items" ADD CONSTRAINT "basket_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watched_items" ADD CONSTRAINT "watched_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_watched_item" FOREIGN KEY ("user_id","watched_item_id") REFERENCES "public"."watched_items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_scans" ADD CONSTRAINT "watch_scans_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_access" ON "sessions" USING btree ("access_hash");--> statement-breakpoint
CREATE INDEX "sessions_refresh" ON "sessions" USING btree ("refresh_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_refresh" ON "sessions" USING btree ("previous_refresh_hash");--> statement-breakpoint
CREATE INDEX "sessions_next_access" ON "sessions" USING btree ("next_access_hash");--> statement-breakpoint
CREATE INDEX "sessions_next_refresh" ON "sessions" USING btree ("next_refresh_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "flyer_pages_index" ON "flyer_pages" USING btree ("flyer_id","index");--> statement-breakpoint
CREATE INDEX "flyers_store" ON "flyers" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "offers_source" ON "offers" USING btree ("store_id","source_id");--> statement-breakpoint
CREATE INDEX "offers_product" ON "offers" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "offers_search" ON "offers" USING gin ("search");--> statement-breakpoint
CREATE INDEX "past_prices_product" ON "past_prices" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "past_prices_source" ON "past_prices" USING btree ("source_id","valid_to");--> statement-breakpoint
CREATE INDEX "pictures_store" ON "pictures" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "replaced_offers_source" ON "replaced_offers" USING btree ("store_id","source_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sources_name" ON "sources" USING btree ("store_id","name");--> statement-breakpoint
CREATE UNIQUE INDEX "stores_name" ON "stores" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "profiles_push_token" ON "profiles" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "notifications_of_item" ON "notifications" USING btree ("user_id","watched_item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_untried" ON "notifications" USING btree ("user_id","watched_item_id") WHERE sent_at is null;--> statement-breakpoint
CREATE INDEX "notifications_due" ON "notifications" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "notifications_sent" ON "notifications" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "notifications_receipt" ON "notifications" USING btree ("receipt_due_at") WHERE receipt_due_at is not null;