CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE provider_profiles (
	user_id uuid PRIMARY KEY REFERENCES users,
	business_name text NOT NULL,
	kind text NOT NULL CHECK (kind IN ('tow', 'mechanic', 'both')),
	vehicle_types text[] NOT NULL,
	base_lat float8 NOT NULL,
	base_lng float8 NOT NULL,
	status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'suspended')),
	status_reason text,
	available boolean NOT NULL DEFAULT false,
	-- Holds an accepted or arrived job. A trigger on service_requests keeps it.
	busy boolean NOT NULL DEFAULT false,
	listed boolean GENERATED ALWAYS AS (status = 'approved' AND available AND NOT busy) STORED,
	rating_sum integer NOT NULL DEFAULT 0,
	rating_count integer NOT NULL DEFAULT 0,
	rating_avg float8 GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 2)) STORED,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE price_items (
	provider_id uuid NOT NULL REFERENCES provider_profiles,
	problem_type text NOT NULL
		CHECK (problem_type IN ('accident', 'brakes_clutch', 'fuel', 'towing', 'flat_tyre', 'other')),
	amount integer NOT NULL CHECK (amount > 0),
	currency text NOT NULL,
	PRIMARY KEY (provider_id, problem_type)
);

-- What search needs to know of a provider, apart from where they are. `summary` is the part of
-- their row in the list that every search shows alike, as JSON without the braces.
CREATE VIEW provider_offers AS
SELECT user_id AS provider_id, listed, vehicle_types, prices,
	trim(row_to_json(shown)::text, '{}') AS summary
FROM provider_profiles,
	LATERAL (
		SELECT jsonb_object_agg(problem_type, amount) AS prices, min(currency) AS currency
		FROM price_items WHERE provider_id = user_id
	) priced,
	LATERAL (
		SELECT user_id AS id, business_name AS "businessName", kind, currency,
			rating_avg AS "ratingAvg", rating_count AS "ratingCount"
	) shown;

-- One row for each profile, from which search answers without a join. The position is null
-- until first reported. The columns from `listed` on are a copy of provider_offers.
CREATE TABLE provider_positions (
	provider_id uuid PRIMARY KEY REFERENCES provider_profiles,
	seen_at timestamptz,
	lat float8,
	lng float8,
	-- The position as a unit vector, whose straight-line order is great-circle order.
	point cube,
	listed boolean NOT NULL,
	vehicle_types text[] NOT NULL,
	prices jsonb,
	summary text NOT NULL
)
-- Every row is rewritten twice a minute, so leave room beside it and clean up early.
WITH (fillfactor = 80, autovacuum_vacuum_scale_factor = 0.05);
CREATE INDEX ON provider_positions USING gist (point) WHERE listed;

-- Whoever changes a provider's prices must hold the lock on the profile, as updating it does.
CREATE FUNCTION copy_provider_offer() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	changed uuid := to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0];
BEGIN
	INSERT INTO provider_positions (provider_id, listed, vehicle_types, prices, summary)
	SELECT * FROM provider_offers WHERE provider_id = changed
	ON CONFLICT (provider_id) DO UPDATE SET listed = excluded.listed,
		vehicle_types = excluded.vehicle_types, prices = excluded.prices, summary = excluded.summary;
	RETURN NULL;
END $$;
CREATE TRIGGER copy_provider_offer
	AFTER INSERT OR UPDATE OF business_name, kind, vehicle_types, rating_sum, rating_count
	ON provider_profiles
	FOR EACH ROW EXECUTE FUNCTION copy_provider_offer('user_id');
CREATE TRIGGER copy_provider_offer AFTER INSERT OR UPDATE OR DELETE ON price_items
	FOR EACH ROW EXECUTE FUNCTION copy_provider_offer('provider_id');

-- This changes twice in every job, and needs none of the rest worked out again.
CREATE FUNCTION copy_provider_listed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE provider_positions SET listed = NEW.listed WHERE provider_id = NEW.user_id;
	RETURN NULL;
END $$;
CREATE TRIGGER copy_provider_listed AFTER UPDATE ON provider_profiles FOR EACH ROW
	WHEN (OLD.listed <> NEW.listed) EXECUTE FUNCTION copy_provider_listed();
