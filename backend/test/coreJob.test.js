import assert from "node:assert/strict";
import { test } from "node:test";
import { travelFrom } from "#rules";
import { checkOut, newSpot } from "../../e2e/support/client.js";
import { assertRefused, startTestServer } from "./support/server.js";

const app = await startTestServer();

const kindsOf = async person =>
	(await person.get("/notifications")).items.map(({ kind }) => kind);

test("a driver finds a provider, pays, is answered, and the provider earns", async () => {
	const pin = newSpot();
	const customer = await app.customer();
	const provider = await app.provider(travelFrom(pin, 90, 12_000));

	const { items } = await customer.get(
		`/providers?lat=${pin.lat}&lng=${pin.lng}&vehicleType=car&problemType=flat_tyre`,
	);
	const { distanceM, etaMinutes, price } = items.find(({ id }) => id === provider.id);
	assert.deepEqual([distanceM, etaMinutes, price], [12_000, 20, 10_000]);

	const request = await app.book(customer, provider, pin);
	const path = `/requests/${request.id}`;
	const { checkoutUrl } = await customer.post(`${path}/pay`);
	await assertRefused(provider.get(path), 404);
	await checkOut(checkoutUrl);
	await app.until(customer, request, "paid");

	await provider.post(`${path}/accept`);
	await assertRefused(provider.post(`${path}/complete`), 409, "wrong_status");
	await customer.post(`${path}/arrived`);
	await provider.post(`${path}/complete`);
	await customer.post("/ratings", { requestId: request.id, stars: 4 });

	assert.deepEqual(await kindsOf(customer), ["received", "accepted", "completed"]);
	assert.deepEqual(await kindsOf(provider), ["new_request", "arrived"]);
	const wallet = await provider.get("/wallet");
	assert.deepEqual(
		[wallet.total, wallet.items.map(({ amount }) => amount)],
		[9000, [9000]],
	);
	assert.equal((await provider.get("/provider/profile")).ratingAvg, 4);
});

test("a refusal returns the money by itself", async () => {
	const [customer, provider] = [await app.customer(), await app.provider()];
	const request = await app.requestAt("paid", customer, provider);
	await provider.post(`/requests/${request.id}/refuse`, { reason: "too_far" });

	const { refusalReason } = await app.until(customer, request, "refunded");
	assert.equal(refusalReason, "too_far");
	assert.deepEqual(await kindsOf(customer), ["received", "refused", "refunded"]);
	const entry = app.payments.ledger().find(({ requestId }) => requestId === request.id);
	assert.deepEqual([entry.charged, entry.refunded], [10_000, 10_000]);
});
