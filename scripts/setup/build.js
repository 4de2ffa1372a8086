import { createHash } from "node:crypto";
import {
	existsSync,
	mkdirSync,
	readdirSync,
	readFileSync,
	rmSync,
	writeFileSync,
} from "node:fs";
import { join, relative } from "node:path";
import { precompress } from "./precompress.js";
import { node, npm, ROOT } from "./shell.js";

const WEB_BUILDS = [
	{
		name: "app",
		title: "web app",
		workspace: "frontend",
		script: "build:web",
		setting: "APP_DIR",
	},
	{
		name: "office",
		title: "back office",
		workspace: "back-office",
		script: "build",
		setting: "OFFICE_DIR",
	},
];

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|test|__tests__|__mocks__)$/;

const sourcesIn = folder =>
	readdirSync(folder, { withFileTypes: true })
		.filter(({ name }) => !NOT_SOURCE.test(name))
		.flatMap(entry => {
			const path = join(folder, entry.name);
			return entry.isDirectory() ? sourcesIn(path) : path;
		});

const fingerprint = workspace => {
	const folders = [workspace, "rules", "scripts/setup"].map(name => join(ROOT, name));
	const hash = createHash("sha256");
	for (const file of [
		join(ROOT, "package-lock.json"),
		...folders.flatMap(sourcesIn),
	].sort()) {
		hash.update(relative(ROOT, file)).update(readFileSync(file));
	}
	return hash.digest("hex");
};

const buildWeb = async ({ name, title, workspace, script, setting }) => {
	const output = join(ROOT, "dist", name);
	const stamp = join(ROOT, "dist", `${name}.fingerprint`);
	const wanted = fingerprint(workspace);
	const isBuilt = existsSync(stamp) && existsSync(join(output, "index.html"));
	if (isBuilt && readFileSync(stamp, "utf8") === wanted) return;

	console.log(`Building the ${title}…`);
	rmSync(stamp, { force: true });
	mkdirSync(output, { recursive: true });
	npm(["run", script, "--workspace", workspace], {
		NODE_ENV: "production",
		[setting]: output,
	});
	await precompress(output);
	writeFileSync(stamp, wanted);
};

export const buildPlaces = () => node("scripts/build-places.js");

/** Brings dist/ up to date, building only the parts whose sources have changed. */
export const build = async () => {
	buildPlaces();
	for (const part of WEB_BUILDS) await buildWeb(part);
};
