import { api } from "./api";

export const meApi = api.injectEndpoints({
	endpoints: build => ({
		getMe: build.query({ query: () => "/me", providesTags: ["Me"] }),
		forgetCard: build.mutation({
			query: () => ({ url: "/me/card", method: "DELETE" }),
			invalidatesTags: ["Me"],
		}),
	}),
});

export const { useGetMeQuery, useForgetCardMutation } = meApi;
