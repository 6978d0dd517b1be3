CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"address" text NOT NULL,
	"language" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"role" text DEFAULT 'other' NOT NULL,
	"display_name" text DEFAULT 'Member' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"country" text,
	"lat" double precision,
	"lng" double precision,
	"area_name" text,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"terms_accepted_at" timestamp(3) with time zone,
	"is_staff" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"title" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_uploads" (
	"media_key" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "message_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"local_date" date NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL,
	"message_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender" text NOT NULL,
	"text" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"follow_ups" text[] DEFAULT '{}' NOT NULL,
	"sources" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"origin" text,
	"crisis" jsonb,
	"shows_crisis_link" boolean DEFAULT false NOT NULL,
	"reply_state" jsonb,
	"status" text NOT NULL,
	"heartbeat_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "child_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"birth_month" text,
	"communication" text DEFAULT '' NOT NULL,
	"sensitivities" text DEFAULT '' NOT NULL,
	"interests" text DEFAULT '' NOT NULL,
	"calming_strategies" text DEFAULT '' NOT NULL,
	"is_shared_with_assistant" boolean DEFAULT true NOT NULL,
	"shares_patterns_with_assistant" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"order_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_order_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"items" jsonb NOT NULL,
	"shipping_fee_minor" integer NOT NULL,
	"total_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"payment_state" text DEFAULT 'unconfirmed' NOT NULL,
	"payment_id" text,
	"close_reason" text,
	"shipping_address_text" text,
	"shipping_country" text NOT NULL,
	"tracking_number" text,
	"reserved_until" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"category" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"stock" integer NOT NULL,
	"image_key" text,
	"is_published" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "products_stock_not_negative" CHECK ("products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"author_role" text,
	"body" text NOT NULL,
	"language" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"post_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"user_id" uuid NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "post_likes_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid,
	"author_role" text,
	"body" text NOT NULL,
	"language" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"topic" text NOT NULL,
	"image_key" text,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"search_vector" "tsvector"
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"language" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "translations_source_id_source_type_language_pk" PRIMARY KEY("source_id","source_type","language")
);
--> statement-breakpoint
CREATE TABLE "crisis_numbers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"country" text NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"number" text NOT NULL,
	"contact_method" text NOT NULL,
	"text_keyword" text,
	"has_limited_hours" boolean NOT NULL,
	"review" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_index_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"classifier" json
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"topic" text NOT NULL,
	"is_safety_critical" boolean NOT NULL,
	"is_model_written" boolean DEFAULT false NOT NULL,
	"schedule_template_id" text,
	"sources" jsonb NOT NULL,
	"content" jsonb NOT NULL,
	"review" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "guides_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"rating" integer,
	"subject" text,
	"reply_address" text,
	"text" text NOT NULL,
	"handled_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"local_date_time" timestamp(0) NOT NULL,
	"triggers" text[] DEFAULT '{}' NOT NULL,
	"supports" text[] DEFAULT '{}' NOT NULL,
	"location" text,
	"duration_min" integer,
	"intensity" text,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid,
	"is_automatic" boolean DEFAULT false NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_one_per_reporter" UNIQUE("target_id","target_type","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_news_entries" (
	"url_hash" text PRIMARY KEY NOT NULL,
	"guid_hash" text,
	CONSTRAINT "imported_news_entries_guidHash_unique" UNIQUE("guid_hash")
);
--> statement-breakpoint
CREATE TABLE "news_feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"url" text NOT NULL,
	"keywords" text[] DEFAULT '{}' NOT NULL,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"etag" text,
	"last_modified" text,
	"settings_hash" text,
	"last_fetched_at" timestamp(3) with time zone,
	"last_error_code" text,
	"last_error" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "news_feeds_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"source_name" text NOT NULL,
	"url" text NOT NULL,
	"published_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted_kinds" text[] NOT NULL,
	"tip_minute" integer NOT NULL,
	"study_minute" integer NOT NULL,
	"has_quiet_hours" boolean NOT NULL,
	"quiet_start_minute" integer NOT NULL,
	"quiet_end_minute" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"dedupe_id" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text,
	"read" boolean DEFAULT false NOT NULL,
	"push_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notifications_event_unique" UNIQUE("user_id","kind","dedupe_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "questionnaire_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"child_age_months" integer NOT NULL,
	"item_ids" text[] NOT NULL,
	"answers" boolean[] NOT NULL,
	"score" integer NOT NULL,
	"band" text NOT NULL,
	"has_skill_loss" boolean NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "path_progress" (
	"user_id" uuid NOT NULL,
	"step_id" uuid NOT NULL,
	"done_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "path_progress_user_id_step_id_pk" PRIMARY KEY("user_id","step_id")
);
--> statement-breakpoint
CREATE TABLE "path_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"url" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exam_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"mode" text NOT NULL,
	"state" text DEFAULT 'in_progress' NOT NULL,
	"snapshot_hashes" text[] NOT NULL,
	"answers" jsonb NOT NULL,
	"answer_times" jsonb NOT NULL,
	"score" integer,
	"domain_scores" jsonb,
	"late_answer_count" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"ends_at" timestamp(3) with time zone,
	"finished_at" timestamp(3) with time zone,
	"keys_shown_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "flashcard_reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"known" boolean NOT NULL,
	"reviewed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flashcard_states" (
	"user_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	"known" boolean NOT NULL,
	"last_seen" timestamp(3) with time zone NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"memory" jsonb NOT NULL,
	CONSTRAINT "flashcard_states_user_id_card_id_pk" PRIMARY KEY("user_id","card_id")
);
--> statement-breakpoint
CREATE TABLE "flashcards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_code" text NOT NULL,
	"front" text NOT NULL,
	"back" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_history" (
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"last_drawn_at" timestamp(3) with time zone NOT NULL,
	"first_attempt_id" uuid,
	"is_first_correct" boolean,
	"is_last_correct" boolean,
	"last_answered_at" timestamp(3) with time zone,
	CONSTRAINT "question_history_user_id_question_id_pk" PRIMARY KEY("user_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "question_snapshots" (
	"hash" text PRIMARY KEY NOT NULL,
	"question" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"task_code" text NOT NULL,
	"pool" text NOT NULL,
	"stem" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_index" integer NOT NULL,
	"option_explanations" text[] NOT NULL,
	"graph" jsonb,
	"premium" boolean DEFAULT false NOT NULL,
	"review" jsonb,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "study_plans" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"exam_date" date
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"country" text,
	"sort_order" integer DEFAULT 0 NOT NULL,
	"name" jsonb NOT NULL,
	"summary" jsonb NOT NULL,
	"eligibility" jsonb NOT NULL,
	"how_to_apply" jsonb NOT NULL,
	"website" text NOT NULL,
	"phone" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_approximate" boolean DEFAULT false NOT NULL,
	"address_text" text DEFAULT '' NOT NULL,
	"phone" text,
	"website" text,
	"description" text DEFAULT '' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_resources" (
	"user_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saved_resources_user_id_resource_id_pk" PRIMARY KEY("user_id","resource_id")
);
--> statement-breakpoint
CREATE TABLE "safety_sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"full_name" text DEFAULT '' NOT NULL,
	"photo_data_uri" text,
	"appearance" text DEFAULT '' NOT NULL,
	"likely_locations" text DEFAULT '' NOT NULL,
	"medical_needs" text DEFAULT '' NOT NULL,
	"contacts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "premium_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_claims" (
	"purchase_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"will_renew" boolean DEFAULT true NOT NULL,
	"receipt" text,
	"verified_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"text" jsonb NOT NULL,
	"audience" text NOT NULL,
	"date" date,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tips_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_progress" (
	"user_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"position_sec" integer NOT NULL,
	"completed" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "video_progress_user_id_video_id_pk" PRIMARY KEY("user_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"summary" jsonb,
	"category" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"video_key" text NOT NULL,
	"poster_key" text,
	"captions" jsonb,
	"presenter_name" text,
	"presenter_credentials" text,
	"is_model_written" boolean DEFAULT false NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"published_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visual_schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"steps" jsonb NOT NULL,
	"photos" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"started_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"summary" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "seeded_records" (
	"record_type" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "seeded_records_record_type_key_pk" PRIMARY KEY("record_type","key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_usage" ADD CONSTRAINT "message_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_profiles" ADD CONSTRAINT "child_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_child_id_child_profiles_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questionnaire_results" ADD CONSTRAINT "questionnaire_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_progress" ADD CONSTRAINT "path_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_progress" ADD CONSTRAINT "path_progress_step_id_path_steps_id_fk" FOREIGN KEY ("step_id") REFERENCES "public"."path_steps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_attempts" ADD CONSTRAINT "exam_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcard_reviews" ADD CONSTRAINT "flashcard_reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcard_reviews" ADD CONSTRAINT "flashcard_reviews_card_id_flashcards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."flashcards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcard_states" ADD CONSTRAINT "flashcard_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcard_states" ADD CONSTRAINT "flashcard_states_card_id_flashcards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."flashcards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_history" ADD CONSTRAINT "question_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_history" ADD CONSTRAINT "question_history_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_plans" ADD CONSTRAINT "study_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_resources" ADD CONSTRAINT "saved_resources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_resources" ADD CONSTRAINT "saved_resources_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_sheets" ADD CONSTRAINT "safety_sheets_id_child_profiles_id_fk" FOREIGN KEY ("id") REFERENCES "public"."child_profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_sheets" ADD CONSTRAINT "safety_sheets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "premium_grants" ADD CONSTRAINT "premium_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_claims" ADD CONSTRAINT "purchase_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visual_schedules" ADD CONSTRAINT "visual_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_sessions" ADD CONSTRAINT "call_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_id_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_index" ON "audit_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "audit_entries_search_index" ON "audit_entries" USING gin ((title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "conversations_user_id_updated_at_id_index" ON "conversations" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_sequence_index" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_created_at_index" ON "messages" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "child_profiles_user_id_created_at_index" ON "child_profiles" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_user_id_created_at_id_index" ON "orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_order_number_index" ON "orders" USING btree ("order_number");--> statement-breakpoint
CREATE INDEX "orders_state_created_at_id_index" ON "orders" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_created_at_id_index" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "products_created_at_id_index" ON "products" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "products_category_created_at_id_index" ON "products" USING btree ("category","created_at","id");--> statement-breakpoint
CREATE INDEX "products_title_index" ON "products" USING btree (lower(left(name ->> 'en', 60)),id);--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin ((name ->> 'en') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "post_likes_post_id_index" ON "post_likes" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "posts_newest" ON "posts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "posts_newest_by_topic" ON "posts" USING btree ("topic","created_at","id","author_role","language");--> statement-breakpoint
CREATE INDEX "posts_newest_by_role" ON "posts" USING btree ("author_role","created_at","id","topic","language");--> statement-breakpoint
CREATE INDEX "posts_newest_by_language" ON "posts" USING btree ("language","created_at","id","topic","author_role");--> statement-breakpoint
CREATE INDEX "posts_liked" ON "posts" USING btree ("like_count","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_liked_by_topic" ON "posts" USING btree ("topic","like_count","created_at","id","author_role","language");--> statement-breakpoint
CREATE INDEX "posts_liked_by_role" ON "posts" USING btree ("author_role","like_count","created_at","id","topic","language");--> statement-breakpoint
CREATE INDEX "posts_liked_by_language" ON "posts" USING btree ("language","like_count","created_at","id","topic","author_role");--> statement-breakpoint
CREATE INDEX "posts_search" ON "posts" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "posts_unindexed" ON "posts" USING btree ("id") WHERE search_vector is null;--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_image_key_index" ON "posts" USING btree ("image_key") WHERE image_key is not null;--> statement-breakpoint
CREATE INDEX "crisis_numbers_country_index" ON "crisis_numbers" USING btree ("country");--> statement-breakpoint
CREATE INDEX "crisis_numbers_created_at_id_index" ON "crisis_numbers" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "crisis_numbers_title_index" ON "crisis_numbers" USING btree (lower(left(country || ' · ' || number || coalesce(' · ' || name, ''), 60)),id);--> statement-breakpoint
CREATE INDEX "crisis_numbers_search_index" ON "crisis_numbers" USING gin ((country || ' · ' || number || coalesce(' · ' || name, '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "guides_created_at_id_index" ON "guides" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "guides_title_index" ON "guides" USING btree (lower(left(content -> 'en' ->> 'title', 60)),id);--> statement-breakpoint
CREATE INDEX "guides_search_index" ON "guides" USING gin ((content -> 'en' ->> 'title') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_created_at_id_index" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_unhandled_index" ON "feedback" USING btree ("created_at","id") WHERE handled_at is null;--> statement-breakpoint
CREATE INDEX "feedback_handled_index" ON "feedback" USING btree ("created_at","id") WHERE handled_at is not null;--> statement-breakpoint
CREATE INDEX "feedback_search_index" ON "feedback" USING gin ((coalesce(subject, '') || ' ' || text) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "journal_entries_child_id_local_date_time_id_index" ON "journal_entries" USING btree ("child_id","local_date_time","id");--> statement-breakpoint
CREATE INDEX "journal_entries_user_id_index" ON "journal_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("target_id","target_type","created_at") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","target_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "news_feeds_created_at_id_index" ON "news_feeds" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "news_feeds_title_index" ON "news_feeds" USING btree (lower(left(name, 60)),id);--> statement-breakpoint
CREATE INDEX "news_feeds_search_index" ON "news_feeds" USING gin ((name) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "news_items_published_at_id_index" ON "news_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "news_items_unannounced_index" ON "news_items" USING btree ("published_at") WHERE not "news_items"."is_announced";--> statement-breakpoint
CREATE INDEX "news_items_created_at_id_index" ON "news_items" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "news_items_title_index" ON "news_items" USING btree (lower(left(title, 60)),id);--> statement-breakpoint
CREATE INDEX "news_items_search_index" ON "news_items" USING gin ((title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","created_at") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_push_at_index" ON "notifications" USING btree ("push_at") WHERE "notifications"."push_at" is not null;--> statement-breakpoint
CREATE INDEX "questionnaire_results_user_id_created_at_id_index" ON "questionnaire_results" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "path_steps_created_at_id_index" ON "path_steps" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "path_steps_order_id_index" ON "path_steps" USING btree ("order","id");--> statement-breakpoint
CREATE INDEX "path_steps_title_index" ON "path_steps" USING btree (lower(left(title, 60)),id);--> statement-breakpoint
CREATE INDEX "path_steps_search_index" ON "path_steps" USING gin ((title) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "exam_attempts_user_id_started_at_id_index" ON "exam_attempts" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "exam_attempts_one_open_mock" ON "exam_attempts" USING btree ("user_id") WHERE mode = 'mock' and state = 'in_progress';--> statement-breakpoint
CREATE INDEX "flashcard_reviews_user_id_card_id_index" ON "flashcard_reviews" USING btree ("user_id","card_id");--> statement-breakpoint
CREATE INDEX "flashcards_created_at_id_index" ON "flashcards" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "flashcards_title_index" ON "flashcards" USING btree (lower(left(front, 60)),id);--> statement-breakpoint
CREATE INDEX "flashcards_search_index" ON "flashcards" USING gin ((front) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "question_history_question_id_index" ON "question_history" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "questions_created_at_id_index" ON "questions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "questions_pool_premium_task_code_id_index" ON "questions" USING btree ("pool","premium","task_code","id");--> statement-breakpoint
CREATE INDEX "questions_title_index" ON "questions" USING btree (lower(left(stem, 60)),id);--> statement-breakpoint
CREATE INDEX "questions_search_index" ON "questions" USING gin ((stem) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "programmes_created_at_id_index" ON "programmes" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "programmes_title_index" ON "programmes" USING btree (lower(left(name ->> 'en', 60)),id);--> statement-breakpoint
CREATE INDEX "programmes_search_index" ON "programmes" USING gin ((name ->> 'en') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "resources_location_index" ON "resources" USING gist (point("lng", "lat"));--> statement-breakpoint
CREATE INDEX "resources_created_at_id_index" ON "resources" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "resources_title_index" ON "resources" USING btree (lower(left(name, 60)),id);--> statement-breakpoint
CREATE INDEX "resources_search_index" ON "resources" USING gin ((name) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "saved_resources_resource_id_index" ON "saved_resources" USING btree ("resource_id");--> statement-breakpoint
CREATE INDEX "safety_sheets_user_id_index" ON "safety_sheets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchase_claims_user_id_index" ON "purchase_claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_expires_at_index" ON "subscriptions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tips_created_at_id_index" ON "tips" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "tips_title_index" ON "tips" USING btree (lower(left(text ->> 'en', 60)),id);--> statement-breakpoint
CREATE INDEX "tips_search_index" ON "tips" USING gin ((text ->> 'en') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "video_progress_video_id_index" ON "video_progress" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "videos_published_at_id_index" ON "videos" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "videos_category_published_at_id_index" ON "videos" USING btree ("category","published_at","id");--> statement-breakpoint
CREATE INDEX "videos_created_at_id_index" ON "videos" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "videos_title_index" ON "videos" USING btree (lower(left(title ->> 'en', 60)),id);--> statement-breakpoint
CREATE INDEX "videos_search_index" ON "videos" USING gin ((title ->> 'en') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "visual_schedules_user_id_created_at_index" ON "visual_schedules" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "call_sessions_user_id_index" ON "call_sessions" USING btree ("user_id");
