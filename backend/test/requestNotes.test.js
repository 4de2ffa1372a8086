import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "./support/server.js";

const app = await startTestServer();

const noteOn = async (reader, path) => (await reader.get(path)).incident.note;

test("an ended job keeps the note that its provider saw, for every reader", async () => {
	const [customer, provider] = [await app.customer(), await app.provider()];
	for (const note of ["Northbound", undefined]) {
		const { id, incidentId } = await app.requestAt("completed", customer, provider, {
			note,
		});
		const edited = await customer.patch(`/incidents/${incidentId}`, {
			note: "Southbound",
		});
		assert.equal(edited.note, "Southbound");

		const seen = note ?? null;
		assert.equal(await noteOn(customer, `/requests/${id}`), seen);
		assert.equal(await noteOn(provider, `/requests/${id}`), seen);
		assert.equal(await noteOn(await app.operator(), `/operator/requests/${id}`), seen);
	}
});

test("the next request of an incident takes its note until it is paid", async () => {
	const [customer, provider] = [await app.customer(), await app.provider()];
	const first = await app.requestAt("paid", customer, provider, { note: "One" });
	const { incidentId } = first;
	await provider.post(`/requests/${first.id}/refuse`);

	await customer.patch(`/incidents/${incidentId}`, { note: "Two" });
	const booking = { incidentId, providerId: provider.id, quotedPrice: provider.price };
	const second = await customer.post("/requests", booking);
	assert.equal(second.incident.note, "Two");

	await customer.patch(`/incidents/${incidentId}`, { note: "Three" });
	await app.pay(customer, second);
	assert.equal(await noteOn(provider, `/requests/${second.id}`), "Three");
	assert.equal(await noteOn(provider, `/requests/${first.id}`), "One");
});
