CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
-- Names match and sort whatever their letter case, accents and spacing.
CREATE FUNCTION folded(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(regexp_replace(normalize(words, NFD), '[\u0300-\u036f]', '', 'g'), '\s+', ' ', 'g'));
