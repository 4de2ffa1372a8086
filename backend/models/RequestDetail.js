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

// The planner goes by how many requests it expects a user to have, and sorts a long history
// whole whichever way it errs. So the user and the limit are hidden from it in subqueries,
// which leaves it one plan for all: down the user's index, as far as the page goes.
const USER = "(SELECT $1::uuid)";
const PAGE = `(SELECT ${PAGE_READ})`;

const VISIBLE_TO = {
	customer: `customer_id = ${USER}`,
	provider: `provider_id = ${USER} AND paid_at IS NOT NULL`,
};

const idsWith = (party, statuses) =>
	`SELECT id FROM service_requests WHERE ${party}_id = ${USER} AND ${statusIn(statuses)}`;

// A provider's history can be long, so theirs are found through the two partial indexes.
const OPEN_IDS = {
	customer: idsWith("customer", OPEN_STATUSES),
	provider: `${idsWith("provider", UNANSWERED_STATUSES)}
		UNION ALL ${idsWith("provider", BUSY_STATUSES)}`,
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

// `OFFSET 0` keeps the other conditions from bringing in an index of the whole history.
const among = ids =>
	`(SELECT * FROM service_requests WHERE id = ANY (ARRAY(${ids})) OFFSET 0) few`;

const sourceFor = (role, { open, current }) => {
	if (open) return among(OPEN_IDS[role]);
	if (current) return among(`${OPEN_IDS[role]} UNION ALL ${looseEnd(VISIBLE_TO[role])}`);
	return "service_requests";
};

export const listDetails = (user, { open, current, incidentId, cursor = NEWEST }) => {
	const conditions = [VISIBLE_TO[user.role], "serial < $2"];
	if (open === false) conditions.push(`NOT ${statusIn(OPEN_STATUSES)}`);
	if (incidentId) conditions.push("incident_id = $3");
	return sql(
		withDetails(`SELECT * FROM ${sourceFor(user.role, { open, current })}
			WHERE ${conditions.join(" AND ")} ORDER BY serial DESC LIMIT ${PAGE}`),
		[user.id, cursor, ...(incidentId ? [incidentId] : [])],
	);
};
