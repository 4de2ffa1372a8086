import { sql, sqlOne } from "../config/database.js";
import { PAGE_READ } from "./paging.js";

const SHOWN = "id, kind, request_id, sent_at, read_at";

/**
 * Each recipient is locked until the commit, before any id is drawn. A user's ids therefore
 * become visible in rising order, and a reader that asks for those after its last one can
 * skip none. The locks are taken in a fixed order, so call this once, last in a transaction.
 */
export const insertNotifications = notifications =>
	sql(
		`WITH new AS (
			SELECT * FROM ROWS FROM (
				json_to_recordset($1) AS ("userId" uuid, kind text, "requestId" uuid, "textAfter" float8)
			) WITH ORDINALITY
		)
		INSERT INTO notifications (user_id, kind, request_id, text_due_at)
		SELECT "userId", kind, "requestId", now() + make_interval(secs => "textAfter") FROM new
		WHERE (
			SELECT count(pg_advisory_xact_lock(key))
			FROM (SELECT DISTINCT uuid_hash_extended("userId", 0) AS key FROM new ORDER BY 1) keys
		) > 0
		ORDER BY ordinality
		RETURNING id, user_id, kind, request_id`,
		[JSON.stringify(notifications)],
	);

export const listNotifications = (userId, after, unreadOnly) =>
	sql(
		`SELECT ${SHOWN} FROM notifications
		WHERE user_id = $1 AND id > $2 ${unreadOnly ? "AND read_at IS NULL" : ""}
		ORDER BY id LIMIT ${PAGE_READ}`,
		[userId, after],
	);

export const findOwnNotification = (userId, id) =>
	sqlOne(`SELECT ${SHOWN} FROM notifications WHERE id = $1 AND user_id = $2`, [
		id,
		userId,
	]);

export const markRead = id =>
	sqlOne(
		`UPDATE notifications SET read_at = coalesce(read_at, now()) WHERE id = $1 RETURNING ${SHOWN}`,
		[id],
	);

/** The ids of unacknowledged notifications whose text has fallen due. Each is given once. */
export const takeDueTexts = async () => {
	const rows = await sql(
		`UPDATE notifications SET text_due_at = NULL WHERE id IN (
			SELECT id FROM notifications WHERE text_due_at <= now() AND read_at IS NULL
			FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING id`,
		[],
	);
	return rows.map(row => row.id);
};

/** The notification with its user's phone and role, unless it has been acknowledged or texted. */
export const findUnheard = id =>
	sqlOne(
		`SELECT kind, request_id, sent_at, phone, role FROM notifications n JOIN users u ON u.id = user_id
		WHERE n.id = $1 AND read_at IS NULL AND texted_at IS NULL`,
		[id],
	);

export const markTexted = id =>
	sql("UPDATE notifications SET texted_at = now() WHERE id = $1", [id]);

/** Users with a notification of the last minutes that their device should have had by now. */
export const findUsersBehind = async () => {
	const rows = await sql(
		`SELECT DISTINCT user_id FROM notifications WHERE read_at IS NULL
			AND sent_at BETWEEN now() - interval '10 minutes' AND now() - interval '2 seconds'`,
	);
	return rows.map(row => row.userId);
};
