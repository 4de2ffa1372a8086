import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "#rules";
import { assertRefused, startTestServer } from "./support/server.js";

const app = await startTestServer();
const operator = await app.operator();

const find = filter => operator.get(`/operator/requests?${new URLSearchParams(filter)}`);

const idsFound = async filter => (await find(filter)).items.map(({ id }) => id);

const pluck = (rows, ...fields) => rows.map(row => fields.map(field => row[field]));

test("requests are found by a plate or either phone, however typed", async () => {
	const customer = await app.customer({
		phone: "+441611234567",
		vehicle: { plate: "TÜ-AB-123" },
	});
	const provider = await app.provider();
	const done = await app.requestAt("completed", customer, provider);
	const unpaid = await app.book(customer, provider);
	const foreign = await app.book(await app.customer(), provider);
	const own = [unpaid.id, done.id];

	for (const search of ["tü ab 123", "TÜ–AB — 123", "tüab123", "+44 0161 1234567"])
		assert.deepEqual(await idsFound({ search }), own, search);
	assert.deepEqual(await idsFound({ search: provider.phone }), [foreign.id, ...own]);
	assert.deepEqual(await idsFound({ search: "tüab123", status: "completed" }), [done.id]);
	assert.deepEqual(await idsFound({ status: "awaiting_payment" }), [
		foreign.id,
		unpaid.id,
	]);
	for (const search of ["TÜ", "%", "'", "-"])
		assert.deepEqual(await idsFound({ search }), [], search);
	await assertRefused(find({ status: "paid') OR ('1" }), 422);
	await assertRefused(find({ cursor: "x" }), 422);
});

test("a request keeps the plate that the vehicle had on the day", async () => {
	const customer = await app.customer({ vehicle: { plate: "OLD-1" } });
	const request = await app.requestAt("completed", customer, await app.provider());
	await customer.patch(`/vehicles/${customer.vehicle.id}`, { plate: "NEW-1" });

	assert.deepEqual(await idsFound({ search: "old 1" }), [request.id]);
	assert.deepEqual(await idsFound({ search: "new 1" }), []);
});

test("a search pages newest first, and lists once what matches twice", async () => {
	const customer = await app.customer({
		phone: "+12125550199",
		vehicle: { plate: "2125550199" },
	});
	const provider = await app.provider();
	const booked = [];
	while (booked.length < LIMITS.pageSize + 2)
		booked.unshift((await app.book(customer, provider)).id);

	for (const filter of [{ search: "212 555 0199" }, {}]) {
		const first = await find(filter);
		const rest = await idsFound({ ...filter, cursor: first.nextCursor });
		assert.deepEqual([...first.items.map(({ id }) => id), ...rest.slice(0, 2)], booked);
	}
});

test("a request's history holds all that happened to it, and who did it", async () => {
	const customer = await app.customer({ fullName: "Test <b>O'Customer</b> 🚗" });
	const provider = await app.provider();
	const { id } = await app.requestAt("completed", customer, provider);
	await customer.post(`/requests/${id}/report`, { reason: "The tyre is still flat" });
	await operator.post(`/operator/requests/${id}/refund`, { reason: "Work not done" });
	await app.until(customer, { id }, "refunded");

	const record = await operator.get(`/operator/requests/${id}`);
	const { fullName } = customer.user;
	assert.deepEqual(record.customer, { id: customer.id, fullName, phone: customer.phone });
	assert.equal(record.provider.phone, provider.phone);
	assert.deepEqual(pluck(record.moves, "status", "actor", "actorName"), [
		["paid", "system", null],
		["received", "provider", "Test provider"],
		["accepted", "provider", "Test provider"],
		["arrived", "customer", fullName],
		["completed", "provider", "Test provider"],
		["refunded", "system", null],
	]);
	assert.deepEqual(pluck(record.payments, "state", "amount"), [["succeeded", 10_000]]);
	assert.deepEqual(pluck(record.refunds, "state", "paymentId"), [
		["succeeded", record.payments[0].id],
	]);
	assert.deepEqual(pluck(record.notifications.slice(0, 2), "recipient", "kind"), [
		["provider", "new_request"],
		["customer", "received"],
	]);
	assert.deepEqual(pluck(record.walletEntries, "kind", "amount"), [
		["earning", 9000],
		["reversal", -9000],
	]);
	assert.deepEqual(pluck(record.cases, "kind", "openedBy", "reason", "note"), [
		[
			"dispute",
			{ role: "customer", fullName },
			"The tyre is still flat",
			"Work not done",
		],
	]);
	assert.deepEqual(pluck(record.actions, "action", "operatorName", "reason"), [
		["refund", "Test Operator", "Work not done"],
	]);
	assert.doesNotMatch(JSON.stringify(record), /checkoutUrl|cardRef|password/i);
	await assertRefused(operator.get(`/operator/requests/${randomUUID()}`), 404);
});
