import { watchFixes } from "./gps";

export {
	askAccess,
	CAN_OPEN_SETTINGS,
	openLocationSettings,
	readAccess,
	readLastFix,
	watchFixes,
} from "./gps";

/** The longest that anyone is kept waiting for a position. */
export const FIX_TIMEOUT_MS = 10_000;

const RECENT_MS = 2 * 60_000;

export const canLocate = access => access === "granted" || access === "approximate";

/** A phone may answer with a fix that it took hours ago. */
export const isRecent = fix => Date.now() - fix.takenAt <= RECENT_MS;

/** A recent fix, or null when none comes in time. It never prompts and never rejects. */
export const getFix = () =>
	new Promise(resolve => {
		const settle = fix => {
			clearTimeout(timer);
			stop();
			resolve(fix);
		};
		const timer = setTimeout(settle, FIX_TIMEOUT_MS, null);
		const stop = watchFixes(
			fix => isRecent(fix) && settle(fix),
			() => settle(null),
		);
	});
