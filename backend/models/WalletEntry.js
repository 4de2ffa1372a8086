import { sql, sqlOne } from "../config/database.js";
import { NEWEST, PAGE_READ } from "./paging.js";

export const insertWalletEntry = (request, kind, amount) =>
	sql(
		"INSERT INTO wallet_entries (provider_id, request_id, kind, amount) VALUES ($1, $2, $3, $4)",
		[request.providerId, request.id, kind, amount],
	);

export const sumWallet = async providerId => {
	const { total } = await sqlOne(
		"SELECT coalesce(sum(amount), 0) AS total FROM wallet_entries WHERE provider_id = $1",
		[providerId],
	);
	return Number(total);
};

export const listWalletEntries = (providerId, cursor = NEWEST) =>
	sql(
		`SELECT id, request_id, kind, amount, created_at,
			(SELECT problem_type FROM service_requests r JOIN incidents i ON i.id = r.incident_id
				WHERE r.id = request_id)
		FROM wallet_entries WHERE provider_id = $1 AND id < $2 ORDER BY id DESC LIMIT ${PAGE_READ}`,
		[providerId, cursor],
	);
