import { logger } from "../config/logger.js";
import { GatewayError } from "../gateways/GatewayError.js";
import { sendSms } from "../gateways/sms.js";

/**
 * A job's try at one SMS. Gives the seconds until the next try, or null once it has been
 * sent and `markSent` has stored that, or is given up. `about` names it in the log.
 */
export const tryText = async ({ to, text, about, retrySeconds, markSent }) => {
	try {
		await sendSms({ to, text });
	} catch (error) {
		if (!(error instanceof GatewayError)) throw error;
		logger.error({ err: error, ...about }, "a text could not be sent");
		return error.retryable ? retrySeconds : null;
	}
	await markSent();
	return null;
};
