import { searchAgainFor } from "../screens/customer/orders";
import {
	checkOut,
	currentRoute,
	goTo,
	scenes,
	startApp,
	tap,
	waitForRoute,
} from "./support";
import { openAuthSessionAsync } from "expo-web-browser";

test("paying again from an ended request sends the note on the screen, not a later one", async () => {
	const [customer, provider] = await Promise.all([scenes.customer(), scenes.provider()]);
	const first = await scenes.requestAt("paid", customer, provider, {
		note: "Northbound",
	});
	const ended = await customer.post(`/requests/${first.id}/cancel`);
	await customer.patch(`/incidents/${first.incidentId}`, { note: "Southbound" });
	openAuthSessionAsync.mockImplementation(async url => {
		await checkOut(url);
		return { type: "success" };
	});

	await startApp(customer);
	await goTo("Payment", {
		...searchAgainFor(ended),
		pin: provider.spot,
		provider: {
			...ended.provider,
			id: provider.id,
			price: provider.price,
			currency: "USD",
		},
	});
	await tap("Pay $100.00");
	await waitForRoute("RequestStatus");

	const second = await provider.get(`/requests/${currentRoute().params.requestId}`);
	expect(second.incident).toMatchObject({ id: first.incidentId, note: "Northbound" });
});
