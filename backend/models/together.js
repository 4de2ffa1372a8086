import DataLoader from "dataloader";

/**
 * Gives a function of one key. Its calls in one turn of the event loop share one `load(keys)`,
 * which answers them in order: a trip to the database costs a node more than most queries do.
 * Nothing is remembered between turns. Never call it inside a transaction.
 */
export const together = (load, maxBatchSize) => {
	const loader = new DataLoader(load, {
		cache: false,
		batchScheduleFn: setImmediate,
		maxBatchSize,
	});
	return key => loader.load(key);
};
