import { settings } from "../config/settings.js";
import { exchange, joinUrl, unexpectedStatus } from "./http.js";
import { fitSms, needsUnicode } from "./smsText.js";

export { fitSms };

const SERVICE = "The SMS gateway";
const TIME_LIMIT_MS = 10_000;

/**
 * Hands one message to Kannel, shortened by `fitSms`. `to` is an E.164 number. Resolves
 * once Kannel has taken or queued it, which is no proof of delivery.
 */
export const sendSms = async ({ to, text }) => {
	const fitted = fitSms(text);
	const query = new URLSearchParams({
		username: settings.SMS_USERNAME,
		password: settings.SMS_PASSWORD,
		from: settings.SMS_FROM,
		to,
		text: fitted,
		charset: "UTF-8",
		coding: needsUnicode(fitted) ? "2" : "0",
	});
	const url = joinUrl(settings.SMS_URL, `/cgi-bin/sendsms?${query}`);
	const { status } = await exchange(SERVICE, url, {
		signal: AbortSignal.timeout(TIME_LIMIT_MS),
	});
	if (status !== 202) throw unexpectedStatus(SERVICE, status);
};
