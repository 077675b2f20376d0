CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"pro_unlocked" boolean DEFAULT false NOT NULL,
	"cloud_expires_at" timestamp with time zone,
	"last_stamp" bigint,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"subject_hash" text NOT NULL,
	"kind" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attempts_subject_hash_kind_pk" PRIMARY KEY("subject_hash","kind")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"format" integer NOT NULL,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"type" text NOT NULL,
	"seen" text NOT NULL,
	"data" text NOT NULL,
	CONSTRAINT "records_account_id_type_id_pk" PRIMARY KEY("account_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stamp_ranges" (
	"account_id" uuid NOT NULL,
	"first_stamp" bigint NOT NULL,
	"last_stamp" bigint NOT NULL,
	CONSTRAINT "stamp_ranges_account_id_last_stamp_pk" PRIMARY KEY("account_id","last_stamp")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"access_hash" text NOT NULL,
	"predecessor_hash" text,
	"account_id" uuid NOT NULL,
	"sign_in_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tokens_access_hash_unique" UNIQUE("access_hash")
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_ranges" ADD CONSTRAINT "stamp_ranges_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "records_account_id_stamp_index" ON "records" USING btree ("account_id","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "tokens_account_id_index" ON "tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "tokens_expires_at_index" ON "tokens" USING btree ("expires_at");