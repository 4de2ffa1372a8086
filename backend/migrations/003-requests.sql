CREATE TABLE incidents (
	id uuid PRIMARY KEY,
	customer_id uuid NOT NULL REFERENCES users,
	vehicle_id uuid NOT NULL REFERENCES vehicles,
	problem_type text NOT NULL,
	note text,
	lat float8 NOT NULL,
	lng float8 NOT NULL,
	address text NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE service_requests (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	-- The order of lists, and their cursor.
	serial bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
	incident_id uuid NOT NULL REFERENCES incidents,
	customer_id uuid NOT NULL REFERENCES users,
	provider_id uuid NOT NULL REFERENCES provider_profiles,
	-- The terms and the vehicle as they were when the customer agreed.
	price integer NOT NULL CHECK (price > 0),
	commission integer NOT NULL CHECK (commission >= 0),
	provider_net integer NOT NULL CHECK (provider_net >= 0),
	currency text NOT NULL,
	vehicle jsonb NOT NULL,
	-- The incident's note, which it follows only while the request awaits payment.
	note text,
	status text NOT NULL DEFAULT 'awaiting_payment' CHECK (status IN (
		'awaiting_payment', 'paid', 'received', 'accepted', 'refused', 'expired',
		'arrived', 'completed', 'cancelled', 'refunded'
	)),
	payment_ref text,
	refusal_reason text,
	cancel_reason text,
	answer_by timestamptz,
	created_at timestamptz NOT NULL DEFAULT now(),
	paid_at timestamptz,
	received_at timestamptz,
	accepted_at timestamptz,
	refused_at timestamptz,
	expired_at timestamptz,
	arrived_at timestamptz,
	completed_at timestamptz,
	cancelled_at timestamptz,
	refunded_at timestamptz,
	CHECK (commission + provider_net = price),
	CHECK (paid_at IS NULL OR payment_ref IS NOT NULL)
);
CREATE INDEX ON service_requests (customer_id, serial);
CREATE INDEX ON service_requests (provider_id, serial);
CREATE INDEX ON service_requests (incident_id);
CREATE INDEX ON service_requests (provider_id) WHERE status IN ('paid', 'received');
CREATE UNIQUE INDEX one_job_per_provider ON service_requests (provider_id)
	WHERE status IN ('accepted', 'arrived');
CREATE UNIQUE INDEX one_open_request_per_incident ON service_requests (incident_id)
	WHERE status IN ('awaiting_payment', 'paid', 'received', 'accepted', 'arrived');

CREATE FUNCTION mark_provider_busy() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE provider_profiles SET busy = NEW.status IN ('accepted', 'arrived')
	WHERE user_id = NEW.provider_id;
	RETURN NULL;
END $$;
CREATE TRIGGER mark_provider_busy AFTER UPDATE OF status ON service_requests FOR EACH ROW
	WHEN ((OLD.status IN ('accepted', 'arrived')) <> (NEW.status IN ('accepted', 'arrived')))
	EXECUTE FUNCTION mark_provider_busy();

-- Every move with its actor. No status is reached twice.
CREATE TABLE request_moves (
	request_id uuid NOT NULL REFERENCES service_requests,
	status text NOT NULL,
	serial bigint GENERATED ALWAYS AS IDENTITY,
	actor text NOT NULL CHECK (actor IN ('customer', 'provider', 'operator', 'system')),
	actor_id uuid,
	created_at timestamptz NOT NULL,
	PRIMARY KEY (request_id, status)
);

CREATE TABLE ratings (
	request_id uuid PRIMARY KEY REFERENCES service_requests,
	stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
	comment text,
	created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE notifications (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES users,
	kind text NOT NULL,
	request_id uuid NOT NULL REFERENCES service_requests,
	sent_at timestamptz NOT NULL DEFAULT now(),
	read_at timestamptz,
	-- When to text it, if it is still unread. Null once a job has taken that over.
	text_due_at timestamptz,
	texted_at timestamptz
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (sent_at) WHERE read_at IS NULL;
CREATE INDEX ON notifications (text_due_at) WHERE text_due_at IS NOT NULL AND read_at IS NULL;
