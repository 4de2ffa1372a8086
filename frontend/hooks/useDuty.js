import { BUSY_STATUSES, UNANSWERED_STATUSES } from "@roadside/rules";
import { useGetProfileQuery } from "../store/provider";
import { useGetOpenRequestsQuery } from "../store/requests";
import { useStatusPolling } from "./useLiveRequest";

/**
 * Where the provider stands: their `profile`, the `job` in hand, and the requests `waiting`
 * for an answer, most urgent first. `onDuty` is whether their position should be reported,
 * and undefined until that is known.
 */
export const useDuty = () => {
	const profileQuery = useGetProfileQuery();
	const profile = profileQuery.data;
	const listed = profile?.status === "approved" && profile.available;

	const pollingInterval = useStatusPolling();
	const requestsQuery = useGetOpenRequestsQuery(undefined, { pollingInterval });
	const requests = requestsQuery.data;
	const job = requests?.find(({ status }) => BUSY_STATUSES.includes(status));
	const waiting = requests
		?.filter(({ status }) => UNANSWERED_STATUSES.includes(status))
		.sort((a, b) => new Date(a.answerBy) - new Date(b.answerBy));

	const onDuty = listed || Boolean(job) || (profile && requests ? false : undefined);
	return { profileQuery, requestsQuery, profile, job, waiting, onDuty };
};
