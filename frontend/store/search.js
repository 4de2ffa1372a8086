import { api, pagedQuery } from "./api";

export const searchApi = api.injectEndpoints({
	endpoints: build => ({
		// Takes `{ lat, lng, vehicleType, problemType }`, which each page carries as `need`.
		searchProviders: build.infiniteQuery(
			pagedQuery("/providers", {
				transformResponse: (page, _meta, { queryArg }) => ({ ...page, need: queryArg }),
			}),
		),
	}),
});

export const { useSearchProvidersInfiniteQuery } = searchApi;
