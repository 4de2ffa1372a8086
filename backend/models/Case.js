import { BUSY_STATUSES } from "#rules";
import { sql, sqlOne } from "../config/database.js";
import { statusIn } from "./ServiceRequest.js";
import { PAGE_READ } from "./paging.js";

const SHOWN = `id, request_id, kind, reason, note, created_at, closed_at,
	(SELECT json_build_object('role', role, 'fullName', full_name)
		FROM users WHERE id = opened_by) AS opened_by`;

/** A repeat by the same person joins their open case, and adds its words if they are new. */
export const openCase = ({ requestId, kind, openedBy = null, reason = null }) =>
	sql(
		`INSERT INTO cases (request_id, kind, opened_by, reason) VALUES ($1, $2, $3, $4)
		ON CONFLICT (request_id, kind, opened_by) WHERE closed_at IS NULL
		DO UPDATE SET reason = concat_ws(E'\\n', cases.reason, excluded.reason)
		WHERE strpos(coalesce(cases.reason, ''), excluded.reason) = 0`,
		[requestId, kind, openedBy, reason],
	);

/** Closes the request's open cases of these kinds, and gives them. Both parties see `note`. */
export const closeCases = (requestId, kinds, note = null) =>
	sql(
		`UPDATE cases SET closed_at = now(), note = $3
		WHERE request_id = $1 AND kind = ANY ($2) AND closed_at IS NULL RETURNING id`,
		[requestId, kinds, note],
	);

/** Null if it was closed already. */
export const closeCase = (id, note) =>
	sqlOne(
		`UPDATE cases SET closed_at = now(), note = $2
		WHERE id = $1 AND closed_at IS NULL RETURNING id`,
		[id, note],
	);

export const readCase = id => sqlOne(`SELECT ${SHOWN} FROM cases WHERE id = $1`, [id]);

export const listCasesOf = requestId =>
	sql(`SELECT ${SHOWN} FROM cases WHERE request_id = $1 ORDER BY id`, [requestId]);

/** The longest waiting first. */
export const listOpenCases = ({ kind = null, cursor = "0" }) =>
	sql(
		`SELECT ${SHOWN} FROM cases
		WHERE closed_at IS NULL AND kind = coalesce($1, kind) AND id > $2
		ORDER BY id LIMIT ${PAGE_READ}`,
		[kind, cursor],
	);

/** Opens a case for each job that has not moved, nor had one closed, for `hours`. */
export const openStuckCases = hours =>
	sql(
		`INSERT INTO cases (request_id, kind)
		SELECT id, 'stuck' FROM service_requests r
		WHERE ${statusIn(BUSY_STATUSES)}
			AND greatest(accepted_at, arrived_at,
				(SELECT max(closed_at) FROM cases WHERE request_id = r.id AND kind = 'stuck')
			) < now() - make_interval(hours => $1)
		FOR NO KEY UPDATE OF r SKIP LOCKED
		ON CONFLICT DO NOTHING`,
		[hours],
	);
