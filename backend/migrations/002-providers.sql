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

-- `point` is the position as a unit vector, whose straight-line order is great-circle order.
CREATE TABLE provider_positions (
	provider_id uuid PRIMARY KEY REFERENCES provider_profiles,
	point cube NOT NULL,
	lat float8 NOT NULL,
	lng float8 NOT NULL,
	seen_at timestamptz NOT NULL
);
CREATE INDEX ON provider_positions USING gist (point);
