CREATE TABLE users (
	id uuid PRIMARY KEY,
	auth_id uuid NOT NULL UNIQUE,
	role text NOT NULL CHECK (role IN ('customer', 'provider', 'operator')),
	full_name text NOT NULL,
	phone text NOT NULL UNIQUE,
	password_hash text NOT NULL,
	push_endpoint text,
	card_ref text,
	card_last4 text,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (push_endpoint) WHERE push_endpoint IS NOT NULL;

CREATE TABLE sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users,
	push_endpoint text,
	expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A sign-up waits here, and claims nothing, until its code is entered.
CREATE TABLE phone_codes (
	id uuid PRIMARY KEY,
	phone text NOT NULL,
	purpose text NOT NULL CHECK (purpose IN ('sign_up', 'reset')),
	code_hash text NOT NULL,
	account jsonb,
	tries integer NOT NULL,
	anonymous_tries integer NOT NULL,
	sent_at timestamptz NOT NULL
);
CREATE INDEX ON phone_codes (phone);

CREATE TABLE vehicles (
	id uuid PRIMARY KEY,
	owner_id uuid NOT NULL REFERENCES users,
	type text NOT NULL CHECK (type IN ('car', 'motorcycle')),
	make text NOT NULL,
	model text NOT NULL,
	plate text NOT NULL,
	colour text NOT NULL,
	year integer,
	created_at timestamptz NOT NULL DEFAULT now(),
	deleted_at timestamptz
);
CREATE INDEX ON vehicles (owner_id);

-- The shapes of these two belong to rate-limiter-flexible and the socket.io adapter.
CREATE UNLOGGED TABLE rate_limits (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

CREATE UNLOGGED TABLE socket_io_attachments (
	id bigserial PRIMARY KEY,
	created_at timestamptz DEFAULT now(),
	payload bytea
);
