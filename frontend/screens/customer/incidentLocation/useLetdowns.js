import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { useGetIncidentRequestsQuery } from "../../../store/requests";

/** "refused" or "expired", by the id of each provider who has already let this incident go. */
export const useLetdowns = incident => {
	const { currentData: requests } = useGetIncidentRequestsQuery(
		incident?.id ?? skipToken,
	);
	return useMemo(
		() =>
			Object.fromEntries(
				(requests ?? [])
					.filter(request => request.refusedAt || request.expiredAt)
					.map(request => [request.providerId, request.refusedAt ? "refused" : "expired"])
					.reverse(),
			),
		[requests],
	);
};
