import { checkHealth, publicSettings } from "../services/deployment.js";
import { receiveWebhook } from "../services/webhooks.js";

export const showConfig = () => publicSettings();

export const showHealth = async () => {
	await checkHealth();
	return { status: "ok" };
};

export const takeWebhook = async ({ body = Buffer.alloc(0), headers }) => {
	await receiveWebhook(body, headers);
	return { received: true };
};
