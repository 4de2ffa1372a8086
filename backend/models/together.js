import DataLoader from "dataloader";
import { isInTransaction } from "../config/database.js";

/**
 * Gives a function of one key. Its calls in one turn of the event loop share one `load(keys)`,
 * which answers them in order: a trip to the database costs a node more than most queries do.
 * Nothing is remembered between turns. A call within a transaction shares with no other.
 */
export const together = (load, maxBatchSize) => {
	const loader = new DataLoader(load, {
		cache: false,
		batchScheduleFn: setImmediate,
		maxBatchSize,
	});
	return key =>
		isInTransaction() ? load([key]).then(([answer]) => answer) : loader.load(key);
};
