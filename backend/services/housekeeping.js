import { Op } from "sequelize";
import { openStuckCases } from "../models/Case.js";
import { PhoneCode } from "../models/PhoneCode.js";
import { deleteLapsedCounts } from "../models/RateLimit.js";
import { endSessions } from "./sessions.js";

const STUCK_AFTER_HOURS = 3;
const KEEP_SIGN_UPS_MS = 24 * 3600 * 1000;

/** Works only from what is stored, so any number of nodes may run it at any time. */
export const keepHouse = async () => {
	await openStuckCases(STUCK_AFTER_HOURS);
	await endSessions({ expiresAt: { [Op.lt]: new Date() } });
	await deleteLapsedCounts();
	await PhoneCode.destroy({
		where: { sentAt: { [Op.lt]: Date.now() - KEEP_SIGN_UPS_MS } },
	});
};
