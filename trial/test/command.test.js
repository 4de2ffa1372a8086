import assert from "node:assert/strict";
import { utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { createScenes } from "../../e2e/support/client.js";
import { roadside } from "../../e2e/support/nodes.js";
import { freePort } from "../../e2e/support/processes.js";
import { lanUrl } from "../addresses.js";
import { trialSettings } from "../settings.js";
import { scratchFolder, serve } from "./support.js";
import { bookNamed, dataFolder } from "./visitor.js";

const SPOT = { lat: 35.68, lng: 139.69 };

const start = async (t, env, { args = [], cwd } = {}) => {
	const child = roadside(
		["trial", ...args],
		{ TRIAL_FLEET: "1", ...env },
		cwd && { cwd },
	);
	t.after(() => child.end());
	const [, url] = await child.until(() =>
		/Open (\S+)\/\n[^]*Ctrl-C/.exec(child.output()),
	);
	const accounts = await (await fetch(`${url}/trial/accounts`)).json();
	return { ...child, url, accounts, scenes: createScenes({ url, ...accounts }) };
};

const refusal = async (args, env = {}) => {
	const { exited, output } = roadside(args, env, { cwd: scratchFolder() });
	return { code: await exited, output: output() };
};

test("a killed trial comes back with its data, and its fleet finishes the job", async t => {
	const env = { PORT: String(await freePort()), DATA_DIR: await dataFolder() };
	const first = await start(t, env);
	const visitor = await first.scenes.customer();
	const request = await bookNamed(first.scenes, visitor, SPOT, "Ridge Road Towing");

	const rival = await refusal(["trial"], { ...env, PORT: "0" });
	assert.equal(rival.code, 1);
	assert.match(rival.output, /already running/);

	await first.end("SIGKILL");
	// Spares this test the wait for the lock to go stale.
	utimesSync(join(env.DATA_DIR, "lock"), 0, 0);
	const second = await start(t, env);
	assert.deepEqual(second.accounts, first.accounts);
	await second.scenes.until(visitor, request, "accepted");
	await visitor.post(`/requests/${request.id}/arrived`);
	await second.scenes.until(visitor, request, "completed");
	assert.deepEqual((await visitor.get("/trial/ledger")).items, [
		{ requestId: request.id, charged: 8500, refunded: 0 },
	]);
	assert.equal(await second.end("SIGINT"), 0);
});

test("a trial ignores .env and live keys, and --lan warns who can see it", async t => {
	const cwd = scratchFolder();
	writeFileSync(join(cwd, ".env"), "DATABASE_URL=postgres://127.0.0.1:1/live\n");
	const liveCalls = [];
	const live = await serve(t, ({ path }, response) => {
		liveCalls.push(path);
		response.sendStatus(500);
	});
	const env = {
		PORT: String(await freePort()),
		HOST: "127.0.0.1",
		DATA_DIR: await dataFolder(),
	};
	const trial = await start(
		t,
		{ ...env, SMS_URL: live, PAYMENT_URL: live },
		{ cwd, args: ["--lan"] },
	);
	await bookNamed(trial.scenes, await trial.scenes.customer(), SPOT, "Ridge Road Towing");
	assert.deepEqual(liveCalls, []);
	assert.match(trial.output(), /Anyone on this network/);
});

test("a port in use is named", async t => {
	const { port } = new URL(await serve(t, () => {}));
	const { code, output } = await refusal(["trial"], {
		PORT: port,
		DATA_DIR: await dataFolder(),
	});
	assert.equal(code, 1);
	assert.match(output, new RegExp(`Port ${port} is in use`));
});

test("a misused command says how to use it", async () => {
	for (const args of [[], ["fly"], ["toString"], ["serve", "--fast"]]) {
		const { code, output } = await refusal(args);
		assert.equal(code, 2);
		assert.match(output, /Usage: roadside/);
	}
});

test("a trial listens on loopback unless told otherwise, and checks its settings", () => {
	assert.equal(trialSettings({ HOST: "" }).env.HOST, "127.0.0.1");
	assert.throws(() => trialSettings({ TRIAL_FLEET: "-1" }), /TRIAL_FLEET must be/);
	assert.throws(() => trialSettings({ PORT: "eighty" }), /PORT must be/);
});

test("a phone is given the Wi-Fi address rather than a bridge's", () => {
	const having = (...addresses) => ({ all: addresses.map(address => ({ address })) });
	const wifi = having("127.0.0.1", "172.17.0.1", "fe80::1", "192.168.1.20");
	assert.equal(lanUrl("0.0.0.0", 3000, wifi), "http://192.168.1.20:3000");
	assert.equal(lanUrl("172.17.0.1", 3000, wifi), "http://172.17.0.1:3000");
	assert.throws(
		() => lanUrl("0.0.0.0", 3000, having("127.0.0.1")),
		/name the address in HOST/,
	);
});
