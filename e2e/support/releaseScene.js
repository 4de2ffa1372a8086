import { PASSWORD } from "./client.js";

/** Who is in every dump under e2e/system/releases. */
export const RELEASE_ACCOUNTS = {
	customer: { phone: "+12025550101", password: PASSWORD },
	provider: { phone: "+12025550102", password: PASSWORD },
	operator: { phone: "+12025550103", password: PASSWORD },
};

export const RELEASE_SPOT = { lat: 45.0703, lng: 7.6869 };

export const RELEASE_NOTE = "Northbound, past exit 12 <b>'%' 🚗";

/** A completed and rated job, a refunded one, and one that is accepted and reported. */
export const playReleaseScene = async scenes => {
	const customer = await scenes.customer(RELEASE_ACCOUNTS.customer);
	const provider = await scenes.provider(RELEASE_SPOT, {
		account: RELEASE_ACCOUNTS.provider,
	});

	const done = await scenes.requestAt("completed", customer, provider);
	await customer.post("/ratings", { requestId: done.id, stars: 4, comment: "Quick" });

	const refused = await scenes.requestAt("received", customer, provider);
	await provider.post(`/requests/${refused.id}/refuse`, { reason: "too_far" });
	await scenes.until(customer, refused, "refunded");

	const open = await scenes.requestAt("accepted", customer, provider, {
		note: RELEASE_NOTE,
	});
	await customer.post(`/requests/${open.id}/report`, { reason: "Still waiting" });
};
