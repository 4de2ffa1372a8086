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
		strikes: name => faults.current[name] > 0 && faults.random() < faults.current[name],
	};
	faults.set();
	return faults;
};
