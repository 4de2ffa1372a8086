import { logger } from "../backend/config/logger.js";
import { startServer } from "../backend/server.js";
import { liveEnv } from "./liveEnv.js";
import { stopOnSignal } from "./stopOnSignal.js";

export const run = async () => {
	const { url } = await stopOnSignal(startServer(liveEnv()));
	logger.info({ url }, "listening");
};
