import { createSecretKey } from "node:crypto";
import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { afterCommit, inTransaction } from "../config/database.js";
import { settings } from "../config/settings.js";
import { unauthorised } from "../errors.js";
import { disconnectSessions, localSessionIds } from "../gateways/sockets.js";
import {
	Session,
	areSessionsLive,
	insertSession,
	isSessionLive,
} from "../models/Session.js";
import { User, readOwnUser } from "../models/User.js";

// A driver may not open the app for a year, and must not meet a sign-in form at the roadside.
const SESSION_DAYS = { customer: 730, provider: 730, operator: 1 };

let key;
const signingKey = () => (key ??= createSecretKey(settings.SECRET, "utf8"));

export const startSession = async user => {
	const session = await insertSession(user, SESSION_DAYS[user.role]);
	if (!session) throw unauthorised();
	const claims = { sub: user.id, role: user.role, sid: session.id };
	const token = jwt.sign(claims, signingKey(), { noTimestamp: true });
	return { token, user: await readOwnUser(user.id) };
};

// A token holds no expiry, so what its signature proved once stays true.
const claimsOf = new LRUCache({
	max: 20_000,
	memoMethod: token => {
		try {
			return jwt.verify(token, signingKey(), { algorithms: ["HS256"] });
		} catch {
			throw unauthorised();
		}
	},
});

/** The caller behind a token. The database is asked each time, so an ending bites at once. */
export const authenticate = async token => {
	const { sub, role, sid } = claimsOf.memo(token);
	if (!(await isSessionLive(sid))) throw unauthorised();
	return { id: sub, role, sessionId: sid };
};

/** Ends the sessions that match `where`, with their sockets and push endpoints. */
export const endSessions = where =>
	inTransaction(async () => {
		const sessions = await Session.findAll({ where });
		for (const { userId, pushEndpoint } of sessions.filter(
			session => session.pushEndpoint,
		)) {
			await User.update({ pushEndpoint: null }, { where: { id: userId, pushEndpoint } });
		}
		await Session.destroy({ where });
		afterCommit(() => disconnectSessions(sessions.map(session => session.id)));
	});

/** Closes this node's sockets whose session has expired, or ended while the nodes were apart. */
export const disconnectEndedSessions = async () => {
	const ids = localSessionIds();
	if (!ids.length) return;
	const live = await areSessionsLive(ids);
	disconnectSessions(ids.filter((_, index) => !live[index]));
};

/** An endpoint names one device, so it leaves whoever used that device before. */
export const savePushEndpoint = (user, pushEndpoint) =>
	inTransaction(async () => {
		if (pushEndpoint)
			await User.update({ pushEndpoint: null }, { where: { pushEndpoint } });
		await User.update({ pushEndpoint }, { where: { id: user.id } });
		await Session.update({ pushEndpoint }, { where: { id: user.sessionId } });
	});
