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

CREATE TABLE operator_actions (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	operator_id uuid NOT NULL REFERENCES users,
	action text NOT NULL,
	provider_id uuid REFERENCES provider_profiles,
	request_id uuid REFERENCES service_requests,
	reason text,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON operator_actions (provider_id);
CREATE INDEX ON operator_actions (request_id);
