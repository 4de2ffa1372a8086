import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { npm, ROOT } from "./shell.js";

const read = path => JSON.parse(readFileSync(join(ROOT, path), "utf8"));

// npm records what it installed, however it was run.
const INSTALLED = "node_modules/.package-lock.json";

const isInstalled = () => {
	if (!existsSync(join(ROOT, INSTALLED))) return false;
	const have = read(INSTALLED).packages;
	return Object.entries(read("package-lock.json").packages)
		.filter(([path]) => path.includes("node_modules/"))
		.every(([path, { version, optional }]) =>
			have[path] ? have[path].version === version : optional,
		);
};

/** Installs the lockfile's packages unless they are there. Uses nothing but Node. */
export const install = () => {
	if (isInstalled()) return;
	console.log("Installing dependencies…");
	// `ci` would throw away what is there, to change perhaps one package.
	const command = existsSync(join(ROOT, INSTALLED)) ? ["install", "--no-save"] : ["ci"];
	npm([...command, "--include=dev"]);
};
