import { useIsFocused, useNavigation } from "@react-navigation/native";
import { STATUS_POLL_SECONDS } from "@roadside/rules";
import { useEffect, useRef } from "react";
import { requestsApi, useGetOpenRequestsQuery } from "../../../store/requests";

const holdsMoney = ({ status, paymentState }) =>
	status !== "awaiting_payment" || paymentState === "processing";

/**
 * The open requests that the customer has paid for, and their query. The app reopens on the
 * newest one, or else on a payment that was cut short, unless the customer is `busy` with
 * something else by the time it is known.
 */
export const useOpenRequests = ({ busy }) => {
	const navigation = useNavigation();
	const focused = useIsFocused();
	const { data } = requestsApi.endpoints.getOpenRequests.useQueryState();
	const query = useGetOpenRequestsQuery(undefined, {
		pollingInterval: focused && data?.length ? STATUS_POLL_SECONDS * 1000 : 0,
		skipPollingIfUnfocused: true,
	});

	const decided = useRef(false);
	useEffect(() => {
		if (decided.current) return;
		decided.current = Boolean(data) || busy || !focused;
		if (busy || !focused || !data) return;
		const [paid, begun] = [data.find(holdsMoney), data.find(open => open.paymentState)];
		if (paid) navigation.navigate("RequestStatus", { requestId: paid.id });
		else if (begun) navigation.navigate("Payment", { requestId: begun.id });
	}, [data, busy, focused, navigation]);

	return { query, requests: data?.filter(holdsMoney) ?? [] };
};
