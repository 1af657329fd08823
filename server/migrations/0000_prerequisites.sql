-- Roles belong to the cluster, so another database may have created or granted this one, even concurrently.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'roomtrue_app') THEN
    CREATE ROLE roomtrue_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  GRANT roomtrue_app TO CURRENT_USER;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;
--> statement-breakpoint
-- Every table has row-level security enabled, so the policies alone decide what the role can do.
GRANT USAGE ON SCHEMA public TO roomtrue_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO roomtrue_app;
--> statement-breakpoint
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');
--> statement-breakpoint
-- Lower-cases the text and removes its combining accents.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(normalize(lower(input COLLATE natural_order), NFD), '[\u0300-\u036f]', '', 'g');
