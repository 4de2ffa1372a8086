import { distanceBetween } from "#rules";
import { ensureProfile } from "../accounts.js";
import { signUp } from "../client.js";
import { createDriver } from "./driver.js";
import { startShift } from "./shift.js";

// A pin dragged across town shows the distances change. One dropped farther off is followed.
const FOLLOW_BEYOND_M = 7000;

/** Simulated providers that use only the public API. `identity` is from `openIdentities`. */
export const startFleet = async (
	stack,
	{ roster, identity, operator, paceMs = 3000 },
) => {
	const drivers = [];
	const shifts = [];

	const hire = async (business, index) => {
		const account = identity(`fleet ${index + 1}`, credentials =>
			signUp(stack, { ...credentials, fullName: "Simulated Provider", role: "provider" }),
		);
		const profile = await ensureProfile(stack, { provider: account, operator }, business);
		const driver = createDriver({ call: account.call, business, profile, paceMs });
		drivers.push(driver);
		shifts.push(startShift({ url: stack.url, token: account.token, step: driver.step }));
	};
	const hirings = await Promise.allSettled(roster.map(hire));

	let centre = null;
	let gathering;
	return {
		/** Why each provider that could not be started was not. */
		problems: hirings.flatMap(({ reason }) => reason?.message ?? []),
		/** Resolves once the providers who are free stand around `point`. */
		gather: point => {
			if (!centre || distanceBetween(centre, point) > FOLLOW_BEYOND_M) {
				centre = point;
				const moveAll = () =>
					Promise.allSettled(drivers.map(({ gather }) => gather(point)));
				gathering = Promise.resolve(gathering).then(moveAll);
			}
			return gathering;
		},
		stop: () => Promise.all(shifts.map(end => end())),
	};
};
