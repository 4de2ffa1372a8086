import { AsyncLocalStorage } from "node:async_hooks";
import pg from "pg";
import { Sequelize } from "sequelize";
import { logger } from "./logger.js";
import { settings } from "./settings.js";

// Every query joins the transaction of the code that called it. On a pool of one, a query
// that missed its transaction would wait for ever.
const scope = new AsyncLocalStorage();
const current = key => scope.getStore()?.get(key);
Sequelize.useCLS({
	run: work => scope.run(new Map(scope.getStore()), work),
	bind: work => work,
	get: current,
	set: (key, value) => scope.getStore().set(key, value),
});

/** Set by `openDatabase`. */
export let sequelize;

export const openDatabase = () => {
	sequelize = new Sequelize(settings.DATABASE_URL, {
		dialectModule: pg,
		logging: false,
		pool: { min: 1, max: settings.DATABASE_POOL_SIZE, acquire: 10_000, idle: 300_000 },
		dialectOptions: { keepAlive: true, idle_in_transaction_session_timeout: 30_000 },
		define: { underscored: true, timestamps: false },
		// An embedded database keeps one session, prepared statements and all, across connections.
		hooks: { afterConnect: connection => connection.query("DISCARD ALL") },
	});
	return sequelize;
};

const statementNames = new Map();

const nameStatement = text => {
	if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
	return statementNames.get(text);
};

/**
 * Runs a node-postgres query object in the current transaction, if any. One with values is
 * prepared once per connection, so its text must not be built from input.
 */
export const runQuery = async query => {
	const prepared = query.values ? { ...query, name: nameStatement(query.text) } : query;
	const transaction = current("transaction");
	if (transaction) return transaction.connection.query(prepared);

	const pool = sequelize.connectionManager;
	const connection = await pool.getConnection();
	try {
		const result = await connection.query(prepared);
		pool.releaseConnection(connection);
		return result;
	} catch (error) {
		// It may be broken, or left inside a script's own BEGIN.
		await pool.destroyConnection(connection);
		throw error;
	}
};

/** Plain rows with camelCase keys, for busy paths and for what models cannot say. */
export const sql = async (text, values) => {
	const { rows, fields } = await runQuery({ text, values, rowMode: "array" });
	const keys = fields.map(field => Sequelize.Utils.camelize(field.name));
	return rows.map(cells => {
		const row = {};
		for (let index = 0; index < keys.length; index += 1) row[keys[index]] = cells[index];
		return row;
	});
};

/** The first row of `sql`, or null. */
export const sqlOne = async (text, values) => (await sql(text, values))[0] ?? null;

/** Runs `work` in a transaction, or within the one already open. */
export const inTransaction = async work => {
	if (current("transaction")) return work();

	const pending = { batches: new Map(), effects: [] };
	const result = await sequelize.transaction(async () => {
		scope.getStore().set("pending", pending);
		const outcome = await work();
		for (const [write, items] of pending.batches) {
			pending.batches.delete(write);
			await write(items);
		}
		return outcome;
	});
	// Sequelize's own afterCommit hooks also run when the commit fails.
	for (const effect of pending.effects) {
		try {
			effect();
		} catch (error) {
			logger.error({ err: error }, "an effect of a committed transaction failed");
		}
	}
	return result;
};

/** Runs `effect` once the current transaction has committed, and never if it has not. */
export const afterCommit = effect => current("pending").effects.push(effect);

/** Gives a function that collects items, which `write` gets together just before the commit. */
export const batchAtCommit = write => item => {
	const { batches } = current("pending");
	batches.set(write, [...(batches.get(write) ?? []), item]);
};

/** Whether the database could not be reached, rather than refusing a query. */
export const isDatabaseDown = error =>
	error instanceof Sequelize.ConnectionError ||
	/^(08|57P|ECONNRESET|EPIPE)/.test((error.original ?? error).code ?? "") ||
	/^(Connection terminated|Client .* not queryable)/.test(error.message);
