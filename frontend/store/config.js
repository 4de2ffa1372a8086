import { api } from "./api";

export const configApi = api.injectEndpoints({
	endpoints: build => ({
		getConfig: build.query({ query: () => "/config" }),
	}),
});

export const { useGetConfigQuery } = configApi;
