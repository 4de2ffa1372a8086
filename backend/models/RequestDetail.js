import { BUSY_STATUSES, OPEN_STATUSES, UNANSWERED_STATUSES } from "#rules";
import { sql, sqlOne } from "../config/database.js";
import { statusIn } from "./ServiceRequest.js";
import { NEWEST, PAGE_READ } from "./paging.js";

/** Joins all that screens show to the `service_requests` rows that `chosen` selects. */
export const withDetails = chosen => `
	SELECT r.*, now() AS server_time,
		(SELECT json_build_object('id', id, 'vehicleId', vehicle_id, 'problemType', problem_type,
				'note', r.note, 'lat', lat, 'lng', lng, 'address', address)
			FROM incidents WHERE id = r.incident_id) AS incident,
		(SELECT json_build_object('fullName', full_name, 'phone', phone)
			FROM users WHERE id = r.customer_id) AS customer,
		(SELECT json_build_object('businessName', business_name, 'kind', kind,
				'ratingAvg', rating_avg, 'ratingCount', rating_count,
				'phone', (SELECT phone FROM users WHERE id = r.provider_id))
			FROM provider_profiles WHERE user_id = r.provider_id) AS provider,
		(SELECT json_build_object('lat', lat, 'lng', lng)
			FROM provider_positions WHERE provider_id = r.provider_id) AS provider_position,
		(SELECT json_build_object('state', state, 'error', error, 'atCheckout', checkout_url IS NOT NULL)
			FROM payments WHERE request_id = r.id ORDER BY created_at DESC LIMIT 1) AS last_payment,
		(SELECT state FROM refunds WHERE payment_id = r.payment_ref) AS refund_state,
		(SELECT json_build_object('stars', stars, 'comment', comment)
			FROM ratings WHERE request_id = r.id) AS rating,
		(SELECT json_build_object('kind', kind, 'note', note,
				'status', CASE WHEN closed_at IS NULL THEN 'open' ELSE 'closed' END)
			FROM cases WHERE request_id = r.id AND (opened_by IS NOT NULL OR note IS NOT NULL)
			ORDER BY closed_at DESC NULLS FIRST, id DESC LIMIT 1) AS case
	FROM (${chosen}) r ORDER BY r.serial DESC`;

export const readDetail = id =>
	sqlOne(withDetails("SELECT * FROM service_requests WHERE id = $1"), [id]);

const VISIBLE_TO = {
	customer: "customer_id = $1",
	provider: "provider_id = $1 AND paid_at IS NOT NULL",
};

const providersWith = statuses =>
	`SELECT id FROM service_requests WHERE provider_id = $1 AND ${statusIn(statuses)}`;

// A provider's history can be long, so theirs are found through the two partial indexes.
const OPEN_TO = {
	customer: statusIn(OPEN_STATUSES),
	provider: `id = ANY (ARRAY(
		${providersWith(UNANSWERED_STATUSES)} UNION ALL ${providersWith(BUSY_STATUSES)}))`,
};

const RECENT_HOURS = 6;

// The last request paid for, while its ending leaves the customer something to do.
const looseEnd = visible => `
	SELECT id FROM (SELECT * FROM service_requests WHERE ${visible} AND payment_ref IS NOT NULL
		ORDER BY serial DESC LIMIT 1) newest
	WHERE coalesce(refused_at, expired_at, cancelled_at, completed_at)
			> now() - interval '${RECENT_HOURS} hours'
		AND coalesce(cancel_reason, '') NOT IN ('customer', 'replaced')
		AND NOT EXISTS (SELECT FROM ratings WHERE request_id = newest.id)`;

export const listDetails = (user, { open, current, incidentId, cursor = NEWEST }) => {
	const conditions = [VISIBLE_TO[user.role], "serial < $2"];
	if (open !== undefined) conditions.push(`${open ? "" : "NOT"} (${OPEN_TO[user.role]})`);
	if (current) {
		const ended = looseEnd(VISIBLE_TO[user.role]);
		conditions.push(`(${OPEN_TO[user.role]} OR id IN (${ended}))`);
	}
	if (incidentId) conditions.push("incident_id = $3");
	return sql(
		withDetails(`SELECT * FROM service_requests WHERE ${conditions.join(" AND ")}
			ORDER BY serial DESC LIMIT ${PAGE_READ}`),
		[user.id, cursor, ...(incidentId ? [incidentId] : [])],
	);
};
