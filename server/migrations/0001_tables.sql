CREATE SEQUENCE "public"."membership_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1;--> statement-breakpoint
CREATE TABLE "associations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "carpool_riders" (
	"carpool_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "carpool_riders_carpool_id_user_id_pk" PRIMARY KEY("carpool_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "carpools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text DEFAULT 'offer' NOT NULL,
	"driver_id" uuid NOT NULL,
	"from" text NOT NULL,
	"to" text NOT NULL,
	"depart_at" timestamp (3) with time zone NOT NULL,
	"seats" integer NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"is_hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"end_reason" text,
	"lines" jsonb NOT NULL,
	"event_id" uuid,
	"ticket_ids" uuid[] DEFAULT '{}' NOT NULL,
	"is_reserved" boolean NOT NULL,
	"order_id" uuid,
	"plan_id" uuid,
	"valid_from" date,
	"valid_to" date,
	"coupon_id" uuid,
	"coupon_code" text,
	"subtotal" integer NOT NULL,
	"discount" integer NOT NULL,
	"total" integer NOT NULL,
	"payment_method" text NOT NULL,
	"payment_id" text,
	"client_secret" text,
	"payment_url" text,
	"captured_amount" integer DEFAULT 0 NOT NULL,
	"captured_at" timestamp (3) with time zone,
	"refunded_amount" integer DEFAULT 0 NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "checkouts_payment_unique" UNIQUE("payment_id"),
	CONSTRAINT "checkouts_total_check" CHECK (total = subtotal - discount and total >= 0),
	CONSTRAINT "checkouts_refunded_amount_check" CHECK (refunded_amount between 0 and captured_amount)
);
--> statement-breakpoint
CREATE TABLE "class_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"calendar_name" text NOT NULL,
	"file_name" text NOT NULL,
	"session_count" integer NOT NULL,
	"first_starts_at" timestamp (3) with time zone NOT NULL,
	"last_starts_at" timestamp (3) with time zone NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_sessions" (
	"import_id" uuid NOT NULL,
	"uid" text NOT NULL,
	"title" text NOT NULL,
	"room" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "class_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"weekday" integer NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"repeat_from" date,
	"repeat_until" date NOT NULL,
	CONSTRAINT "class_sessions_weekday_check" CHECK ("class_sessions"."weekday" between 1 and 7)
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"kind" text NOT NULL,
	"value" integer NOT NULL,
	"scope" text NOT NULL,
	"members_only" boolean DEFAULT false NOT NULL,
	"max_uses" integer NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"partner_id" uuid,
	"is_listed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "coupons_code_unique" UNIQUE("code"),
	CONSTRAINT "coupons_used_count_check" CHECK (used_count between 0 and max_uses)
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"cover_file_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"place" text NOT NULL,
	"capacity" integer NOT NULL,
	"sold_count" integer DEFAULT 0 NOT NULL,
	"reserved_count" integer DEFAULT 0 NOT NULL,
	"max_tickets_per_user" integer DEFAULT 1 NOT NULL,
	"price_member" integer NOT NULL,
	"price_regular" integer NOT NULL,
	"sales_open_at" timestamp (3) with time zone NOT NULL,
	"sales_close_at" timestamp (3) with time zone NOT NULL,
	"members_only" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_capacity_check" CHECK (sold_count + reserved_count <= capacity),
	CONSTRAINT "events_counts_check" CHECK (sold_count >= 0 and reserved_count >= 0)
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"format" text NOT NULL,
	"size" bigint NOT NULL,
	"duration_sec" integer,
	"page_count" integer,
	"has_image" boolean DEFAULT true NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hub_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"section" text NOT NULL,
	"title" text NOT NULL,
	"sort_title" text GENERATED ALWAYS AS (left(to_search_text(title), 100)) STORED NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"contact" text,
	"rent" integer,
	"cover_file_id" uuid,
	"featured" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_item_body_files" (
	"media_item_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "media_item_body_files_media_item_id_file_id_pk" PRIMARY KEY("media_item_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "media_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text,
	"reading_minutes" integer,
	"file_id" uuid,
	"cover_file_id" uuid,
	"video_id" text,
	"video_duration_sec" integer,
	"featured" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"is_notification_pending" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (to_search_text(title || ' ' || body_words)) STORED,
	"body_words" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "membership_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"price" integer NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"benefits" text[] DEFAULT '{}' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "membership_plans_period_check" CHECK (valid_from <= valid_to)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"number" text DEFAULT nextval('membership_numbers')::text NOT NULL,
	"card_token" text NOT NULL,
	"plan_id" uuid,
	"checkout_id" uuid,
	"payment_id" text,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_card_token_unique" UNIQUE("card_token"),
	CONSTRAINT "memberships_checkout_unique" UNIQUE("checkout_id")
);
--> statement-breakpoint
CREATE TABLE "menu_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"venue" text NOT NULL,
	"lunch" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"dinner" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"checkout_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	"discount" integer NOT NULL,
	"total" integer NOT NULL,
	"coupon_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"pickup_token" text NOT NULL,
	"payment_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"ready_at" timestamp (3) with time zone,
	"collected_at" timestamp (3) with time zone,
	"collected_by" uuid,
	"refunded_by" uuid,
	CONSTRAINT "orders_checkout_unique" UNIQUE("checkout_id"),
	CONSTRAINT "orders_pickup_token_unique" UNIQUE("pickup_token")
);
--> statement-breakpoint
CREATE TABLE "poll_options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"label" text NOT NULL,
	"vote_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_images" (
	"post_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "post_images_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"association_id" uuid,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"poll_closes_at" timestamp (3) with time zone,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	CONSTRAINT "votes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"image_file_id" uuid,
	"price_member" integer NOT NULL,
	"price_regular" integer NOT NULL,
	"stock" integer NOT NULL,
	"last_edit_id" uuid,
	"last_edit_stock" integer,
	"active" boolean DEFAULT true NOT NULL,
	"search_text" text GENERATED ALWAYS AS (left(to_search_text(name), 200)) STORED NOT NULL,
	CONSTRAINT "products_stock_check" CHECK (stock >= 0)
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"checkout_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"next_attempt_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_amount_check" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"post_id" uuid,
	"hub_entry_id" uuid,
	"carpool_id" uuid,
	"target_id" uuid GENERATED ALWAYS AS (coalesce(post_id, hub_entry_id, carpool_id)) STORED NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_target_reporter_unique" UNIQUE("target_id","reporter_id"),
	CONSTRAINT "reports_one_target" CHECK (num_nonnulls(post_id, hub_entry_id, carpool_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid,
	"ticket_id" uuid,
	"order_id" uuid,
	"membership_id" uuid,
	"result" text NOT NULL,
	"reason" text,
	"used_at" timestamp (3) with time zone,
	"used_by" uuid,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"scanned_by" uuid NOT NULL,
	"reverted_at" timestamp (3) with time zone,
	"reverted_by" uuid
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"message" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"answered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"checkout_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"qr_token" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"payment_method" text NOT NULL,
	"paid_amount" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"issued_by" uuid,
	"paid_at" timestamp (3) with time zone,
	"used_at" timestamp (3) with time zone,
	"scanned_by" uuid,
	"ended_at" timestamp (3) with time zone,
	"end_reason" text,
	"refunded_by" uuid,
	CONSTRAINT "tickets_qr_token_unique" UNIQUE("qr_token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text DEFAULT '' NOT NULL,
	"programme" text DEFAULT '' NOT NULL,
	"year" integer,
	"photo_file_id" uuid,
	"assigned_roles" text[] DEFAULT '{}' NOT NULL,
	"association_ids" uuid[] DEFAULT '{}' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (to_search_text(display_name || ' ' || email)) STORED,
	"sort_name" text GENERATED ALWAYS AS (to_search_text(display_name)) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "carpool_riders" ADD CONSTRAINT "carpool_riders_carpool_id_carpools_id_fk" FOREIGN KEY ("carpool_id") REFERENCES "public"."carpools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carpool_riders" ADD CONSTRAINT "carpool_riders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carpools" ADD CONSTRAINT "carpools_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_plan_id_membership_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."membership_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_imports" ADD CONSTRAINT "class_imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_sessions" ADD CONSTRAINT "imported_sessions_import_id_class_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."class_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_sessions" ADD CONSTRAINT "class_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_partner_id_hub_entries_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."hub_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_cover_file_id_files_id_fk" FOREIGN KEY ("cover_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hub_entries" ADD CONSTRAINT "hub_entries_cover_file_id_files_id_fk" FOREIGN KEY ("cover_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_item_body_files" ADD CONSTRAINT "media_item_body_files_media_item_id_media_items_id_fk" FOREIGN KEY ("media_item_id") REFERENCES "public"."media_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_item_body_files" ADD CONSTRAINT "media_item_body_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_items" ADD CONSTRAINT "media_items_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_items" ADD CONSTRAINT "media_items_cover_file_id_files_id_fk" FOREIGN KEY ("cover_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_plan_id_membership_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."membership_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_collected_by_users_id_fk" FOREIGN KEY ("collected_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_refunded_by_users_id_fk" FOREIGN KEY ("refunded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_options" ADD CONSTRAINT "poll_options_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_images" ADD CONSTRAINT "post_images_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_images" ADD CONSTRAINT "post_images_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_association_id_associations_id_fk" FOREIGN KEY ("association_id") REFERENCES "public"."associations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_option_id_poll_options_id_fk" FOREIGN KEY ("option_id") REFERENCES "public"."poll_options"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_image_file_id_files_id_fk" FOREIGN KEY ("image_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_hub_entry_id_hub_entries_id_fk" FOREIGN KEY ("hub_entry_id") REFERENCES "public"."hub_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_carpool_id_carpools_id_fk" FOREIGN KEY ("carpool_id") REFERENCES "public"."carpools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_scanned_by_users_id_fk" FOREIGN KEY ("scanned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_reverted_by_users_id_fk" FOREIGN KEY ("reverted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_requests" ADD CONSTRAINT "support_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_scanned_by_users_id_fk" FOREIGN KEY ("scanned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_refunded_by_users_id_fk" FOREIGN KEY ("refunded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo_file_id_files_id_fk" FOREIGN KEY ("photo_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "associations_name_unique" ON "associations" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "associations_name_index" ON "associations" USING btree ("name");--> statement-breakpoint
CREATE INDEX "carpool_riders_user_index" ON "carpool_riders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "carpools_departure_index" ON "carpools" USING btree ("depart_at","id");--> statement-breakpoint
CREATE INDEX "carpools_kind_departure_index" ON "carpools" USING btree ("kind","depart_at","id");--> statement-breakpoint
CREATE INDEX "carpools_driver_index" ON "carpools" USING btree ("driver_id","depart_at");--> statement-breakpoint
CREATE UNIQUE INDEX "checkouts_pending_unique" ON "checkouts" USING btree ("user_id",coalesce(event_id::text, kind)) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "checkouts_next_check_index" ON "checkouts" USING btree ("next_check_at") WHERE next_check_at is not null;--> statement-breakpoint
CREATE INDEX "checkouts_event_index" ON "checkouts" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "checkouts_captured_at_index" ON "checkouts" USING btree ("captured_at") WHERE captured_at is not null;--> statement-breakpoint
CREATE INDEX "class_imports_user_index" ON "class_imports" USING btree ("user_id","imported_at","id");--> statement-breakpoint
CREATE INDEX "imported_sessions_period_index" ON "imported_sessions" USING btree ("import_id","ends_at","starts_at");--> statement-breakpoint
CREATE INDEX "class_sessions_user_index" ON "class_sessions" USING btree ("user_id","weekday","start","id");--> statement-breakpoint
CREATE INDEX "coupons_expires_at_index" ON "coupons" USING btree ("expires_at","id");--> statement-breakpoint
CREATE INDEX "coupons_partner_index" ON "coupons" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "events_starts_at_index" ON "events" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "events_ends_at_index" ON "events" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "events_cover_file_index" ON "events" USING btree ("cover_file_id");--> statement-breakpoint
CREATE INDEX "files_uploaded_by_index" ON "files" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "hub_entries_created_index" ON "hub_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "hub_entries_section_created_index" ON "hub_entries" USING btree ("section","created_at","id");--> statement-breakpoint
CREATE INDEX "hub_entries_section_title_index" ON "hub_entries" USING btree ("section","sort_title","id");--> statement-breakpoint
CREATE INDEX "hub_entries_featured_index" ON "hub_entries" USING btree ("created_at","id") WHERE "hub_entries"."featured";--> statement-breakpoint
CREATE INDEX "hub_entries_cover_file_index" ON "hub_entries" USING btree ("cover_file_id");--> statement-breakpoint
CREATE INDEX "media_item_body_files_file_index" ON "media_item_body_files" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "media_items_published_index" ON "media_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "media_items_type_index" ON "media_items" USING btree ("type","published_at","id");--> statement-breakpoint
CREATE INDEX "media_items_featured_index" ON "media_items" USING btree ("type","published_at","id") WHERE featured;--> statement-breakpoint
CREATE INDEX "media_items_notification_index" ON "media_items" USING btree ("published_at") WHERE is_notification_pending;--> statement-breakpoint
CREATE INDEX "media_items_search_index" ON "media_items" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "media_items_file_index" ON "media_items" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "media_items_cover_file_index" ON "media_items" USING btree ("cover_file_id");--> statement-breakpoint
CREATE INDEX "membership_plans_valid_to_index" ON "membership_plans" USING btree ("valid_to","id");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id","valid_to");--> statement-breakpoint
CREATE INDEX "memberships_created_at_index" ON "memberships" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "menu_days_date_venue_unique" ON "menu_days" USING btree ("date",lower("venue"));--> statement-breakpoint
CREATE INDEX "menu_days_order_index" ON "menu_days" USING btree ("date","venue");--> statement-breakpoint
CREATE INDEX "orders_user_index" ON "orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_status_index" ON "orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "poll_options_post_index" ON "poll_options" USING btree ("post_id","position");--> statement-breakpoint
CREATE INDEX "post_images_file_index" ON "post_images" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "posts_feed_index" ON "posts" USING btree ("pinned","sequence_number") WHERE not is_hidden;--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_association_index" ON "posts" USING btree ("association_id");--> statement-breakpoint
CREATE INDEX "votes_user_index" ON "votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "votes_option_index" ON "votes" USING btree ("option_id");--> statement-breakpoint
CREATE INDEX "products_name_index" ON "products" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "products_category_index" ON "products" USING btree ("category","search_text","id");--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "products_image_file_index" ON "products" USING btree ("image_file_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refunds_checkout_index" ON "refunds" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "refunds_completed_at_index" ON "refunds" USING btree ("completed_at","created_at","id");--> statement-breakpoint
CREATE INDEX "refunds_next_attempt_index" ON "refunds" USING btree ("next_attempt_at") WHERE next_attempt_at is not null;--> statement-breakpoint
CREATE INDEX "reports_status_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_created_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_post_index" ON "reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "reports_hub_entry_index" ON "reports" USING btree ("hub_entry_id");--> statement-breakpoint
CREATE INDEX "reports_carpool_index" ON "reports" USING btree ("carpool_id");--> statement-breakpoint
CREATE INDEX "scans_event_index" ON "scans" USING btree ("event_id","scanned_at","id");--> statement-breakpoint
CREATE INDEX "scans_ticket_index" ON "scans" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "support_requests_created_index" ON "support_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "support_requests_status_index" ON "support_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "support_requests_user_index" ON "support_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_sequence_number_unique" ON "tickets" USING btree ("user_id","event_id","sequence_number") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "tickets_user_index" ON "tickets" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_event_index" ON "tickets" USING btree ("event_id","status");--> statement-breakpoint
CREATE INDEX "tickets_checkout_index" ON "tickets" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "users_sort_name_index" ON "users" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_assigned_roles_index" ON "users" USING gin ("assigned_roles");--> statement-breakpoint
CREATE INDEX "users_association_ids_index" ON "users" USING gin ("association_ids");--> statement-breakpoint
CREATE INDEX "users_photo_file_index" ON "users" USING btree ("photo_file_id");--> statement-breakpoint
CREATE VIEW "public"."audit_entries" AS (
  select 'checked_in' as action, scans.id, scans.event_id, scans.scanned_at as occurred_at,
    scans.scanned_by as staff_id, tickets.user_id as holder_id
  from scans join tickets on tickets.id = scans.ticket_id where ("scans"."result" = 'valid' and "scans"."ticket_id" is not null)
  union all
  select 'reverted', scans.id, scans.event_id, scans.reverted_at, scans.reverted_by, tickets.user_id
  from scans join tickets on tickets.id = scans.ticket_id where scans.reverted_by is not null
  union all
  select 'issued', id, event_id, paid_at, issued_by, user_id
  from tickets where issued_by is not null
  union all
  select 'refunded', id, event_id, ended_at, refunded_by, user_id
  from tickets where refunded_by is not null);