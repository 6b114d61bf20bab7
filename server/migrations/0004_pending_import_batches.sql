CREATE TABLE "pending_import_batches" (
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL,
	"exercises" json NOT NULL,
	"sessions" json NOT NULL,
	CONSTRAINT "pending_import_batches_import_id_batch_index_pk" PRIMARY KEY("import_id","batch_index")
);
--> statement-breakpoint
ALTER TABLE "pending_import_batches" ADD CONSTRAINT "pending_import_batches_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;