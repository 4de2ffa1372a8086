import { sql } from "../config/database.js";

/** Records what an operator did to a provider or to a request, and why. */
export const insertAction = (operator, { action, providerId, requestId, reason }) =>
	sql(
		`INSERT INTO operator_actions (operator_id, action, provider_id, request_id, reason)
		VALUES ($1, $2, $3, $4, $5)`,
		[operator.id, action, providerId, requestId, reason],
	);

const listActionsBy = column => id =>
	sql(
		`SELECT id, action, reason, created_at, operator_id,
			(SELECT full_name FROM users WHERE id = operator_id) AS operator_name
		FROM operator_actions WHERE ${column} = $1 ORDER BY id`,
		[id],
	);

export const listActionsOnProvider = listActionsBy("provider_id");
export const listActionsOnRequest = listActionsBy("request_id");
