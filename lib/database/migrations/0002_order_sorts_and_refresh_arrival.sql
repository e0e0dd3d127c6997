ALTER TABLE "logins" ADD COLUMN "refresh_arrived_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "orders_by_patient" ON "orders" USING btree ("lab_id",folded("patient_ref"),"number");--> statement-breakpoint
CREATE INDEX "orders_by_total" ON "orders" USING btree ("lab_id","total","number");--> statement-breakpoint
UPDATE "logins" SET "refresh_arrived_at" = "refreshed_at";
