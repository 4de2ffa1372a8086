import { sql, sqlOne } from "../config/database.js";
import { DATE, TEXT, UUID, defineModel, uuidKey } from "./define.js";

export const Session = defineModel("sessions", {
	id: uuidKey(),
	userId: UUID,
	pushEndpoint: TEXT,
	expiresAt: DATE,
});

/** Null if the password has been reset since `user` was read. */
export const insertSession = (user, days) =>
	sqlOne(
		`INSERT INTO sessions (user_id, expires_at)
		SELECT id, now() + make_interval(days => $3) FROM users
		WHERE id = $1 AND password_hash = $2 FOR SHARE
		RETURNING id`,
		[user.id, user.passwordHash, days],
	);

export const isSessionLive = async id =>
	Boolean(
		await sqlOne("SELECT id FROM sessions WHERE id = $1 AND expires_at > now()", [id]),
	);

export const findEndedSessions = async ids => {
	const rows = await sql(
		`SELECT id FROM unnest($1::uuid[]) AS asked (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = asked.id AND expires_at > now())`,
		[ids],
	);
	return rows.map(row => row.id);
};
