-- Both extensions are trusted: the database's owner can create them without being a superuser.
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint

-- Folds case and accents. IMMUTABLE allows its use in generated columns.
CREATE FUNCTION to_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, value));--> statement-breakpoint

-- Returns the LIKE pattern that matches search text containing `word`.
CREATE FUNCTION to_search_pattern(word text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || regexp_replace(to_search_text(word), '[\\%_]', '\\\&', 'g') || '%';
