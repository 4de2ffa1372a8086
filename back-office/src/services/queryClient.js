import { QueryClient } from "@tanstack/react-query";
import { readSession, watchSession } from "./session.js";

// By default a call made offline waits, and is sent unasked on reconnection. A refund must
// fail in front of the operator instead.
const networkMode = "always";

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { networkMode, retry: false, refetchOnReconnect: true },
		mutations: { networkMode },
	},
});

watchSession(() => readSession().token || queryClient.clear());
