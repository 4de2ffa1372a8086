import { api } from "./api";

/** A PUT that answers with the profile. One that failed may still have been carried out. */
const changingProfile = (build, url) =>
	build.mutation({
		query: data => ({ url, method: "PUT", data }),
		invalidatesTags: ["Profile"],
		onQueryStarted: (_body, { dispatch, queryFulfilled }) =>
			queryFulfilled.then(
				({ data: value }) =>
					dispatch(api.util.upsertQueryEntries([{ endpointName: "getProfile", value }])),
				() => {},
			),
	});

export const providerApi = api.injectEndpoints({
	endpoints: build => ({
		getProfile: build.query({
			query: () => "/provider/profile",
			providesTags: ["Profile"],
		}),
		saveProfile: changingProfile(build, "/provider/profile"),
		setAvailability: changingProfile(build, "/provider/availability"),
	}),
});

export const { useGetProfileQuery, useSaveProfileMutation, useSetAvailabilityMutation } =
	providerApi;

/** Re-fetches the profile, the open requests and the wallet. Resolves once they have come. */
export const reloadDashboard = () => dispatch => {
	dispatch(api.util.invalidateTags(["Profile", "Requests", "Wallet"]));
	return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
};
