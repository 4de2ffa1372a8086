import { createApi } from "@reduxjs/toolkit/query/react";
import { callApi } from "../services/http";

// An endpoint's `query` gives a path, or axios's `{ url, method, params, data }`.
const baseQuery = (request, { signal }) =>
	callApi({ signal, ...(typeof request === "string" ? { url: request } : request) }).then(
		data => ({ data }),
		error => ({ error }),
	);

/** Each area's file adds its endpoints to this. */
export const api = createApi({
	baseQuery,
	tagTypes: ["Me", "Vehicles", "Request", "Requests", "Profile", "Wallet"],
	refetchOnMountOrArgChange: true,
	refetchOnReconnect: true,
	refetchOnFocus: true,
	endpoints: () => ({}),
});

export const post = (url, data) => ({ url, method: "POST", data });

/** The endpoint definition for one of the API's `{ items, nextCursor }` lists. */
export const pagedQuery = (url, definition) => ({
	infiniteQueryOptions: {
		initialPageParam: null,
		getNextPageParam: page => page.nextCursor,
	},
	query: ({ queryArg, pageParam }) => ({
		url,
		params: { ...queryArg, cursor: pageParam },
	}),
	...definition,
});
