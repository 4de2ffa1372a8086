import { UNANSWERED_STATUSES } from "@roadside/rules";
import { useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import { selectServerAheadMs } from "../store/serverClock";

// Several looks a second, so that no second is skipped. Only a new value renders.
const ticking = onTick => {
	const timer = setInterval(onTick, 250);
	return () => clearInterval(timer);
};
const still = () => () => {};

/** Whole seconds left to answer, on the server's clock. Null unless an answer is awaited. */
export const useSecondsLeft = request => {
	const aheadMs = useSelector(selectServerAheadMs);
	const awaited = UNANSWERED_STATUSES.includes(request?.status);
	return useSyncExternalStore(awaited ? ticking : still, () => {
		if (!awaited) return null;
		const leftMs = Date.parse(request.answerBy) - aheadMs - Date.now();
		return Math.max(Math.ceil(leftMs / 1000), 0);
	});
};
