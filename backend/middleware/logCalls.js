import { logger } from "../config/logger.js";

/** Logs the route's pattern and never the address, whose query may hold a position. */
export const logCalls = (req, res, next) => {
	const start = performance.now();
	res.once("finish", () => {
		const ms = Math.round(performance.now() - start);
		const call = {
			method: req.method,
			route: req.route?.path,
			status: res.statusCode,
			ms,
		};
		logger.info({ ...call, userId: req.user?.id }, "call");
	});
	next();
};
