import { createHash } from "node:crypto";

/** Like `Math.random`, but one seed always gives the same run of numbers. */
export const seededRandom = seed => {
	let draws = 0;
	return () =>
		createHash("sha256").update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
};
