import assert from "node:assert/strict";
import { test } from "node:test";
import { travelFrom } from "#rules";
import { settings } from "../config/settings.js";
import { checkCurrency } from "../services/providers.js";
import { PROFILE, agePosition, emptySpot, search } from "./support/providers.js";
import { assertRefused, startTestServer } from "./support/server.js";

// Three decimals: amounts must pass through untouched, whatever the currency.
const app = await startTestServer({ CURRENCY: "KWD" });
const customer = await app.customer();
const operator = await app.operator();

const profileOf = provider => provider.get("/provider/profile");
const save = (provider, changes) =>
	provider.put("/provider/profile", { ...PROFILE, ...changes });
const report = provider => provider.post("/provider/position", provider.spot);
const decide = (provider, action) =>
	operator.post(`/operator/providers/${provider.id}/${action}`, { reason: "No licence" });

test("without a profile there is nothing to read, switch or report", async () => {
	const provider = await app.signUp("provider");
	const spot = emptySpot();
	await assertRefused(profileOf(provider), 404);
	await assertRefused(provider.post("/provider/position", spot), 409, "no_profile");
	await assertRefused(
		provider.put("/provider/availability", { available: true, ...spot }),
		409,
		"no_profile",
	);
	await assertRefused(save(customer), 403);
});

test("a new profile is pending, unavailable and nowhere, whatever it claims", async () => {
	const provider = await app.signUp("provider");
	const { createdAt, ...profile } = await save(provider, {
		status: "approved",
		available: true,
		ratingCount: 9,
		prices: [
			{ problemType: "towing", amount: 12_345, currency: "USD" },
			{ problemType: "accident", amount: 1 },
		],
	});
	assert.deepEqual(profile, {
		...PROFILE,
		userId: provider.id,
		prices: [
			{ problemType: "accident", amount: 1, currency: "KWD" },
			{ problemType: "towing", amount: 12_345, currency: "KWD" },
		],
		status: "pending",
		statusReason: null,
		available: false,
		lastLat: null,
		lastLng: null,
		lastSeenAt: null,
		ratingAvg: null,
		ratingCount: 0,
		hiddenBecause: "pending",
	});
});

test("a bad profile is refused at its field, and changes nothing", async () => {
	const provider = await app.provider(emptySpot());
	const before = await profileOf(provider);
	const priced = amount => ({ prices: [{ problemType: "fuel", amount }] });
	for (const [field, changes] of [
		["businessName", { businessName: "  " }],
		["kind", { kind: "crane" }],
		["vehicleTypes", { vehicleTypes: [] }],
		["baseLat", { baseLat: "48.5" }],
		["prices", { prices: [] }],
		["prices", { prices: [...PROFILE.prices, ...PROFILE.prices] }],
		...[0, -5, 12.5, "100", 2 ** 31].map(amount => ["prices.0.amount", priced(amount)]),
	]) {
		await assert.rejects(save(provider, changes), {
			status: 422,
			message: new RegExp(`: ${field}: `),
		});
	}
	assert.deepEqual(await profileOf(provider), before);
});

test("editing keeps approval, availability and position, and lifts no suspension", async () => {
	const provider = await app.provider(emptySpot());
	const edited = await save(provider, { businessName: "Valley Garage" });
	assert.deepEqual(
		[edited.businessName, edited.status, edited.hiddenBecause, edited.lastLng],
		["Valley Garage", "approved", null, provider.spot.lng],
	);

	await decide(provider, "suspend");
	const { status, statusReason } = await save(provider);
	assert.deepEqual([status, statusReason], ["suspended", "No licence"]);
});

test("edits, reports and approval all at once leave search true to the profile", async () => {
	const provider = { ...(await app.signUp("provider")), spot: emptySpot() };
	const saveMany = () =>
		[1, 2, 3, 4].map(amount =>
			save(provider, {
				businessName: `Garage ${amount}`,
				prices: [{ problemType: "flat_tyre", amount }],
			}),
		);
	await Promise.all(saveMany());
	await Promise.all([
		provider.put("/provider/availability", { available: true, ...provider.spot }),
		...saveMany(),
		report(provider),
		decide(provider, "approve"),
		report(provider),
	]);

	const { businessName, prices } = await profileOf(provider);
	const [row] = (await search(customer, provider.spot)).items;
	assert.equal(businessName, `Garage ${prices[0].amount}`);
	assert.deepEqual([row.businessName, row.price], [businessName, prices[0].amount]);
});

test("going available takes a position, and going unavailable does not", async () => {
	const provider = await app.provider(emptySpot(), { available: false });
	const put = body => provider.put("/provider/availability", body);
	await assertRefused(put({ available: true }), 422);
	await assertRefused(put({ available: true, lat: 0, lng: null }), 422);
	await assertRefused(put({ available: "true", lat: 0, lng: 0 }), 422);
	assert.equal((await profileOf(provider)).available, false);

	const on = await put({ available: true, lat: 0, lng: 0 });
	assert.deepEqual([on.available, on.lastLat, on.lastLng], [true, 0, 0]);
	const off = await put({ available: false });
	assert.deepEqual([off.available, off.lastSeenAt], [false, on.lastSeenAt]);
});

test("a bad position is refused, and the last good one stands", async () => {
	const provider = await app.provider(emptySpot());
	for (const body of [
		{},
		{ lat: 91, lng: 0 },
		{ lat: "1", lng: 1 },
		{ lat: null, lng: 0 },
	]) {
		await assertRefused(provider.post("/provider/position", body), 422);
	}
	const { lastLat: lat, lastLng: lng } = await profileOf(provider);
	assert.deepEqual({ lat, lng }, provider.spot);
});

test("the profile says why customers cannot see it, and a report whether to go on", async () => {
	const provider = await app.provider(emptySpot(), { approved: false });
	const check = async (hiddenBecause, onDuty) => {
		assert.equal((await profileOf(provider)).hiddenBecause, hiddenBecause);
		assert.equal(
			(await search(customer, provider.spot)).items.length,
			hiddenBecause ? 0 : 1,
		);
		assert.equal((await report(provider)).onDuty, onDuty);
	};
	await check("pending", false);
	await decide(provider, "approve");
	await agePosition(provider, 590);
	await check(null, true);
	await agePosition(provider, 601);
	await check("stale", true);

	const job = await app.requestAt("arrived", await app.customer(), provider);
	await provider.put("/provider/availability", { available: false });
	await check("busy", true);
	await provider.post(`/requests/${job.id}/complete`);
	await check("unavailable", false);
	await check("unavailable", false);

	await provider.put("/provider/availability", { available: true, ...provider.spot });
	await decide(provider, "suspend");
	await check("suspended", false);
});

test("a report names the paid requests that wait for an answer", async () => {
	const [buyer, provider] = [await app.customer(), await app.provider(emptySpot())];
	const request = await app.book(buyer, provider);
	assert.deepEqual(await report(provider), {
		waiting: [],
		available: true,
		onDuty: true,
	});
	await app.pay(buyer, request);
	assert.deepEqual((await report(provider)).waiting, [request.id]);
	await provider.post(`/requests/${request.id}/refuse`);
	assert.deepEqual((await report(provider)).waiting, []);
});

test("the price listed is the price charged, in the deployment's currency", async () => {
	const pin = emptySpot();
	const provider = await app.provider(travelFrom(pin, 0, 900), { price: 12_345 });
	const [{ price, currency }] = (await search(customer, pin)).items;
	assert.deepEqual([price, currency], [12_345, "KWD"]);

	const request = await app.requestAt("paid", await app.customer(), provider, pin);
	assert.deepEqual([request.price, request.currency], [price, currency]);
	const { items } = await app.anyone.get("/trial/ledger");
	assert.equal(items.find(({ requestId }) => requestId === request.id).charged, price);
});

test("stored prices cannot be opened under another currency", async context => {
	await app.provider(emptySpot());
	await checkCurrency();
	context.after(() => (settings.CURRENCY = "KWD"));
	settings.CURRENCY = "JPY";
	await assert.rejects(checkCurrency(), /CURRENCY is JPY, but .* prices in KWD/);
});
