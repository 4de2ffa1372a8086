// Sets the checkout up and runs the named suites, by default those that need only Node.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { build, buildPlaces } from "./setup/build.js";
import { install } from "./setup/install.js";
import { node, npm, ROOT } from "./setup/shell.js";

const nodeTests = folder => {
	const files = readdirSync(join(ROOT, folder)).filter(name => name.endsWith(".test.js"));
	const flags = [
		"--test",
		"--test-reporter=spec",
		`--test-concurrency=${availableParallelism()}`,
	];
	node(...flags, ...files.map(name => join(folder, name)));
};

const SUITES = {
	rules: () => nodeTests("rules/test"),
	backend: () => nodeTests("backend/test"),
	trial: () => nodeTests("trial/test"),
	frontend: () => npm(["test", "--workspace", "frontend"]),
	postgres: () => node("scripts/with-postgres.js", "scripts/test.js", "backend"),
	browser: () => build().then(() => npm(["exec", "playwright", "test"])),
	system: () => build().then(() => nodeTests("e2e/system")),
};

const named = process.argv.slice(2);
const unknown = named.find(name => !Object.hasOwn(SUITES, name));
if (unknown) {
	console.error(
		`There is no suite "${unknown}". Choose from ${Object.keys(SUITES).join(", ")}.`,
	);
	process.exit(2);
}

install();
buildPlaces();
for (const name of named.length ? named : ["rules", "backend", "trial", "frontend"]) {
	await SUITES[name]();
}
