import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { Server } from "socket.io";
import { logger } from "../config/logger.js";
import { settings } from "../config/settings.js";

const userRoom = id => `user:${id}`;
const sessionRoom = id => `session:${id}`;

let io;

const linkNodes = () => {
	const errorHandler = error =>
		logger.warn({ err: error }, "the link between nodes failed");
	const pool = new pg.Pool({
		connectionString: settings.DATABASE_URL,
		max: 4,
		keepAlive: true,
		connectionTimeoutMillis: 5000,
	});
	pool.on("error", errorHandler);
	// The adapter neither handles an error on its listening client nor releases that client,
	// which would crash the node or use up the pool.
	const listeners = new Set();
	const connect = async () => {
		const client = new pg.Client(pool.options).on("error", errorHandler);
		client.release = () => client.end();
		listeners.add(client.once("end", () => listeners.delete(client)));
		await client.connect();
		return client;
	};
	io.adapter(
		createAdapter(
			{ query: (...query) => pool.query(...query), connect },
			{ errorHandler },
		),
	);
	return () =>
		Promise.all([pool, ...listeners].map(link => link.removeAllListeners("end").end()));
};

/**
 * Serves socket.io on `httpServer`. `authenticate(token)` gives `{ id, sessionId }` or throws.
 * Gives the function that closes the sockets and, with them, the HTTP server.
 */
export const openSockets = (httpServer, authenticate) => {
	io = new Server(httpServer, {
		serveClient: false,
		maxHttpBufferSize: 4096,
		cors: { origin: settings.CORS_ORIGINS ?? false },
	});
	const unlinkNodes = settings.SINGLE_NODE ? null : linkNodes();

	io.use(async (socket, next) => {
		try {
			socket.data.user = await authenticate(socket.handshake.auth?.token);
			next();
		} catch (error) {
			next(new Error(error.status === 401 ? "unauthorised" : "unavailable"));
		}
	});
	io.on("connection", socket => {
		const { id, sessionId } = socket.data.user;
		socket.join([userRoom(id), sessionRoom(sessionId)]);
	});

	return async () => {
		await io.close();
		await unlinkNodes?.();
	};
};

/** Reaches the user's sockets on every node. May be lost: the stored row is the truth. */
export const emitToUser = (userId, event, payload) =>
	io.to(userRoom(userId)).emit(event, payload);

export const emitToLocalUsers = (userIds, event) => {
	if (userIds.length) io.local.to(userIds.map(userRoom)).emit(event);
};

export const disconnectSessions = sessionIds => {
	if (sessionIds.length) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
};

export const localSessionIds = () =>
	[...io.sockets.sockets.values()].map(socket => socket.data.user.sessionId);
