import { AsyncLocalStorage } from "node:async_hooks";
import { Sequelize, Transaction } from "sequelize";
import { sequelize, withConnection } from "./connections.js";
import { logger } from "./logger.js";

// Every query joins the transaction of the code that called it. On a pool of one, a query
// that missed its transaction would wait for ever.
const scope = new AsyncLocalStorage();
const current = key => scope.getStore()?.get(key);
Sequelize.useCLS({ get: current, run: work => work(), bind: work => work });

const memoise = compute => {
	const known = new Map();
	return key => known.get(key) ?? known.set(key, compute(key, known.size)).get(key);
};

const nameStatement = memoise((_text, count) => `s${count}`);
const toKey = memoise(column => Sequelize.Utils.camelize(column));

/**
 * Runs a node-postgres query object in the current transaction, if any. One with values is
 * prepared once per connection, so its text must not be built from input.
 */
export const runQuery = query => {
	const prepared = query.values ? { ...query, name: nameStatement(query.text) } : query;
	const send = connection => connection.query(prepared);
	const transaction = current("transaction");
	return transaction ? send(transaction.connection) : withConnection(send);
};

/** Plain rows with camelCase keys, for busy paths and for what models cannot say. */
export const sql = async (text, values) => {
	const { rows, fields } = await runQuery({ text, values, rowMode: "array" });
	const keys = fields.map(field => toKey(field.name));
	return rows.map(cells => {
		const row = {};
		for (let index = 0; index < keys.length; index += 1) row[keys[index]] = cells[index];
		return row;
	});
};

/** The first row of `sql`, or null. */
export const sqlOne = async (text, values) => (await sql(text, values))[0] ?? null;

export const isInTransaction = () => Boolean(current("transaction"));

/**
 * Takes a query that the current transaction has sent, and lets the next follow without
 * waiting for its answer. If it fails, the transaction does, with its error.
 */
export const goOnFrom = query => {
	query.catch(() => {});
	current("pending").unanswered.push(query);
};

// Should it fail alone, the queries behind it must not go on to commit one by one.
const begin = connection =>
	connection.query("BEGIN").catch(error => {
		connection.connection.stream.destroy();
		throw error;
	});

const transact = async (connection, pending, work) => {
	goOnFrom(begin(connection));
	try {
		const result = await work();
		for (const [write, items] of pending.batches) {
			pending.batches.delete(write);
			await write(items);
		}
		const { command } = await connection.query("COMMIT");
		if (command !== "COMMIT")
			throw new Error("A query failed, so nothing was committed.");
		return result;
	} finally {
		await Promise.all(pending.unanswered);
	}
};

/**
 * Runs `work` in a transaction, or within the one already open. Sequelize's own costs about
 * as much as a whole move, and runs its afterCommit hooks even when the commit fails.
 */
export const inTransaction = async work => {
	if (isInTransaction()) return work();

	const pending = { batches: new Map(), effects: [], unanswered: [] };
	const result = await withConnection(connection => {
		const transaction = Object.assign(new Transaction(sequelize), { connection });
		const store = new Map(Object.entries({ transaction, pending }));
		return scope
			.run(store, transact, connection, pending, work)
			.finally(() => store.clear());
	});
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
