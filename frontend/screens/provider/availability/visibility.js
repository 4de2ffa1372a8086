import { FRESH_POSITION_SECONDS } from "@roadside/rules";

/**
 * Whether customers can see an approved provider, as `{ state, until? }`. The server's word
 * is not enough: with no position or no signal it goes out of date. The provider is then
 * "fading", listed at their last position `until` it is too old, and after that "stale".
 */
export const judgeVisibility = ({ hiddenBecause, lastSeenAt }, pulse) => {
	if (hiddenBecause) return { state: hiddenBecause };
	if (!pulse.trouble) return { state: "visible" };
	const until =
		(pulse.reportedAt ?? Date.parse(lastSeenAt)) + FRESH_POSITION_SECONDS * 1000;
	return pulse.checkedAt < until ? { state: "fading", until } : { state: "stale" };
};
