-- One row for each attempt, stored before the payment service hears of it under this id.
CREATE TABLE payments (
	id text PRIMARY KEY,
	request_id uuid NOT NULL REFERENCES service_requests,
	state text NOT NULL CHECK (state IN ('open', 'succeeded', 'failed')),
	amount integer NOT NULL,
	currency text NOT NULL,
	card_ref text,
	remember_card boolean NOT NULL,
	checkout_url text,
	error text,
	created_at timestamptz NOT NULL,
	submitted_at timestamptz NOT NULL
);
CREATE INDEX ON payments (request_id, created_at);
CREATE UNIQUE INDEX one_open_payment_per_request ON payments (request_id) WHERE state = 'open';

-- `service_id` is replaced only after the payment service has said that it failed.
CREATE TABLE refunds (
	payment_id text PRIMARY KEY REFERENCES payments,
	request_id uuid NOT NULL REFERENCES service_requests,
	service_id text NOT NULL UNIQUE,
	state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'succeeded')),
	failures integer NOT NULL DEFAULT 0,
	-- Those of the failures that were refusals, rather than calls with no answer.
	refusals integer NOT NULL DEFAULT 0,
	error text,
	created_at timestamptz NOT NULL DEFAULT now(),
	settled_at timestamptz
);
CREATE INDEX ON refunds (request_id);

-- Entries are never edited: a refund after completion adds a reversal.
CREATE TABLE wallet_entries (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	provider_id uuid NOT NULL REFERENCES provider_profiles,
	request_id uuid NOT NULL REFERENCES service_requests,
	kind text NOT NULL CHECK (kind IN ('earning', 'reversal')),
	amount integer NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now(),
	reverses text GENERATED ALWAYS AS (CASE kind WHEN 'reversal' THEN 'earning' END) STORED,
	UNIQUE (request_id, kind),
	FOREIGN KEY (request_id, reverses) REFERENCES wallet_entries (request_id, kind),
	CHECK (CASE kind WHEN 'earning' THEN amount >= 0 ELSE amount <= 0 END)
);
CREATE INDEX ON wallet_entries (provider_id, id) INCLUDE (amount);

CREATE FUNCTION refuse_wallet_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE 'Wallet entries are never edited: add a reversal.' USING ERRCODE = 'restrict_violation';
END $$;
CREATE TRIGGER refuse_wallet_edit BEFORE UPDATE OR DELETE ON wallet_entries FOR EACH ROW
	EXECUTE FUNCTION refuse_wallet_edit();
