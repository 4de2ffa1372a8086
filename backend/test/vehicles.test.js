import assert from "node:assert/strict";
import { test } from "node:test";
import { CAR } from "../../e2e/support/client.js";
import { assertRefused, exchange, startTestServer } from "./support/server.js";

const app = await startTestServer();

test("plates are normalised, and two customers may share one", async () => {
	const owners = [
		await app.customer({ vehicle: { plate: "tü ab 123" } }),
		await app.customer({ vehicle: { plate: "TÜ \u2013 AB--123" } }),
	];
	for (const owner of owners) {
		const { items } = await owner.get("/vehicles");
		assert.deepEqual(items, [
			{ ...CAR, id: owner.vehicle.id, plate: "TÜ-AB-123", year: null },
		]);
	}
});

test("a change touches only the fields given", async () => {
	const owner = await app.customer({ vehicle: { year: 2019 } });
	const path = `/vehicles/${owner.vehicle.id}`;
	const changed = await owner.patch(path, { plate: "а123вс77", ownerId: "someone else" });
	assert.deepEqual(changed, { ...owner.vehicle, plate: "А123ВС77" });
	assert.equal((await owner.patch(path, { year: null })).year, null);

	const json = { type: "lorry", plate: "?" };
	const { body } = await exchange(`${app.url}${path}`, {
		method: "PATCH",
		token: owner.token,
		json,
	});
	assert.deepEqual(Object.keys(body.error.fields), ["type", "plate"]);
});

test("vehicles are their owner's alone", async () => {
	const [owner, stranger, provider] = [
		await app.customer(),
		await app.customer(),
		await app.provider(),
	];
	const path = `/vehicles/${owner.vehicle.id}`;
	await assertRefused(stranger.patch(path, { colour: "Red" }), 404);
	await assertRefused(stranger.delete(path), 404);
	await assertRefused(app.book(stranger, provider, { vehicleId: owner.vehicle.id }), 404);
	await assertRefused(provider.get("/vehicles"), 403);
});

test("deletion waits for the open request, is soft, and leaves history whole", async () => {
	const [owner, provider] = [await app.customer(), await app.provider()];
	const path = `/vehicles/${owner.vehicle.id}`;
	const request = await app.requestAt("arrived", owner, provider);
	await assertRefused(owner.delete(path), 409, "vehicle_in_use");
	await owner.patch(path, { plate: "NEW-1" });
	await provider.post(`/requests/${request.id}/complete`);

	await owner.delete(path);
	assert.deepEqual((await owner.get("/vehicles")).items, []);
	assert.equal((await owner.get("/me")).hasSavedVehicle, true);
	assert.equal((await owner.get(`/requests/${request.id}`)).vehicle.plate, CAR.plate);
	await assertRefused(app.book(owner, provider), 404);
});

test("an account holds no more vehicles than one page shows", async () => {
	const owner = await app.customer();
	for (let count = 1; count < 50; count += 1) await owner.post("/vehicles", CAR);
	await assertRefused(owner.post("/vehicles", CAR), 409, "too_many_vehicles");
});
