import assert from "node:assert/strict";
import { existsSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, before, test } from "node:test";
import { ROOT } from "../../scripts/setup/shell.js";
import { scratchFolder } from "../../trial/test/support.js";
import { bookNamed } from "../../trial/test/visitor.js";
import { createScenes } from "../support/client.js";
import { freePort, launch, run } from "../support/processes.js";

const PARIS = { lat: 48.8566, lng: 2.3522 };

// npm tells the scripts that it runs about this checkout, which the install must not see.
const env = Object.fromEntries(
	Object.entries(process.env).filter(
		([name]) =>
			!/^(npm_(package|lifecycle|config_(local_)?prefix)|INIT_CWD|DATABASE_URL)/.test(
				name,
			),
	),
);

const home = scratchFolder();
const installed = join(home, "node_modules", "roadside");
const filesOf = folder => readdirSync(folder, { recursive: true }).sort();

// PACKAGE_SPEC tries another way in, such as git+file:///path/to/checkout.
const packageSpec = async () => {
	if (process.env.PACKAGE_SPEC) return process.env.PACKAGE_SPEC;
	const folder = scratchFolder();
	await run("npm", ["pack", "--pack-destination", folder], { cwd: ROOT, env });
	return join(folder, readdirSync(folder)[0]);
};

let shipped;
let trial;
let url;
before(async () => {
	writeFileSync(join(home, "package.json"), "{}");
	const flags = ["--prefer-offline", "--no-audit", "--no-fund"];
	await run("npm", ["install", ...flags, await packageSpec()], { cwd: home, env });
	shipped = filesOf(installed);

	const command = join(home, "node_modules", ".bin", "roadside");
	trial = launch(command, ["trial"], {
		cwd: home,
		env: { PATH: env.PATH, PORT: String(await freePort()) },
	});
	[, url] = await trial.until(() => /Open (\S+)\/\n/.exec(trial.output()));
});
after(() => trial?.end());

test("the package holds what an operator needs, and no tests or app sources", async () => {
	for (const file of [".env.example", "deploy/nginx.conf", "docs/deployment.md"]) {
		assert.ok(shipped.includes(file), `${file} is missing`);
	}
	const unwanted = /^(frontend|back-office|e2e|bench|\.data|\.env$)|^\w+\/test\b/;
	assert.deepEqual(
		shipped.filter(file => unwanted.test(file)),
		[],
	);
	assert.match(
		await run("npx", ["--no", "--", "roadside", "--help"], { cwd: home, env }),
		/Usage/,
	);
});

for (const path of ["/app/", "/office/"]) {
	test(`${path} is served with its scripts, compressed and cached`, async () => {
		const page = await (await fetch(url + path)).text();
		const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)];
		assert.ok(scripts.length);
		for (const [, source] of scripts) {
			const response = await fetch(new URL(source, url + path), {
				headers: { "accept-encoding": "br, gzip" },
			});
			assert.equal(response.status, 200);
			assert.equal(response.headers.get("content-encoding"), "br");
			assert.match(response.headers.get("cache-control"), /immutable/);
			assert.ok((await response.text()).length);
		}
	});
}

test("every built file is shipped", () => {
	for (const part of ["app", "office", "places"]) {
		const built = join(ROOT, "dist", part);
		const missing = filesOf(built).filter(
			file => !existsSync(join(installed, "dist", part, file)),
		);
		assert.deepEqual(missing, []);
	}
});

test("the installed trial runs the core job, with its data outside node_modules", async () => {
	const accounts = await (await fetch(`${url}/trial/accounts`)).json();
	const scenes = createScenes({ url, ...accounts });
	const customer = await scenes.customer();
	const request = await bookNamed(scenes, customer, PARIS, "Ridge Road Towing");
	assert.match(request.incident.address, /Paris/);
	await scenes.until(customer, request, "accepted");
	await customer.post(`/requests/${request.id}/arrived`);
	await scenes.until(customer, request, "completed");

	assert.equal(await trial.end(), 0);
	assert.ok(statSync(join(home, ".data", "database")).isDirectory());
	assert.deepEqual(filesOf(installed), shipped);
});
