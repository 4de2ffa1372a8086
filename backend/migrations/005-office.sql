CREATE TABLE cases (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	request_id uuid NOT NULL REFERENCES service_requests,
	kind text NOT NULL CHECK (kind IN ('cancellation', 'dispute', 'refund_failed', 'stuck')),
	-- Null when the server opened it.
	opened_by uuid REFERENCES users,
	reason text,
	note text,
	created_at timestamptz NOT NULL DEFAULT now(),
	closed_at timestamptz
);
CREATE INDEX ON cases (request_id);
CREATE UNIQUE INDEX one_open_case_per_cause ON cases (request_id, kind, opened_by)
	NULLS NOT DISTINCT WHERE closed_at IS NULL;
CREATE INDEX ON cases (id) WHERE closed_at IS NULL;

CREATE TABLE operator_actions (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	operator_id uuid NOT NULL REFERENCES users,
	action text NOT NULL CHECK (action IN (
		'approve', 'turn_down', 'suspend', 'reinstate', 'cancel', 'refund', 'dismiss'
	)),
	provider_id uuid REFERENCES provider_profiles,
	request_id uuid REFERENCES service_requests,
	reason text,
	created_at timestamptz NOT NULL DEFAULT now(),
	-- When a decision on a provider was texted to them.
	texted_at timestamptz
);
CREATE INDEX ON operator_actions (provider_id);
CREATE INDEX ON operator_actions (request_id);

-- For the operator's lists. The status index leaves out the statuses of a job that goes well,
-- so its moves write nothing there: open requests have their own, and most others are completed.
CREATE INDEX ON service_requests (status, serial)
	WHERE status IN ('refused', 'expired', 'cancelled', 'refunded');
CREATE INDEX ON service_requests (replace(vehicle ->> 'plate', '-', ''), serial);
CREATE INDEX ON notifications (request_id);
CREATE INDEX ON provider_profiles (created_at, user_id);
CREATE INDEX ON provider_profiles (status, created_at, user_id) WHERE status <> 'approved';
