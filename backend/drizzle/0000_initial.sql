CREATE TYPE "public"."locale" AS ENUM('zh', 'en');--> statement-breakpoint
CREATE TYPE "public"."order_type" AS ENUM('customer', 'security', 'landscaping', 'cleaning', 'equipment', 'quality');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('dispatcher', 'field', 'steward', 'quality', 'manager', 'admin');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('system', 'light', 'dark');--> statement-breakpoint
CREATE TYPE "public"."contract_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."file_owner_type" AS ENUM('equipment', 'contract');--> statement-breakpoint
CREATE TYPE "public"."abnormal_type" AS ENUM('damaged', 'leak', 'dirty', 'safety', 'other');--> statement-breakpoint
CREATE TYPE "public"."item_outcome" AS ENUM('normal', 'abnormal');--> statement-breakpoint
CREATE TYPE "public"."route_frequency" AS ENUM('daily', 'weekly');--> statement-breakpoint
CREATE TYPE "public"."order_payment_state" AS ENUM('none', 'unpaid', 'paid');--> statement-breakpoint
CREATE TYPE "public"."order_priority" AS ENUM('low', 'normal', 'urgent');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending', 'assigned', 'in_progress', 'completed', 'closed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."qr_payment_status" AS ENUM('pending', 'paid', 'failed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."photo_owner_type" AS ENUM('order', 'inspectionResult');--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"token_key" text NOT NULL,
	"setup_code" text
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"last_order_number" bigint DEFAULT 0 NOT NULL,
	"open_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"account_key" text NOT NULL,
	"phone_key" text,
	"password_hash" text NOT NULL,
	"must_change_password" boolean DEFAULT true NOT NULL,
	"roles" "staff_role"[] NOT NULL,
	"trades" "order_type"[] DEFAULT '{}' NOT NULL,
	"property_ids" uuid[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"locale" "locale",
	"theme" "theme" DEFAULT 'system' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wrong_guesses" (
	"key" text PRIMARY KEY NOT NULL,
	"times" bigint[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"title" text NOT NULL,
	"counterparty" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"status" "contract_status" DEFAULT 'pending' NOT NULL,
	"creator_id" uuid NOT NULL,
	"creator_name" text NOT NULL,
	"approver_id" uuid NOT NULL,
	"approver_name" text NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"name" text NOT NULL,
	"model" text,
	"location" text,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"owner_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "attachments_by_owner" PRIMARY KEY("owner_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"owner_type" "file_owner_type",
	"title" text NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"file_key" text NOT NULL,
	"unnamed_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "inspection_results" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"route_name" text NOT NULL,
	"item_name" text NOT NULL,
	"outcome" "item_outcome" NOT NULL,
	"abnormal_type" "abnormal_type",
	"note" text,
	"photo_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"linked_order_id" uuid,
	"replaced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspection_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"name" text NOT NULL,
	"frequency" "route_frequency" NOT NULL,
	"weekday" integer,
	"assignee_id" uuid NOT NULL,
	"items" json NOT NULL,
	"active" boolean NOT NULL,
	"next_due_date" date
);
--> statement-breakpoint
CREATE TABLE "inspection_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"route_name" text NOT NULL,
	"items" json NOT NULL,
	"assignee_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"finished_late" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"action" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"assignee_id" uuid,
	"assignee_name" text,
	"changes" json,
	"attempted_action" text,
	"reason" text,
	"payment" json,
	"order_updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"search_text" text NOT NULL,
	"search_marks" bit(256) NOT NULL,
	"number" text NOT NULL,
	"type" "order_type" NOT NULL,
	"status" "order_status" NOT NULL,
	"priority" "order_priority" NOT NULL,
	"location" text NOT NULL,
	"description" text NOT NULL,
	"creator_id" uuid NOT NULL,
	"creator_name" text NOT NULL,
	"assignee_id" uuid,
	"assignee_name" text,
	"customer_name" text,
	"customer_unit" text,
	"customer_phone" text,
	"is_paid" boolean NOT NULL,
	"amount_cents" integer,
	"payment_status" "order_payment_state" NOT NULL,
	"result" text,
	"cancel_reason" text,
	"hold_reason" text,
	"equipment_id" uuid,
	"source_order_id" uuid,
	"inspection_result_id" uuid,
	"photos" json NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"first_dispatched_at" timestamp (3) with time zone,
	"dispatched_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"trade_no" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"property_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"qr_content" text,
	"status" "qr_payment_status" DEFAULT 'pending' NOT NULL,
	"needs_review" boolean DEFAULT false NOT NULL,
	"is_reversed" boolean DEFAULT false NOT NULL,
	"bank_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"close_at" timestamp (3) with time zone NOT NULL,
	"is_closed" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone,
	"vague_answers" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"owner_type" "photo_owner_type",
	"owner_id" uuid,
	"mime" text NOT NULL,
	"digest" text NOT NULL,
	"file_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"push_client_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"facts" json NOT NULL,
	"order_id" uuid,
	"contract_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"written_after" "pg_snapshot" DEFAULT pg_current_snapshot() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "missed_deadlines" (
	"order_id" uuid NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "missed_deadlines_once" PRIMARY KEY("order_id","due_at")
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"position" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "write_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_results" ADD CONSTRAINT "inspection_results_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_results" ADD CONSTRAINT "inspection_results_task_id_inspection_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."inspection_tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_results" ADD CONSTRAINT "inspection_results_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_routes" ADD CONSTRAINT "inspection_routes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_routes" ADD CONSTRAINT "inspection_routes_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_tasks" ADD CONSTRAINT "inspection_tasks_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_tasks" ADD CONSTRAINT "inspection_tasks_route_id_inspection_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."inspection_routes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_tasks" ADD CONSTRAINT "inspection_tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missed_deadlines" ADD CONSTRAINT "missed_deadlines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "properties_by_code" ON "properties" USING btree (lower("code"));--> statement-breakpoint
CREATE INDEX "sign_ins_live" ON "sign_ins" USING btree ("user_id") WHERE "sign_ins"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_by_account" ON "users" USING btree ("account_key");--> statement-breakpoint
CREATE UNIQUE INDEX "users_by_phone" ON "users" USING btree ("phone_key");--> statement-breakpoint
CREATE INDEX "users_by_revision" ON "users" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "users_by_property" ON "users" USING gin ("property_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "contracts_by_status" ON "contracts" USING btree ("property_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "equipment_by_name" ON "equipment" USING btree ("property_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "attachments_by_file" ON "attachments" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "files_unnamed" ON "files" USING btree ("unnamed_since") WHERE "files"."unnamed_since" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "inspection_results_standing" ON "inspection_results" USING btree ("task_id","item_id") WHERE not "inspection_results"."replaced";--> statement-breakpoint
CREATE INDEX "inspection_results_findings" ON "inspection_results" USING btree ("property_id","due_date","at","id") WHERE not "inspection_results"."replaced" and "inspection_results"."outcome" = 'abnormal';--> statement-breakpoint
CREATE INDEX "inspection_routes_by_property" ON "inspection_routes" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "inspection_routes_by_next_task" ON "inspection_routes" USING btree ("next_due_date");--> statement-breakpoint
CREATE UNIQUE INDEX "inspection_tasks_by_route" ON "inspection_tasks" USING btree ("route_id","due_date");--> statement-breakpoint
CREATE INDEX "inspection_tasks_by_day" ON "inspection_tasks" USING btree ("property_id","due_date");--> statement-breakpoint
CREATE INDEX "inspection_tasks_by_assignee" ON "inspection_tasks" USING btree ("assignee_id","due_date");--> statement-breakpoint
CREATE INDEX "inspection_tasks_unfinished" ON "inspection_tasks" USING btree ("assignee_id") WHERE "inspection_tasks"."finished_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "order_events_by_order" ON "order_events" USING btree ("order_id","revision");--> statement-breakpoint
CREATE INDEX "orders_by_arrival" ON "orders" USING btree ("property_id","received_at","id","created_at","due_at","status","search_marks");--> statement-breakpoint
CREATE INDEX "orders_by_type" ON "orders" USING btree ("property_id","type","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("property_id","status","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_priority" ON "orders" USING btree ("property_id","priority","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_assigneeid" ON "orders" USING btree ("property_id","assignee_id","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_creatorid" ON "orders" USING btree ("property_id","creator_id","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_paymentstatus" ON "orders" USING btree ("property_id","payment_status","received_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_creation" ON "orders" USING btree ("property_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_completion" ON "orders" USING btree ("property_id","completed_at") WHERE "orders"."completed_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_revision" ON "orders" USING btree ("property_id","revision");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("property_id","revision") WHERE "orders"."status" in ('pending', 'assigned', 'in_progress', 'completed');--> statement-breakpoint
CREATE INDEX "orders_unfinished" ON "orders" USING btree ("property_id","due_at") WHERE "orders"."status" in ('pending', 'assigned', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_by_id" ON "payments" USING btree ("id","attempt");--> statement-breakpoint
CREATE INDEX "payments_by_order" ON "payments" USING btree ("order_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_to_check" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "photos_unnamed" ON "photos" USING btree ("uploaded_at") WHERE "photos"."owner_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "devices_by_client" ON "devices" USING btree ("push_client_id") WHERE "devices"."active";--> statement-breakpoint
CREATE INDEX "devices_by_sign_in" ON "devices" USING btree ("sign_in_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_id" ON "messages" USING btree ("id");--> statement-breakpoint
CREATE INDEX "messages_by_reader" ON "messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "messages_by_transaction" ON "messages" USING btree ("user_id","written_in");--> statement-breakpoint
CREATE INDEX "messages_reminding" ON "messages" USING btree ("order_id","at") WHERE "messages"."kind" = 'remind';