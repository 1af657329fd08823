CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"subscription_status" text DEFAULT 'active' NOT NULL,
	"status_before_cancellation" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "organizations_subscription_status_check" CHECK ("organizations"."subscription_status" in ('active', 'past_due', 'canceled'))
);
--> statement-breakpoint
ALTER TABLE "organizations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"auth_subject" text DEFAULT gen_random_uuid()::text NOT NULL,
	"display_name" text collate "natural_order" NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(display_name)) STORED NOT NULL,
	"email" text,
	"role" text NOT NULL,
	"scope_all" boolean NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"temporary_password_expires_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_subject_key" UNIQUE("auth_subject"),
	CONSTRAINT "users_org_id_id_key" UNIQUE("org_id","id"),
	CONSTRAINT "users_role_check" CHECK ("users"."role" in ('admin', 'manager', 'reporter'))
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_user_id" uuid,
	"listing_id" uuid,
	"inspection_id" uuid,
	"previous_value" text,
	"new_value" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_events_action_check" CHECK ("audit_events"."action" in ('organization_created', 'organization_renamed', 'subscription_changed', 'user_created', 'user_renamed', 'email_changed', 'user_deactivated', 'user_reactivated', 'password_changed', 'password_reset', 'temporary_password_issued', 'deletion_requested', 'deletion_completed', 'role_changed', 'scope_changed', 'listing_access_granted', 'listing_access_revoked', 'report_shared', 'report_share_revoked', 'history_exported'))
);
--> statement-breakpoint
ALTER TABLE "audit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "copy_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "copy_jobs_listing_id_id_key" UNIQUE("listing_id","id")
);
--> statement-breakpoint
ALTER TABLE "copy_jobs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "copy_targets" (
	"copy_job_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"name" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_listing_id" uuid,
	CONSTRAINT "copy_targets_copy_job_id_sort_order_pk" PRIMARY KEY("copy_job_id","sort_order"),
	CONSTRAINT "copy_targets_status_check" CHECK ("copy_targets"."status" in ('pending', 'created', 'name_taken', 'failed'))
);
--> statement-breakpoint
ALTER TABLE "copy_targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_reset_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client" text NOT NULL,
	"last_used_token_hash" text,
	CONSTRAINT "sessions_client_check" CHECK ("sessions"."client" in ('app', 'console'))
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "setup_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "setup_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "user_credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "user_credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "devices_token_key" UNIQUE("token"),
	CONSTRAINT "devices_platform_check" CHECK ("devices"."platform" in ('ios', 'android'))
);
--> statement-breakpoint
ALTER TABLE "devices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "check_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"room_check_id" uuid NOT NULL,
	"reference_shot_id" uuid NOT NULL,
	"retake_request_id" uuid,
	"attempt" integer NOT NULL,
	"is_late" boolean DEFAULT false NOT NULL,
	"media_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"captured_by" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"comparison_status" text DEFAULT 'comparing' NOT NULL,
	"comparison_failure_count" integer DEFAULT 0 NOT NULL,
	"score" real,
	"transform" jsonb,
	"matched_reference_id" uuid,
	"matched_reference_transform" jsonb,
	CONSTRAINT "check_photos_attempt_key" UNIQUE("inspection_id","reference_shot_id","attempt"),
	CONSTRAINT "check_photos_comparison_status_check" CHECK ("check_photos"."comparison_status" in ('comparing', 'passed', 'flagged', 'error'))
);
--> statement-breakpoint
ALTER TABLE "check_photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"check_photo_id" uuid NOT NULL,
	"x" real NOT NULL,
	"y" real NOT NULL,
	"w" real NOT NULL,
	"h" real NOT NULL,
	"severity" text NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "findings_severity_check" CHECK ("findings"."severity" in ('minor', 'major'))
);
--> statement-breakpoint
ALTER TABLE "findings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "problem_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"media_key" text,
	"width" integer,
	"height" integer,
	"reported_by" uuid NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "problem_reports_kind_check" CHECK ("problem_reports"."kind" in ('note', 'damage', 'lost_item', 'low_supplies'))
);
--> statement-breakpoint
ALTER TABLE "problem_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"status" text DEFAULT 'in_progress' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"local_date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"approved_by" uuid,
	"approved_at" timestamp (3) with time zone,
	"discarded_at" timestamp (3) with time zone,
	"flagged_room_count" integer DEFAULT 0 NOT NULL,
	"unresolved_room_count" integer DEFAULT 0 NOT NULL,
	"has_problem_reports" boolean DEFAULT false NOT NULL,
	"ever_flagged_room_ids" uuid[] DEFAULT '{}' NOT NULL,
	"managers_notified_at" timestamp (3) with time zone,
	CONSTRAINT "inspections_listing_id_id_key" UNIQUE("listing_id","id"),
	CONSTRAINT "inspections_status_check" CHECK ("inspections"."status" in ('in_progress', 'submitted', 'needs_retake', 'approved'))
);
--> statement-breakpoint
ALTER TABLE "inspections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "retake_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"room_check_id" uuid NOT NULL,
	"requested_by" uuid NOT NULL,
	"assigned_to" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"fulfilled_at" timestamp (3) with time zone,
	CONSTRAINT "retake_requests_status_check" CHECK ("retake_requests"."status" in ('open', 'fulfilled', 'canceled'))
);
--> statement-breakpoint
ALTER TABLE "retake_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "room_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"score" real,
	"accepted_by" uuid,
	"accepted_at" timestamp (3) with time zone,
	"acceptance_note" text,
	CONSTRAINT "room_checks_listing_id_id_key" UNIQUE("listing_id","id"),
	CONSTRAINT "room_checks_inspection_id_room_id_key" UNIQUE("inspection_id","room_id"),
	CONSTRAINT "room_checks_status_check" CHECK ("room_checks"."status" in ('pending', 'comparing', 'passed', 'flagged', 'accepted', 'retake_requested', 'error'))
);
--> statement-breakpoint
ALTER TABLE "room_checks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "listing_access" (
	"user_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	CONSTRAINT "listing_access_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
ALTER TABLE "listing_access" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text collate "natural_order" NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL,
	"address_note" text,
	"timezone" text NOT NULL,
	"current_snapshot_id" uuid NOT NULL,
	"copied_from_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "listings_org_id_id_key" UNIQUE("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "listings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media_objects" (
	"key" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_objects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "additional_references" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"reference_shot_id" uuid NOT NULL,
	"media_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"transform" jsonb NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "additional_references" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reference_shots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"caption" text NOT NULL,
	"media_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"ignore_regions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sort_order" integer NOT NULL,
	"captured_by" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "reference_shots_listing_id_id_key" UNIQUE("listing_id","id")
);
--> statement-breakpoint
ALTER TABLE "reference_shots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reference_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"rooms" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reference_snapshots_listing_id_id_key" UNIQUE("listing_id","id")
);
--> statement-breakpoint
ALTER TABLE "reference_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"sort_order" integer NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "rooms_listing_id_id_key" UNIQUE("listing_id","id"),
	CONSTRAINT "rooms_type_check" CHECK ("rooms"."type" in ('bedroom', 'bathroom', 'kitchen', 'living', 'outdoor', 'other'))
);
--> statement-breakpoint
ALTER TABLE "rooms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"includes_problem_reports" boolean NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "report_shares_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "report_shares" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_fk" FOREIGN KEY ("org_id","actor_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_target_user_fk" FOREIGN KEY ("org_id","target_user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_jobs" ADD CONSTRAINT "copy_jobs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_jobs" ADD CONSTRAINT "copy_jobs_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_jobs" ADD CONSTRAINT "copy_jobs_snapshot_fk" FOREIGN KEY ("listing_id","snapshot_id") REFERENCES "public"."reference_snapshots"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_targets" ADD CONSTRAINT "copy_targets_created_listing_id_listings_id_fk" FOREIGN KEY ("created_listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_targets" ADD CONSTRAINT "copy_targets_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_targets" ADD CONSTRAINT "copy_targets_copy_job_fk" FOREIGN KEY ("listing_id","copy_job_id") REFERENCES "public"."copy_jobs"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_credentials" ADD CONSTRAINT "user_credentials_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_retake_request_id_retake_requests_id_fk" FOREIGN KEY ("retake_request_id") REFERENCES "public"."retake_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_media_key_media_objects_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media_objects"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_captured_by_users_id_fk" FOREIGN KEY ("captured_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_matched_reference_id_additional_references_id_fk" FOREIGN KEY ("matched_reference_id") REFERENCES "public"."additional_references"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_inspection_fk" FOREIGN KEY ("listing_id","inspection_id") REFERENCES "public"."inspections"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_room_check_fk" FOREIGN KEY ("listing_id","room_check_id") REFERENCES "public"."room_checks"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_photos" ADD CONSTRAINT "check_photos_shot_fk" FOREIGN KEY ("listing_id","reference_shot_id") REFERENCES "public"."reference_shots"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_check_photo_id_check_photos_id_fk" FOREIGN KEY ("check_photo_id") REFERENCES "public"."check_photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_media_key_media_objects_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media_objects"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_inspection_fk" FOREIGN KEY ("listing_id","inspection_id") REFERENCES "public"."inspections"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_room_fk" FOREIGN KEY ("listing_id","room_id") REFERENCES "public"."rooms"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_approved_by_users_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_snapshot_fk" FOREIGN KEY ("listing_id","snapshot_id") REFERENCES "public"."reference_snapshots"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retake_requests" ADD CONSTRAINT "retake_requests_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retake_requests" ADD CONSTRAINT "retake_requests_assigned_to_users_id_fk" FOREIGN KEY ("assigned_to") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retake_requests" ADD CONSTRAINT "retake_requests_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retake_requests" ADD CONSTRAINT "retake_requests_inspection_fk" FOREIGN KEY ("listing_id","inspection_id") REFERENCES "public"."inspections"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retake_requests" ADD CONSTRAINT "retake_requests_room_check_fk" FOREIGN KEY ("listing_id","room_check_id") REFERENCES "public"."room_checks"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_checks" ADD CONSTRAINT "room_checks_accepted_by_users_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_checks" ADD CONSTRAINT "room_checks_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_checks" ADD CONSTRAINT "room_checks_inspection_fk" FOREIGN KEY ("listing_id","inspection_id") REFERENCES "public"."inspections"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_checks" ADD CONSTRAINT "room_checks_room_fk" FOREIGN KEY ("listing_id","room_id") REFERENCES "public"."rooms"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_access" ADD CONSTRAINT "listing_access_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_access" ADD CONSTRAINT "listing_access_user_fk" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_copied_from_id_listings_id_fk" FOREIGN KEY ("copied_from_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_objects" ADD CONSTRAINT "media_objects_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "additional_references" ADD CONSTRAINT "additional_references_media_key_media_objects_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media_objects"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "additional_references" ADD CONSTRAINT "additional_references_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "additional_references" ADD CONSTRAINT "additional_references_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "additional_references" ADD CONSTRAINT "additional_references_shot_fk" FOREIGN KEY ("listing_id","reference_shot_id") REFERENCES "public"."reference_shots"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_shots" ADD CONSTRAINT "reference_shots_media_key_media_objects_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media_objects"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_shots" ADD CONSTRAINT "reference_shots_captured_by_users_id_fk" FOREIGN KEY ("captured_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_shots" ADD CONSTRAINT "reference_shots_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_shots" ADD CONSTRAINT "reference_shots_room_fk" FOREIGN KEY ("listing_id","room_id") REFERENCES "public"."rooms"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reference_snapshots" ADD CONSTRAINT "reference_snapshots_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_listing_fk" FOREIGN KEY ("org_id","listing_id") REFERENCES "public"."listings"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_inspection_fk" FOREIGN KEY ("listing_id","inspection_id") REFERENCES "public"."inspections"("listing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_key" ON "users" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "users_order_index" ON "users" USING btree ("org_id","display_name","id");--> statement-breakpoint
CREATE INDEX "audit_events_order_index" ON "audit_events" USING btree ("org_id","id");--> statement-breakpoint
CREATE INDEX "audit_events_action_index" ON "audit_events" USING btree ("org_id","action","id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expiry_index" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "findings_check_photo_index" ON "findings" USING btree ("check_photo_id");--> statement-breakpoint
CREATE INDEX "problem_reports_inspection_index" ON "problem_reports" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "inspections_history_index" ON "inspections" USING btree ("org_id","local_date","started_at","id");--> statement-breakpoint
CREATE INDEX "inspections_status_index" ON "inspections" USING btree ("org_id","status","local_date","started_at","id");--> statement-breakpoint
CREATE INDEX "inspections_listing_index" ON "inspections" USING btree ("listing_id","local_date","started_at","id","org_id");--> statement-breakpoint
CREATE INDEX "inspections_reporter_index" ON "inspections" USING btree ("reporter_id","local_date","started_at","id","org_id","listing_id");--> statement-breakpoint
CREATE INDEX "inspections_submitted_index" ON "inspections" USING btree ("org_id","local_date","listing_id") WHERE submitted_at is not null;--> statement-breakpoint
CREATE INDEX "inspections_flagged_index" ON "inspections" USING btree ("org_id","local_date","listing_id","ever_flagged_room_ids") WHERE submitted_at is not null and ever_flagged_room_ids <> '{}';--> statement-breakpoint
CREATE INDEX "inspections_unfinished_index" ON "inspections" USING btree ("org_id","status","listing_id") WHERE status <> 'approved' and discarded_at is null;--> statement-breakpoint
CREATE INDEX "inspections_review_queue_index" ON "inspections" USING btree ("org_id","submitted_at","id") WHERE status in ('submitted', 'needs_retake');--> statement-breakpoint
CREATE UNIQUE INDEX "retake_requests_open_key" ON "retake_requests" USING btree ("room_check_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "retake_requests_inspection_index" ON "retake_requests" USING btree ("inspection_id");--> statement-breakpoint
CREATE INDEX "retake_requests_inbox_index" ON "retake_requests" USING btree ("assigned_to","created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "listing_access_listing_index" ON "listing_access" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_name_key" ON "listings" USING btree ("org_id",lower("name")) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "listings_order_index" ON "listings" USING btree ("org_id","name","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "additional_references_shot_index" ON "additional_references" USING btree ("listing_id","reference_shot_id");--> statement-breakpoint
CREATE INDEX "report_shares_inspection_index" ON "report_shares" USING btree ("inspection_id");--> statement-breakpoint
CREATE POLICY "allow_select" ON "organizations" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (id = (select current_setting('app.org_id')::uuid));--> statement-breakpoint
CREATE POLICY "allow_update" ON "organizations" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') = 'admin'));--> statement-breakpoint
CREATE POLICY "allow_select" ON "users" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "users" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') = 'admin'));--> statement-breakpoint
CREATE POLICY "allow_update" ON "users" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.role') in ('manager', 'admin')) or (id = (select current_setting('app.user_id')::uuid) and role = 'reporter' and scope_all = (select current_setting('app.scope_all')::boolean))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "audit_events" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') = 'admin'));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "audit_events" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and actor_id = (select current_setting('app.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "allow_select" ON "copy_jobs" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "copy_jobs" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "copy_targets" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "copy_targets" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "password_reset_codes" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "password_reset_codes" AS PERMISSIVE FOR DELETE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "sessions" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "sessions" AS PERMISSIVE FOR DELETE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "user_credentials" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "user_credentials" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "user_credentials" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "user_credentials" AS PERMISSIVE FOR DELETE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "devices" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING ((org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin'))) or token = (select current_setting('app.device_token', true)));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "devices" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "devices" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (token = (select current_setting('app.device_token', true)));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "devices" AS PERMISSIVE FOR DELETE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') = 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "check_photos" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "check_photos" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "findings" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "problem_reports" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "problem_reports" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "problem_reports" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') = 'admin'));--> statement-breakpoint
CREATE POLICY "allow_select" ON "inspections" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "inspections" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (status <> 'approved' or (select current_setting('app.role') in ('manager', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "inspections" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid)))) WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (status <> 'approved' or (select current_setting('app.role') in ('manager', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "retake_requests" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "retake_requests" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "retake_requests" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "room_checks" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "room_checks" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "room_checks" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "listing_access" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (user_id = (select current_setting('app.user_id')::uuid) or (select current_setting('app.role') in ('manager', 'admin'))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "listing_access" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "listing_access" AS PERMISSIVE FOR DELETE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "listings" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "listings" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "listings" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "media_objects" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "media_objects" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "additional_references" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "additional_references" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "additional_references" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "reference_shots" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "reference_shots" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "reference_shots" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "reference_snapshots" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "reference_snapshots" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "rooms" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "rooms" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "rooms" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_select" ON "report_shares" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "report_shares" AS PERMISSIVE FOR INSERT TO "roomtrue_app" WITH CHECK (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));--> statement-breakpoint
CREATE POLICY "allow_update" ON "report_shares" AS PERMISSIVE FOR UPDATE TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and ((select current_setting('app.scope_all')::boolean) or listing_id in (select listing_id from listing_access where user_id = (select current_setting('app.user_id')::uuid))) and (select current_setting('app.role') in ('manager', 'admin')));