import { sql } from "../config/database.js";
import { PAGE_READ } from "./paging.js";

const containing = text => `%${text.replace(/[\\%_]/g, "\\$&")}%`;

/** Newest first. `cursor` is the last provider seen; `status` must be a known one. */
export const findProviders = ({ status, name, phone, cursor }) => {
	const values = [];
	const bind = value => `$${values.push(value)}`;
	const conditions = [
		status ? `status = '${status}'` : "true",
		name && `business_name || E'\\n' || full_name ILIKE ${bind(containing(name))}`,
		phone && `phone = ${bind(phone)}`,
		cursor &&
			`(p.created_at, user_id) <
				(SELECT created_at, user_id FROM provider_profiles WHERE user_id = ${bind(cursor)})`,
	];
	return sql(
		`SELECT *, (SELECT coalesce(sum(amount), 0)::float8 FROM wallet_entries
			WHERE provider_id = page.id) AS balance
		FROM (
			SELECT user_id AS id, business_name, kind, status, status_reason, rating_avg,
				rating_count, p.created_at, full_name, phone
			FROM provider_profiles p JOIN users u ON u.id = user_id
			WHERE ${conditions.filter(Boolean).join(" AND ")}
			ORDER BY p.created_at DESC, user_id DESC LIMIT ${PAGE_READ}
		) page ORDER BY created_at DESC, id DESC`,
		values,
	);
};
