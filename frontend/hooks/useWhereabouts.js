import { useEffect, useReducer } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { askAccess } from "../services/location";
import { locate, selectWhereabouts, waitEnded } from "../store/whereabouts";
import { useInFront } from "./useInFront";

/**
 * `{ access, fix, stale, gaveUp }`, kept current while `active`, for at most `forMs` at a time.
 * Access is read again on each return to the front, as from the system's settings.
 * `retry()` starts over, after the system's prompt if that has yet to be answered.
 */
export const useWhereabouts = ({ active, forMs }) => {
	const dispatch = useDispatch();
	const whereabouts = useSelector(selectWhereabouts, shallowEqual);
	const inFront = useInFront();
	const [attempt, startOver] = useReducer(count => count + 1, 0);

	useEffect(() => {
		if (!active || !inFront) return undefined;
		const stop = dispatch(locate());
		const timer = forMs && setTimeout(stop, forMs);
		return () => {
			clearTimeout(timer);
			stop();
		};
	}, [dispatch, active, inFront, forMs, attempt]);

	const retry = async () => {
		if (whereabouts.access === "askable") await askAccess();
		dispatch(waitEnded(false));
		startOver();
	};
	return { ...whereabouts, retry };
};
