CREATE TYPE "public"."pricing_unit" AS ENUM('tooth', 'arch', 'item');--> statement-breakpoint
CREATE TYPE "public"."entry_kind" AS ENUM('receivable', 'payable');--> statement-breakpoint
CREATE TYPE "public"."paper_size" AS ENUM('A4', 'LETTER');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('stage_changed', 'comment', 'due_soon', 'overdue', 'scan_received', 'payment_due', 'new_order', 'assigned', 'on_hold', 'ready', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."order_source" AS ENUM('manual', 'scanner');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('received', 'in_production', 'on_hold', 'ready', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'technician', 'client');--> statement-breakpoint
CREATE TYPE "public"."scan_state" AS ENUM('pending', 'converted', 'discarded');--> statement-breakpoint
CREATE TYPE "public"."settlement_kind" AS ENUM('payment', 'refund', 'credit_note', 'write_off', 'opening_credit', 'recharge');--> statement-breakpoint
CREATE TYPE "public"."way_to_pay" AS ENUM('transfer', 'card', 'cash', 'cheque', 'other');--> statement-breakpoint
CREATE TYPE "public"."mailing_state" AS ENUM('queued', 'sent', 'delayed', 'refused');--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid,
	"comment_id" uuid,
	"scan_id" uuid,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"file_key" text NOT NULL,
	"photo" boolean DEFAULT false NOT NULL,
	"thumbnail_key" text,
	"viewing_key" text,
	"from_clinic" boolean DEFAULT false NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "client_prices" (
	"lab_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	CONSTRAINT "client_prices_client_id_service_id_pk" PRIMARY KEY("client_id","service_id"),
	CONSTRAINT "client_prices_price" CHECK ("client_prices"."price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"priced_per" "pricing_unit" DEFAULT 'tooth' NOT NULL,
	"lead_days" integer NOT NULL,
	"stage_ids" uuid[] NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "services_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "services_price" CHECK ("services"."price" >= 0),
	CONSTRAINT "services_lead_days" CHECK ("services"."lead_days" between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "stages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"default_assignee_id" uuid,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "stages_in_lab" UNIQUE("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"clinic_name" text NOT NULL,
	"contact_name" text DEFAULT '' NOT NULL,
	"email" text,
	"phone" text,
	"address" text,
	"tax_id" text,
	"preferences" text,
	"credit_limit" numeric(12, 2),
	"terms_days" integer DEFAULT 30 NOT NULL,
	"discount_percent" numeric(5, 2) DEFAULT 0 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "clients_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "clients_discount" CHECK ("clients"."discount_percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "order_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"internal" boolean NOT NULL,
	"topic" text,
	"draft_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_comments_in_lab" UNIQUE("lab_id","id")
);
--> statement-breakpoint
CREATE TABLE "entry_edits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "finance_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"kind" "entry_kind" NOT NULL,
	"number" integer,
	"counterparty" text NOT NULL,
	"client_id" uuid,
	"order_id" uuid,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"paid" numeric(12, 2) DEFAULT '0.00' NOT NULL,
	"last_paid_on" date,
	"status" text GENERATED ALWAYS AS (case when voided_at is not null then 'void' when paid = 0 then 'open' when paid < amount then 'partial' else 'paid' end) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (folded(description || ' ' || category || case when client_id is null then ' ' || counterparty else '' end)) STORED NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"opening" boolean DEFAULT false NOT NULL,
	"monthly_id" uuid,
	"monthly_index" integer,
	"voided_at" timestamp (3) with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "finance_entries_one_per_order" UNIQUE("order_id"),
	CONSTRAINT "finance_entries_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "finance_entries_number" UNIQUE("lab_id","number"),
	CONSTRAINT "finance_entries_one_per_month" UNIQUE("monthly_id","monthly_index"),
	CONSTRAINT "finance_entries_paid" CHECK ("finance_entries"."amount" > 0 and "finance_entries"."paid" between 0 and "finance_entries"."amount"),
	CONSTRAINT "finance_entries_void_holds_nothing" CHECK ("finance_entries"."voided_at" is null or "finance_entries"."paid" = 0),
	CONSTRAINT "finance_entries_payable_has_no_client" CHECK ("finance_entries"."kind" = 'receivable' or "finance_entries"."client_id" is null)
);
--> statement-breakpoint
CREATE TABLE "monthly_payables" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"counterparty" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"first_due_date" date NOT NULL,
	"months_made" integer NOT NULL,
	"next_due_date" date NOT NULL,
	"stopped_at" timestamp (3) with time zone,
	CONSTRAINT "monthly_payables_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "monthly_payables_amount" CHECK ("monthly_payables"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "import_marks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"series" text NOT NULL,
	"marks" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intake_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "intake_keys_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "lab_counters" (
	"lab_id" uuid NOT NULL,
	"series" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "lab_counters_lab_id_series_pk" PRIMARY KEY("lab_id","series")
);
--> statement-breakpoint
CREATE TABLE "labs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"working_days" integer[] NOT NULL,
	"time_zone" text NOT NULL,
	"closed_dates" date[] DEFAULT '{}' NOT NULL,
	"address" text,
	"tax_id" text,
	"tax_note" text,
	"payment_instructions" text,
	"device_statement" text,
	"paper_size" "paper_size" DEFAULT 'A4' NOT NULL,
	"logo_key" text,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "labs_work_some_day" CHECK (cardinality("labs"."working_days") > 0)
);
--> statement-breakpoint
CREATE TABLE "order_materials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"material" text NOT NULL,
	"lot" text NOT NULL,
	"by_member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hearing_choices" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"every_move" boolean NOT NULL,
	"channels" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"order_id" uuid,
	"entry_id" uuid,
	"type" "notification_kind" NOT NULL,
	"text" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "morning_rounds" (
	"lab_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"login_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_devices_token" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "order_history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"note" text,
	"about_member_id" uuid,
	"by_member_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"service_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"teeth" integer[] NOT NULL,
	"shade" text,
	"unit_price" numeric(12, 2) NOT NULL,
	CONSTRAINT "order_lines_qty" CHECK ("order_lines"."qty" between 1 and 32),
	CONSTRAINT "order_lines_price" CHECK ("order_lines"."unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"patient_ref" text NOT NULL,
	"status" "order_status" DEFAULT 'received' NOT NULL,
	"stage_id" uuid,
	"route" uuid[] NOT NULL,
	"assignee_id" uuid,
	"due_date" date NOT NULL,
	"total" numeric(12, 2) NOT NULL,
	"units" integer NOT NULL,
	"source" "order_source" DEFAULT 'manual' NOT NULL,
	"notes" text,
	"rush" boolean DEFAULT false NOT NULL,
	"dentist" text,
	"tray" text,
	"appointment_date" date,
	"hold_reason" text,
	"status_before_hold" "order_status",
	"try_in_return_date" date,
	"try_in_answer" text,
	"parent_id" uuid,
	"parent_link" text,
	"first_received_at" timestamp (3) with time zone,
	"remake_reason" text,
	"remake_fault" text,
	"charge_percent" numeric(5, 2),
	"before_move" jsonb,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"ready_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "orders_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "orders_number" UNIQUE("lab_id","number"),
	CONSTRAINT "orders_total" CHECK ("orders"."total" >= 0),
	CONSTRAINT "orders_stage_fits_status" CHECK ("orders"."status" = 'on_hold' or ("orders"."status" = 'in_production') = ("orders"."stage_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "stage_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"from_stage_id" uuid,
	"to_stage_id" uuid NOT NULL,
	"by_member_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"left_at" timestamp (3) with time zone,
	"finished_by" uuid,
	"units" integer
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"last_lab_id" uuid,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"code" text NOT NULL,
	"role" "member_role" NOT NULL,
	"client_id" uuid,
	"email" text,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "invites_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"user_agent" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "logins_refresh" UNIQUE("refresh_hash"),
	CONSTRAINT "logins_previous_refresh" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"user_id" uuid,
	"role" "member_role" NOT NULL,
	"client_id" uuid,
	"display_name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "members_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "members_once_per_lab" UNIQUE("user_id","lab_id"),
	CONSTRAINT "members_client_role" CHECK (("members"."role" = 'client') = ("members"."client_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "remembered_replies" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"sealed_body" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "remembered_replies_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "incoming_scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"scanner_clinic_id" text,
	"patient_ref" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"state" "scan_state" DEFAULT 'pending' NOT NULL,
	"picked_client_id" uuid,
	"order_id" uuid,
	CONSTRAINT "incoming_scans_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "incoming_scans_external_id" UNIQUE("lab_id","external_id"),
	CONSTRAINT "incoming_scans_converted" CHECK (("incoming_scans"."state" = 'converted') = ("incoming_scans"."order_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "scanner_accounts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"sealed_key" text,
	"since" timestamp (3) with time zone NOT NULL,
	"next_poll_at" timestamp (3) with time zone NOT NULL,
	"checking" boolean DEFAULT false NOT NULL,
	"last_good_poll_at" timestamp (3) with time zone,
	"last_error" text,
	"last_error_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "scanner_clinics" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"scanner_clinic_id" text NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "scanner_clinics_id" UNIQUE("lab_id","scanner_clinic_id")
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"settlement_id" uuid NOT NULL,
	"entry_id" uuid,
	"refund_id" uuid,
	"amount" numeric(12, 2) NOT NULL,
	"date" date NOT NULL,
	"released_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "allocations_amount" CHECK ("allocations"."amount" > 0),
	CONSTRAINT "allocations_one_target" CHECK (num_nonnulls("allocations"."entry_id", "allocations"."refund_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"kind" "settlement_kind" NOT NULL,
	"side" "entry_kind" NOT NULL,
	"client_id" uuid,
	"counterparty" text NOT NULL,
	"entry_id" uuid,
	"amount" numeric(12, 2) NOT NULL,
	"unapplied" numeric(12, 2) NOT NULL,
	"date" date NOT NULL,
	"method" "way_to_pay",
	"reference" text,
	"reason" text,
	"reversed_at" timestamp (3) with time zone,
	"reversed_by" uuid,
	"reversal_reason" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlements_in_lab" UNIQUE("lab_id","id"),
	CONSTRAINT "settlements_amount" CHECK ("settlements"."amount" > 0 and "settlements"."unapplied" between 0 and "settlements"."amount"),
	CONSTRAINT "settlements_credit" CHECK ("settlements"."unapplied" = 0 or ("settlements"."reversed_at" is null and "settlements"."kind" <> 'refund')),
	CONSTRAINT "settlements_reversal_says_why" CHECK (("settlements"."reversed_at" is null) = ("settlements"."reversal_reason" is null)),
	CONSTRAINT "settlements_reduction_has_entry" CHECK ("settlements"."kind" not in ('credit_note', 'write_off') or "settlements"."entry_id" is not null),
	CONSTRAINT "settlements_payable_side" CHECK ("settlements"."side" = 'receivable' or ("settlements"."client_id" is null and "settlements"."kind" in ('payment', 'refund')))
);
--> statement-breakpoint
CREATE TABLE "statement_mailings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"state" "mailing_state" NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "statement_mailings_once" UNIQUE("lab_id","first_day","client_id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_comment" FOREIGN KEY ("lab_id","comment_id") REFERENCES "public"."order_comments"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_scan" FOREIGN KEY ("lab_id","scan_id") REFERENCES "public"."incoming_scans"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploader" FOREIGN KEY ("lab_id","uploaded_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_prices" ADD CONSTRAINT "client_prices_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_prices" ADD CONSTRAINT "client_prices_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_prices" ADD CONSTRAINT "client_prices_service" FOREIGN KEY ("lab_id","service_id") REFERENCES "public"."services"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stages" ADD CONSTRAINT "stages_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stages" ADD CONSTRAINT "stages_default_assignee" FOREIGN KEY ("lab_id","default_assignee_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_comments" ADD CONSTRAINT "order_comments_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_comments" ADD CONSTRAINT "order_comments_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_comments" ADD CONSTRAINT "order_comments_author" FOREIGN KEY ("lab_id","author_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_edits" ADD CONSTRAINT "entry_edits_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_edits" ADD CONSTRAINT "entry_edits_entry" FOREIGN KEY ("lab_id","entry_id") REFERENCES "public"."finance_entries"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_edits" ADD CONSTRAINT "entry_edits_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_monthly" FOREIGN KEY ("lab_id","monthly_id") REFERENCES "public"."monthly_payables"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_voider" FOREIGN KEY ("lab_id","voided_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finance_entries" ADD CONSTRAINT "finance_entries_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_payables" ADD CONSTRAINT "monthly_payables_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_marks" ADD CONSTRAINT "import_marks_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_keys" ADD CONSTRAINT "intake_keys_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intake_keys" ADD CONSTRAINT "intake_keys_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_counters" ADD CONSTRAINT "lab_counters_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_materials" ADD CONSTRAINT "order_materials_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_materials" ADD CONSTRAINT "order_materials_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_materials" ADD CONSTRAINT "order_materials_recorder" FOREIGN KEY ("lab_id","by_member_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hearing_choices" ADD CONSTRAINT "hearing_choices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_notifications" ADD CONSTRAINT "member_notifications_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_notifications" ADD CONSTRAINT "member_notifications_entry" FOREIGN KEY ("lab_id","entry_id") REFERENCES "public"."finance_entries"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_notifications" ADD CONSTRAINT "member_notifications_member" FOREIGN KEY ("lab_id","member_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_notifications" ADD CONSTRAINT "member_notifications_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "morning_rounds" ADD CONSTRAINT "morning_rounds_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_subject" FOREIGN KEY ("lab_id","about_member_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_actor" FOREIGN KEY ("lab_id","by_member_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_service" FOREIGN KEY ("lab_id","service_id") REFERENCES "public"."services"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_stage" FOREIGN KEY ("lab_id","stage_id") REFERENCES "public"."stages"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_assignee" FOREIGN KEY ("lab_id","assignee_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_parent" FOREIGN KEY ("lab_id","parent_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_stage" FOREIGN KEY ("lab_id","to_stage_id") REFERENCES "public"."stages"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_events" ADD CONSTRAINT "stage_events_mover" FOREIGN KEY ("lab_id","by_member_id") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user" FOREIGN KEY ("lab_id","used_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incoming_scans" ADD CONSTRAINT "incoming_scans_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incoming_scans" ADD CONSTRAINT "incoming_scans_client" FOREIGN KEY ("lab_id","picked_client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incoming_scans" ADD CONSTRAINT "incoming_scans_order" FOREIGN KEY ("lab_id","order_id") REFERENCES "public"."orders"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scanner_accounts" ADD CONSTRAINT "scanner_accounts_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scanner_clinics" ADD CONSTRAINT "scanner_clinics_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scanner_clinics" ADD CONSTRAINT "scanner_clinics_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_settlement" FOREIGN KEY ("lab_id","settlement_id") REFERENCES "public"."settlements"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_entry" FOREIGN KEY ("lab_id","entry_id") REFERENCES "public"."finance_entries"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_refund" FOREIGN KEY ("lab_id","refund_id") REFERENCES "public"."settlements"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_entry" FOREIGN KEY ("lab_id","entry_id") REFERENCES "public"."finance_entries"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_maker" FOREIGN KEY ("lab_id","created_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_reverser" FOREIGN KEY ("lab_id","reversed_by") REFERENCES "public"."members"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_mailings" ADD CONSTRAINT "statement_mailings_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_mailings" ADD CONSTRAINT "statement_mailings_client" FOREIGN KEY ("lab_id","client_id") REFERENCES "public"."clients"("lab_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_by_order" ON "attachments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "attachments_by_scan" ON "attachments" USING btree ("scan_id");--> statement-breakpoint
CREATE INDEX "attachments_by_key" ON "attachments" USING btree ("file_key");--> statement-breakpoint
CREATE UNIQUE INDEX "services_name" ON "services" USING btree ("lab_id",folded("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "stages_name" ON "stages" USING btree ("lab_id",folded("name")) WHERE "stages"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "clients_name" ON "clients" USING btree ("lab_id",folded("clinic_name"));--> statement-breakpoint
CREATE INDEX "order_comments_by_order" ON "order_comments" USING btree ("order_id","id");--> statement-breakpoint
CREATE INDEX "entry_edits_by_entry" ON "entry_edits" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "finance_entries_unpaid" ON "finance_entries" USING btree ("lab_id","kind","due_date","id") WHERE "finance_entries"."status" in ('open', 'partial');--> statement-breakpoint
CREATE INDEX "finance_entries_unpaid_by_client" ON "finance_entries" USING btree ("client_id","due_date") WHERE "finance_entries"."status" in ('open', 'partial');--> statement-breakpoint
CREATE INDEX "finance_entries_by_issue" ON "finance_entries" USING btree ("lab_id","issue_date","id");--> statement-breakpoint
CREATE INDEX "finance_entries_earning" ON "finance_entries" USING btree ("lab_id","issue_date","order_id","client_id","amount") WHERE "finance_entries"."kind" = 'receivable' and "finance_entries"."voided_at" is null and not "finance_entries"."opening";--> statement-breakpoint
CREATE INDEX "finance_entries_by_amount" ON "finance_entries" USING btree ("lab_id","kind","amount","id");--> statement-breakpoint
CREATE INDEX "finance_entries_by_due" ON "finance_entries" USING btree ("lab_id","kind","due_date","id");--> statement-breakpoint
CREATE INDEX "finance_entries_by_last_paid" ON "finance_entries" USING btree ("lab_id","last_paid_on","issue_date");--> statement-breakpoint
CREATE INDEX "finance_entries_by_client" ON "finance_entries" USING btree ("client_id","issue_date");--> statement-breakpoint
CREATE INDEX "finance_entries_search" ON "finance_entries" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "finance_entries_by_hand" ON "finance_entries" USING btree ("lab_id","kind","id") WHERE "finance_entries"."order_id" is null;--> statement-breakpoint
CREATE INDEX "import_marks_by_lab" ON "import_marks" USING btree ("lab_id","series");--> statement-breakpoint
CREATE UNIQUE INDEX "order_materials_once" ON "order_materials" USING btree ("order_id",lower("material"),lower("lot"));--> statement-breakpoint
CREATE INDEX "order_materials_by_age" ON "order_materials" USING btree ("lab_id","id");--> statement-breakpoint
CREATE INDEX "order_materials_search" ON "order_materials" USING gin ("lot" gin_trgm_ops,"material" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "member_notifications_by_order" ON "member_notifications" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "member_notifications_by_member" ON "member_notifications" USING btree ("member_id","id");--> statement-breakpoint
CREATE INDEX "member_notifications_unread" ON "member_notifications" USING btree ("member_id","id") WHERE not "member_notifications"."read";--> statement-breakpoint
CREATE INDEX "member_notifications_reminders" ON "member_notifications" USING btree ("lab_id","type") WHERE "member_notifications"."type" in ('overdue', 'due_soon');--> statement-breakpoint
CREATE INDEX "member_notifications_by_entry" ON "member_notifications" USING btree ("entry_id") WHERE "member_notifications"."entry_id" is not null;--> statement-breakpoint
CREATE INDEX "order_history_by_order" ON "order_history" USING btree ("order_id","at");--> statement-breakpoint
CREATE INDEX "order_lines_by_order" ON "order_lines" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "order_lines_for_reports" ON "order_lines" USING btree ("lab_id","order_id","service_id","qty","unit_price");--> statement-breakpoint
CREATE INDEX "orders_by_client" ON "orders" USING btree ("client_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_due_date" ON "orders" USING btree ("lab_id","due_date","number");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("lab_id","due_date","number") WHERE "orders"."status" not in ('delivered', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_patient_search" ON "orders" USING gin ("patient_ref" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "orders_by_tray" ON "orders" USING btree ("lab_id",lower("tray")) WHERE "orders"."status" not in ('delivered', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_sifted" ON "orders" USING btree ("lab_id","number","due_date","status","source","assignee_id");--> statement-breakpoint
CREATE INDEX "orders_by_finish" ON "orders" USING btree ("lab_id","ready_at","created_at","due_date","status","id","first_received_at") WHERE "orders"."ready_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_remakes" ON "orders" USING btree ("lab_id","created_at") WHERE "orders"."parent_link" = 'remake';--> statement-breakpoint
CREATE INDEX "orders_by_parent" ON "orders" USING btree ("parent_id") WHERE "orders"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "stage_events_by_order" ON "stage_events" USING btree ("order_id","at");--> statement-breakpoint
CREATE INDEX "stage_events_by_end" ON "stage_events" USING btree ("lab_id","left_at","at","to_stage_id","finished_by","units");--> statement-breakpoint
CREATE UNIQUE INDEX "stage_events_one_open" ON "stage_events" USING btree ("order_id") WHERE "stage_events"."left_at" is null;--> statement-breakpoint
CREATE INDEX "invites_lab" ON "invites" USING btree ("lab_id","id");--> statement-breakpoint
CREATE INDEX "logins_member" ON "logins" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "incoming_scans_by_state" ON "incoming_scans" USING btree ("lab_id","state","id");--> statement-breakpoint
CREATE INDEX "incoming_scans_by_order" ON "incoming_scans" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "scanner_accounts_linked" ON "scanner_accounts" USING btree ("lab_id") WHERE "scanner_accounts"."sealed_key" is not null;--> statement-breakpoint
CREATE INDEX "allocations_by_settlement" ON "allocations" USING btree ("settlement_id");--> statement-breakpoint
CREATE INDEX "allocations_by_entry" ON "allocations" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "allocations_by_refund" ON "allocations" USING btree ("refund_id") WHERE "allocations"."refund_id" is not null;--> statement-breakpoint
CREATE INDEX "settlements_by_date" ON "settlements" USING btree ("lab_id","date","id");--> statement-breakpoint
CREATE INDEX "settlements_by_kind" ON "settlements" USING btree ("lab_id","kind","date");--> statement-breakpoint
CREATE INDEX "settlements_by_client" ON "settlements" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "settlements_by_entry" ON "settlements" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "settlements_with_credit" ON "settlements" USING btree ("lab_id","client_id") WHERE "settlements"."unapplied" > 0;