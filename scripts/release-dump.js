// Saves a small database of this version, which every later release must be able to open.
// Run it when releasing, and leave the dumps of earlier releases alone.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createScenes } from "../e2e/support/client.js";
import { addOperator, startCluster } from "../e2e/support/nodes.js";
import { postgresProgram } from "../e2e/support/postgres.js";
import { run } from "../e2e/support/processes.js";
import { playReleaseScene, RELEASE_ACCOUNTS } from "../e2e/support/releaseScene.js";
import { ROOT } from "./setup/shell.js";

const { version } = JSON.parse(readFileSync(join(ROOT, "package.json")));
const file = join(ROOT, "e2e/system/releases", `${version}.sql`);

const { env, nodes, standInsUrl, stop } = await startCluster({ count: 1 });
try {
	const operator = await addOperator(env, RELEASE_ACCOUNTS.operator);
	await playReleaseScene(createScenes({ url: nodes[0].url, operator, standInsUrl }));
	await nodes[0].stop();
	await run(await postgresProgram("pg_dump"), [
		"--no-owner",
		"--file",
		file,
		env.DATABASE_URL,
	]);
	// Less the comments, and the commands that only the newest psql knows.
	const noise = /^(--( .*)?|\\(un)?restrict .*|)\n/gm;
	writeFileSync(file, readFileSync(file, "utf8").replace(noise, ""));
	console.log(`Wrote ${file}`);
} finally {
	await stop();
}
