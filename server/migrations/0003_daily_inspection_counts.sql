CREATE TABLE "daily_inspection_counts" (
	"org_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"submitted_count" integer NOT NULL,
	"flagged_count" integer NOT NULL,
	CONSTRAINT "daily_inspection_counts_org_id_local_date_pk" PRIMARY KEY("org_id","local_date")
);
--> statement-breakpoint
ALTER TABLE "daily_inspection_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "inspections_submitted_index";--> statement-breakpoint
ALTER TABLE "daily_inspection_counts" ADD CONSTRAINT "daily_inspection_counts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "allow_select" ON "daily_inspection_counts" AS PERMISSIVE FOR SELECT TO "roomtrue_app" USING (org_id = (select current_setting('app.org_id')::uuid) and (select current_setting('app.role') = 'admin'));