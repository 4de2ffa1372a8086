import { sql } from "../backend/config/database.js";
import { logger } from "../backend/config/logger.js";

const EVERY_MS = 5 * 60_000;

/**
 * The embedded database has no autovacuum, so heartbeats would grow it without end. This
 * goes through the backend's one connection. Gives the function that ends the schedule.
 */
export const scheduleUpkeep = () => {
	const tidy = () =>
		sql("VACUUM (ANALYZE)")
			.then(() => sql("CHECKPOINT"))
			.catch(error => logger.warn({ err: error }, "the database could not be vacuumed"));
	const timer = setInterval(tidy, EVERY_MS);
	return () => clearInterval(timer);
};
