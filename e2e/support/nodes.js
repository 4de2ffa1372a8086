import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startStandIns } from "../../trial/standIns.js";
import { newPhone, PASSWORD } from "./client.js";
import { startPostgres } from "./postgres.js";
import { freePort, launch } from "./processes.js";

const COMMAND = join(import.meta.dirname, "../../cli/roadside.js");

export const isHealthy = async url => (await fetch(`${url}/health`)).ok;

/** Starts `roadside` with exactly these settings: it sees no .env and none of ours. */
export const roadside = (args, env, { command = COMMAND, ...options } = {}) =>
	launch(process.execPath, [command, ...args], {
		cwd: import.meta.dirname,
		env: { PATH: process.env.PATH, ...env },
		...options,
	});

/** Makes an operator with the real command, and gives `{ phone, password }`. */
export const addOperator = async (
	env,
	{ phone = newPhone(), password = PASSWORD } = {},
) => {
	const args = ["create-operator", "--name", "Test Operator", "--phone", phone];
	const { stdin, exited, output } = roadside(args, env, { stdio: "pipe" });
	stdin.end(`${password}\n`);
	if ((await exited) !== 0) throw new Error(output());
	return { phone, password };
};

/** A real `roadside serve` process. `command` runs another copy's cli/roadside.js. */
export const startNode = async (env, options) => {
	const port = env.PORT ?? (await freePort());
	const url = `http://127.0.0.1:${port}`;
	let child;
	const restart = async () => {
		await child?.end("SIGKILL");
		child = roadside(["serve"], { ...env, PORT: String(port) }, options);
		await child.until(() => isHealthy(url));
	};
	await restart();
	return {
		url,
		pid: () => child.pid,
		output: () => child.output(),
		/** kill -9. */
		kill: () => child.end("SIGKILL"),
		/** Kills the node if it still runs, and waits until it is healthy on the same port. */
		restart,
		/** SIGTERM. Gives the exit code. */
		stop: () => child.end(),
	};
};

/**
 * `count` nodes on one PostgreSQL, with the stand-ins in this process and webhooks dealt
 * to the nodes in turn. A cluster is started unless `env` has a DATABASE_URL; `settings`
 * are its settings. `standInsUrl` serves /trial/sms, /trial/ledger and the checkout page.
 * With a PUBLIC_URL in `env`, webhooks go there instead.
 */
export const startCluster = async ({
	count = 2,
	env: given = {},
	settings,
	command,
} = {}) => {
	const dataDir = await mkdtemp(join(tmpdir(), "roadside-cluster-"));
	const postgres = given.DATABASE_URL ? null : await startPostgres({ settings });
	const ports = await Promise.all(Array.from({ length: count }, freePort));
	const urls = ports.map(port => `http://127.0.0.1:${port}`);
	const standIns = await startStandIns({
		dataDir,
		webhookUrls: (given.PUBLIC_URL ? [given.PUBLIC_URL] : urls).map(
			url => `${url}/webhooks/payment`,
		),
	});
	const env = {
		...standIns.env,
		DATABASE_URL: await postgres?.createDatabase("roadside"),
		PUBLIC_URL: urls[0],
		...given,
	};

	const starts = await Promise.allSettled(
		ports.map(PORT => startNode({ ...env, PORT }, { command })),
	);
	const nodes = starts.map(({ value }) => value);
	const stop = async () => {
		await Promise.all(nodes.map(node => node?.kill()));
		await standIns.stop();
		await postgres?.stop();
		await rm(dataDir, { recursive: true, force: true });
	};
	const failure = starts.find(({ reason }) => reason);
	if (failure) {
		await stop();
		throw failure.reason;
	}
	const { payments, sms, url: standInsUrl } = standIns;
	return { nodes, env, postgres, payments, sms, standInsUrl, stop };
};
