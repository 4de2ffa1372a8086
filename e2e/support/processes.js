import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import getPort, { portNumbers } from "get-port";

const KEPT_OUTPUT = 200_000;
const running = new Map();

process.on("exit", () => {
	for (const [child, signal] of running) child.kill(signal);
});

/**
 * A port that stays free until it is used, also across a restart: it lies below those that the
 * system hands to a `listen(0)` or an outgoing connection.
 */
export const freePort = () =>
	getPort({ host: "127.0.0.1", port: portNumbers(randomInt(11_000, 32_000), 32_767) });

/** Polls until `check` gives something truthy, and gives that. A throw counts as not yet. */
export const eventually = async (what, check, { timeoutMs = 60_000 } = {}) => {
	const deadline = Date.now() + timeoutMs;
	for (;;) {
		let cause;
		try {
			const result = await check();
			if (result) return result;
		} catch (error) {
			cause = error;
		}
		if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`, { cause });
		await sleep(50);
	}
};

/** A child process that gets `lastSignal` if it would outlive this one. */
export const launch = (command, args, { lastSignal = "SIGKILL", ...options } = {}) => {
	const child = spawn(command, args, { stdio: ["ignore", "pipe", "pipe"], ...options });
	running.set(child, lastSignal);
	let output = "";
	for (const stream of [child.stdout, child.stderr]) {
		stream.setEncoding("utf8").on("data", text => {
			output += text;
			if (output.length > 2 * KEPT_OUTPUT) output = output.slice(-KEPT_OUTPUT);
		});
	}
	const exited = once(child, "close")
		.then(([code, signal]) => code ?? signal)
		.catch(error => error.code)
		.finally(() => running.delete(child));

	return {
		pid: child.pid,
		stdin: child.stdin,
		output: () => output,
		/** Gives the exit code, or the signal's name. */
		exited,
		end: (signal = "SIGTERM") => {
			child.kill(signal);
			return exited;
		},
		/** Waits for `check`, and fails with the output if the process ends first. */
		until: async (check, limits) => {
			const isOver = () => !running.has(child);
			const result = await eventually(command, () => isOver() || check(), limits).catch(
				() => child.kill(lastSignal) && null,
			);
			if (result && !isOver()) return result;
			throw new Error(`${command} did not get ready (${await exited}):\n${output}`);
		},
	};
};

/** Runs a command to its end and gives its output. Throws unless it succeeds. */
export const run = async (command, args, options) => {
	const { exited, output } = launch(command, args, options);
	const code = await exited;
	if (code !== 0) throw new Error(`${command} ended with ${code}:\n${output()}`);
	return output();
};
