import pg from "pg";
import { Sequelize } from "sequelize";
import { settings } from "./settings.js";

// In pipeline mode a query is sent without waiting for the answer to the one before.
//
// Sequelize listens for errors only a tick after it has connected. A database that stops at
// that moment would end the process; the connection's first query reports the failure.
class HeardClient extends pg.Client {
	constructor(config) {
		super({ ...config, pipeline: true });
		this.on("error", () => {});
	}
}

const prepareSession = async connection => {
	// An embedded database keeps one session, prepared statements and all, across connections.
	await connection.query("DISCARD ALL");
	// Compiling a query whose cost is overestimated takes far longer than running any of ours.
	await connection.query("SET jit = off");
};

/** Set by `openDatabase`. */
export let sequelize;

export const openDatabase = () => {
	sequelize = new Sequelize(settings.DATABASE_URL, {
		dialectModule: { ...pg, Client: HeardClient },
		logging: false,
		pool: { min: 1, max: settings.DATABASE_POOL_SIZE, acquire: 10_000, idle: 300_000 },
		dialectOptions: { keepAlive: true, idle_in_transaction_session_timeout: 30_000 },
		define: { underscored: true, timestamps: false },
		hooks: { afterConnect: prepareSession },
	});
	return sequelize;
};

/** Lends `work` a connection from the pool. */
export const withConnection = async work => {
	const pool = sequelize.connectionManager;
	const connection = await pool.getConnection();
	try {
		const result = await work(connection);
		pool.releaseConnection(connection);
		return result;
	} catch (error) {
		// It may be inside a transaction, ours or a script's, or it may be broken.
		await connection.query("ROLLBACK").then(
			() => pool.releaseConnection(connection),
			() => pool.destroyConnection(connection),
		);
		throw error;
	}
};

/** Whether the database could not be reached, rather than refusing a query. */
export const isDatabaseDown = error =>
	error instanceof Sequelize.ConnectionError ||
	/^(08|57P|ECONNRESET|EPIPE)/.test((error.original ?? error).code ?? "") ||
	/^(Connection terminated|Client .* not queryable)/.test(error.message);
