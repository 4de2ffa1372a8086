import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD, newPhone } from "../../e2e/support/client.js";
import { exchange, startTestServer } from "./support/server.js";

// Every call comes from loopback, and plays the proxy to say on whose behalf.
const app = await startTestServer({ RATE_LIMIT_SCALE: "1", TRUST_PROXY: "loopback" });

const from = (address, path, json) =>
	exchange(`${app.url}${path}`, { json, headers: { "x-forwarded-for": address } });

const statusesOf = async (times, call) => {
	const statuses = [];
	for (let turn = 0; turn < times; turn += 1) statuses.push((await call(turn)).status);
	return statuses;
};

test("guessing a password stops after ten tries, without locking its owner out", async () => {
	const { phone } = await app.signUp("customer");
	const guess = turn =>
		from(`2001:db8::${turn}`, "/auth/sign-in", { phone, password: "a guess" });
	assert.deepEqual(await statusesOf(11, guess), [...Array(10).fill(422), 429]);

	const { headers, body } = await guess(99);
	assert.ok(Number(headers.get("retry-after")) > 0);
	assert.match(body.error.message, /Try again in \d+ minutes/);
	assert.equal(
		(await from("192.0.2.7", "/auth/sign-in", { phone, password: PASSWORD })).status,
		200,
	);
});

test("codes to one number stop after five, without locking its owner out", async () => {
	const { phone } = await app.signUp("customer");
	const ask = address => from(address, "/auth/forgot", { phone });
	assert.deepEqual(await statusesOf(6, () => ask("192.0.2.8")), [
		...Array(5).fill(204),
		429,
	]);
	assert.equal((await ask("192.0.2.9")).status, 204);
});

test("many phones behind one carrier address can all sign up", async () => {
	const account = () => ({
		fullName: "Test Driver",
		phone: newPhone(),
		password: PASSWORD,
		role: "customer",
	});
	const answers = await Promise.all(
		Array.from({ length: 40 }, () => from("192.0.2.10", "/auth/sign-up", account())),
	);
	assert.deepEqual(
		answers.map(({ status }) => status),
		Array(40).fill(201),
	);
});

test("searches are limited for each user alone", async () => {
	const [busy, other] = [await app.signUp("customer"), await app.signUp("customer")];
	const search = ({ token }) =>
		exchange(`${app.url}/providers?lat=0&lng=0&vehicleType=car&problemType=fuel`, {
			token,
		});
	assert.deepEqual(await statusesOf(121, () => search(busy)), [
		...Array(120).fill(200),
		429,
	]);
	assert.equal((await search(other)).status, 200);
});
