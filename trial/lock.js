import { mkdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import lockfile from "proper-lockfile";

const TIMING = { stale: 10_000, update: 1000 };
const RETRY_MS = 250;

/**
 * Takes `dataDir` for this process and gives the function that frees it. A running holder
 * keeps touching its lock and is told apart by that; a killed one's lock is waited out.
 */
export const lockDataDir = async dataDir => {
	await mkdir(dataDir, { recursive: true, mode: 0o700 });
	const lockfilePath = join(dataDir, "lock");
	let firstTouch;
	for (;;) {
		try {
			return await lockfile.lock(dataDir, { ...TIMING, lockfilePath });
		} catch (error) {
			if (error.code !== "ELOCKED") throw error;
		}
		const touch = (await stat(lockfilePath).catch(() => null))?.mtimeMs;
		firstTouch ??= touch;
		if (touch && touch !== firstTouch) {
			throw new Error(
				`A trial is already running on ${dataDir}. Stop it first, or give this one ` +
					"its own DATA_DIR and PORT.",
			);
		}
		await sleep(RETRY_MS);
	}
};
