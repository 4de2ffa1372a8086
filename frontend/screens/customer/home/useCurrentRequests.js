import { useIsFocused, useNavigation } from "@react-navigation/native";
import { STATUS_POLL_SECONDS } from "@roadside/rules";
import { useEffect, useRef } from "react";
import { requestsApi, useGetCurrentRequestsQuery } from "../../../store/requests";
import { holdsMoney, isOpen } from "../orders";

const mayChange = request => isOpen(request) || request.refundState === "pending";

/**
 * The `open` requests that the customer has paid for, one that `ended` lately, and their query.
 * The app reopens on the newest open one, or else on a payment that was cut short, unless the
 * customer is `busy` with something else by the time it is known.
 */
export const useCurrentRequests = ({ busy }) => {
	const navigation = useNavigation();
	const focused = useIsFocused();
	const { data } = requestsApi.endpoints.getCurrentRequests.useQueryState();
	const query = useGetCurrentRequestsQuery(undefined, {
		pollingInterval: focused && data?.some(mayChange) ? STATUS_POLL_SECONDS * 1000 : 0,
		skipPollingIfUnfocused: true,
	});

	const decided = useRef(false);
	useEffect(() => {
		if (decided.current) return;
		decided.current = Boolean(data) || busy || !focused;
		if (busy || !focused || !data) return;
		const paid = data.find(holdsMoney);
		const begun = data.find(request => isOpen(request) && request.paymentState);
		if (paid) navigation.navigate("RequestStatus", { requestId: paid.id });
		else if (begun) navigation.navigate("Payment", { requestId: begun.id });
	}, [data, busy, focused, navigation]);

	return {
		query,
		open: data?.filter(holdsMoney) ?? [],
		ended: data?.find(request => !isOpen(request)),
	};
};
