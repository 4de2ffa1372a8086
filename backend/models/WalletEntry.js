import { sql, sqlOne } from "../config/database.js";
import { NEWEST, PAGE_READ } from "./paging.js";

export const insertWalletEntry = (request, kind, amount) =>
	sql(
		"INSERT INTO wallet_entries (provider_id, request_id, kind, amount) VALUES ($1, $2, $3, $4)",
		[request.providerId, request.id, kind, amount],
	);

const TOTAL = `SELECT coalesce(sum(amount), 0)::float8 AS total FROM wallet_entries
	WHERE provider_id = $1`;

export const sumWallet = async providerId => (await sqlOne(TOTAL, [providerId])).total;

/** One statement, so that the total and the entries are of the same moment. */
export const readWalletPage = async (providerId, cursor = NEWEST) => {
	const rows = await sql(
		`SELECT * FROM (${TOTAL}) wallet LEFT JOIN (
			SELECT id, request_id, kind, amount, created_at,
				(SELECT problem_type FROM service_requests r JOIN incidents i ON i.id = r.incident_id
					WHERE r.id = request_id)
			FROM wallet_entries WHERE provider_id = $1 AND id < $2
			ORDER BY id DESC LIMIT ${PAGE_READ}
		) entry ON true ORDER BY id DESC`,
		[providerId, cursor],
	);
	const entries = rows.filter(row => row.id).map(({ total, ...entry }) => entry);
	return { total: rows[0].total, entries };
};
