import { STATUS_POLL_SECONDS } from "@roadside/rules";
import { useQuery } from "@tanstack/react-query";
import { callApi } from "../services/http.js";

const REFUND_POLL_SECONDS = 2;

/** Reads `/operator<path>` and keeps it fresh, more often while it shows a refund under way. */
export const useOffice = (path, params) =>
	useQuery({
		queryKey: [path, params],
		queryFn: ({ signal }) => callApi({ url: `/operator${path}`, params, signal }),
		refetchInterval: ({ state }) =>
			1000 *
			(state.data?.refundState === "pending" ? REFUND_POLL_SECONDS : STATUS_POLL_SECONDS),
	});
