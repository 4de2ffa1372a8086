import { api, pagedQuery } from "./api";

export const { useGetWalletInfiniteQuery, useGetWalletTotalQuery } = api.injectEndpoints({
	endpoints: build => ({
		getWallet: build.infiniteQuery(pagedQuery("/wallet", { providesTags: ["Wallet"] })),
		// Apart from the list, whose every loaded page is fetched again on each refresh.
		getWalletTotal: build.query({
			query: () => "/wallet",
			transformResponse: ({ total, currency }) => ({ total, currency }),
			providesTags: ["Wallet"],
		}),
	}),
});
