import * as z from "zod";
import { seededRandom } from "./random.js";

/** How often a fault strikes: 0 to 1, or true for always. */
export const chance = z
	.union([z.boolean().transform(Number), z.number().min(0).max(1)])
	.default(0);

export const milliseconds = fallback => z.int().min(0).max(86_400_000).default(fallback);

/** A stand-in's switches. `set` replaces them all, so `set({})` ends every fault. */
export const createFaults = shape => {
	const schema = z.strictObject({
		seed: z.union([z.number(), z.string()]).default(1),
		...shape,
	});
	const faults = {
		set: chosen => {
			faults.current = schema.parse(chosen ?? {});
			faults.random = seededRandom(faults.current.seed);
			return faults.current;
		},
		/** How often each fault has struck since the start, whatever has been set since. */
		struck: {},
		strikes: name => {
			const hit = faults.current[name] > 0 && faults.random() < faults.current[name];
			if (hit) faults.struck[name] = (faults.struck[name] ?? 0) + 1;
			return hit;
		},
	};
	faults.set();
	return faults;
};
