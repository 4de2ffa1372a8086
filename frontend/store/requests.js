import { api, pagedQuery, post } from "./api";

const tagsAbout = requestId => [
	{ type: "Request", id: requestId },
	"Requests",
	"Profile",
	"Wallet",
];

/** The action that re-fetches whatever is on screen about a request, lists and wallet too. */
export const refreshRequest = requestId => api.util.invalidateTags(tagsAbout(requestId));

// A refused or unanswered call refreshes too: the screen follows the server, not the tap.
const actingOnRequest = (build, action, tagsOf = tagsAbout) =>
	build.mutation({
		query: ({ requestId, ...body }) => post(`/requests/${requestId}/${action}`, body),
		invalidatesTags: (_result, _error, { requestId }) => tagsOf(requestId),
		onQueryStarted: ({ requestId }, { dispatch, queryFulfilled }) =>
			queryFulfilled.then(
				({ data }) =>
					data.id === requestId &&
					dispatch(api.util.updateQueryData("getRequest", requestId, () => data)),
				() => {},
			),
	});

export const requestsApi = api.injectEndpoints({
	endpoints: build => ({
		getRequest: build.query({
			query: requestId => `/requests/${requestId}`,
			providesTags: (_result, _error, id) => [{ type: "Request", id }],
		}),
		getRequests: build.infiniteQuery(
			pagedQuery("/requests", { providesTags: ["Requests"] }),
		),
		getOpenRequests: build.query({
			query: () => ({ url: "/requests", params: { open: true } }),
			transformResponse: page => page.items,
			providesTags: ["Requests"],
		}),
		// The open requests, and the last one paid for if it ended lately with something left to do.
		getCurrentRequests: build.query({
			query: () => ({ url: "/requests", params: { current: true } }),
			transformResponse: page => page.items,
			providesTags: ["Requests"],
		}),
		getIncidentRequests: build.query({
			query: incidentId => ({ url: "/requests", params: { incidentId } }),
			transformResponse: page => page.items,
			providesTags: ["Requests"],
		}),
		createIncident: build.mutation({ query: incident => post("/incidents", incident) }),
		editIncidentNote: build.mutation({
			query: ({ id, note }) => ({
				url: `/incidents/${id}`,
				method: "PATCH",
				data: { note },
			}),
		}),
		// Lists wait for the payment's outcome, so that on a weak signal they do not delay it.
		createRequest: build.mutation({ query: booking => post("/requests", booking) }),
		payRequest: actingOnRequest(build, "pay", id => [{ type: "Request", id }]),
		markReceived: actingOnRequest(build, "received"),
		acceptRequest: actingOnRequest(build, "accept"),
		refuseRequest: actingOnRequest(build, "refuse"),
		confirmArrival: actingOnRequest(build, "arrived"),
		completeRequest: actingOnRequest(build, "complete"),
		cancelRequest: actingOnRequest(build, "cancel"),
		reportProblem: actingOnRequest(build, "report"),
		rateRequest: build.mutation({
			query: rating => post("/ratings", rating),
			invalidatesTags: (_result, _error, { requestId }) => tagsAbout(requestId),
		}),
	}),
});

export const {
	useGetRequestQuery,
	useGetRequestsInfiniteQuery,
	useGetOpenRequestsQuery,
	useGetCurrentRequestsQuery,
	useGetIncidentRequestsQuery,
	useCreateIncidentMutation,
	useEditIncidentNoteMutation,
	useCreateRequestMutation,
	usePayRequestMutation,
	useMarkReceivedMutation,
	useAcceptRequestMutation,
	useRefuseRequestMutation,
	useConfirmArrivalMutation,
	useCompleteRequestMutation,
	useCancelRequestMutation,
	useReportProblemMutation,
	useRateRequestMutation,
} = requestsApi;
