import { RateLimiterPostgres } from "rate-limiter-flexible";
import { runQuery, sql } from "../config/database.js";
import { together } from "./together.js";

// Rows are locked in the order of their keys, so two nodes cannot deadlock.
const COUNT = `
	INSERT INTO rate_limits AS old
	SELECT key, sum(points), $2::bigint + max(ms)
	FROM json_to_recordset($1) AS (key text, points integer, ms integer) GROUP BY key ORDER BY key
	ON CONFLICT (key) DO UPDATE SET
		points = excluded.points + CASE WHEN old.expire > $2 THEN old.points ELSE 0 END,
		expire = CASE WHEN old.expire > $2 THEN old.expire ELSE excluded.expire END
	RETURNING key, points, expire`;

// Calls under one key each see the count as it stood after their own turn.
const count = together(async calls => {
	const rows = await sql(COUNT, [JSON.stringify(calls), Date.now()]);
	const counted = new Map(rows.map(row => [row.key, row]));
	return calls
		.toReversed()
		.map(({ key, points }) => {
			const row = counted.get(key);
			counted.set(key, { ...row, points: row.points - points });
			return row;
		})
		.reverse();
});

/** The library's limiter, with one statement for all the calls that arrive together. */
export class RateLimit extends RateLimiterPostgres {
	constructor(name, points, seconds) {
		super({
			storeClient: { query: runQuery },
			storeType: "pool",
			tableName: "rate_limits",
			tableCreated: true,
			clearExpiredByTimeout: false,
			keyPrefix: name,
			points,
			duration: seconds,
		});
	}

	async _upsert(key, points, ms) {
		return { rows: [await count({ key, points, ms })] };
	}
}

/** Passes over a row that is being counted, since waiting for it could deadlock. */
export const deleteLapsedCounts = () =>
	sql(
		`DELETE FROM rate_limits WHERE key IN (
			SELECT key FROM rate_limits WHERE expire <= $1 FOR UPDATE SKIP LOCKED)`,
		[Date.now()],
	);
