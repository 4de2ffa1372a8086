import { STATUS_POLL_SECONDS } from "@roadside/rules";
import { useEffect, useSyncExternalStore } from "react";
import { useDispatch } from "react-redux";
import { keepBeating, readPulse, stopHeartbeat, watchPulse } from "../services/heartbeat";
import { reloadDashboard, useGetProfileQuery } from "../store/provider";
import { onSessionEnd } from "../store/session";
import { useDuty } from "./useDuty";
import { useOffline } from "./useOffline";

onSessionEnd(stopHeartbeat);

export const usePulse = () => useSyncExternalStore(watchPulse, readPulse);

/** Runs the heartbeat for as long as the server says the provider is on duty. Mount it once. */
export const useHeartbeat = () => {
	const dispatch = useDispatch();
	const offline = useOffline();
	const pulse = usePulse();
	const { profile, waiting = [], onDuty } = useDuty();

	// Losing or regaining the signal starts it afresh, with a beat at once.
	useEffect(() => {
		if (onDuty) return keepBeating();
		if (onDuty === false) stopHeartbeat();
	}, [onDuty, offline]);

	// No notification tells of an operator's decision, and only a listed provider's beats do.
	useGetProfileQuery(undefined, {
		skip: profile?.hiddenBecause === null && !pulse.trouble,
		pollingInterval: STATUS_POLL_SECONDS * 1000,
		skipPollingIfUnfocused: true,
	});

	// An answer that disagrees with the screens has them fetched again, once for that answer.
	const outdated =
		!pulse.onDuty ||
		profile?.hiddenBecause === "stale" ||
		pulse.waiting.length !== waiting.length ||
		waiting.some(({ id }) => !pulse.waiting.includes(id));
	const outdatedAt = outdated && pulse.reportedAt;
	useEffect(() => {
		if (outdatedAt) dispatch(reloadDashboard());
	}, [outdatedAt, dispatch]);
};
