import { createSlice } from "@reduxjs/toolkit";
import {
	clearCredentials,
	readCredentials,
	saveCredentials,
} from "../services/credentials";
import { callApi } from "../services/http";
import { clearOfflineCopy, readOfflineCopy } from "../services/offlineCopy";
import { api, post } from "./api";
import { configApi } from "./config";
import { meApi } from "./me";
import { providerApi } from "./provider";
import { vehiclesApi } from "./vehicles";

/** `status` is "restoring", "signedOut" or "signedIn". A session may lack its user until /me answers. */
export const sessionSlice = createSlice({
	name: "session",
	initialState: { status: "restoring", user: null, expired: false },
	reducers: {
		sessionOpened: (_state, { payload: user }) => ({
			status: "signedIn",
			user,
			expired: false,
		}),
		sessionEnded: (_state, { payload }) => ({
			status: "signedOut",
			user: null,
			...payload,
		}),
	},
	extraReducers: builder =>
		builder
			.addMatcher(meApi.endpoints.getMe.matchFulfilled, (state, { payload }) => {
				if (state.status === "signedIn") state.user = payload;
			})
			.addMatcher(vehiclesApi.endpoints.addVehicle.matchFulfilled, ({ user }) => {
				if (user) user.hasSavedVehicle = true;
			})
			.addMatcher(providerApi.endpoints.saveProfile.matchFulfilled, ({ user }) => {
				if (user) user.hasProviderProfile = true;
			}),
});

export const { sessionOpened, sessionEnded } = sessionSlice.actions;
export const selectSession = state => state.session;

const endHandlers = new Set();

/**
 * Runs `handler` whenever a session ends, by sign-out or by a 401, to stop what runs outside
 * the screens. The token is gone by then, and the server drops the push endpoint itself.
 */
export const onSessionEnd = handler => {
	endHandlers.add(handler);
	return () => endHandlers.delete(handler);
};

/** Takes the API's answer to a sign-in. */
export const openSession =
	({ token, user }) =>
	async dispatch => {
		await saveCredentials({ token, userId: user.id });
		dispatch(sessionOpened(user));
	};

/** Opens the saved session from its offline copy, without waiting for the network. */
export const restoreSession = () => async dispatch => {
	// A keystore that can no longer be read means signing in again.
	const credentials = await readCredentials().catch(clearCredentials);
	if (!credentials) return dispatch(sessionEnded({ expired: false }));

	const copy = (await readOfflineCopy(credentials.userId)) ?? {};
	const entries = [
		{ endpointName: configApi.endpoints.getConfig.name, value: copy.config },
		{ endpointName: vehiclesApi.endpoints.getVehicles.name, value: copy.vehicles },
	];
	dispatch(api.util.upsertQueryEntries(entries.filter(entry => entry.value)));
	return dispatch(sessionOpened(copy.user ?? null));
};

/** Forgets the user on this device. Resolves to the credentials that were in use. */
export const endSession =
	({ expired }) =>
	async (dispatch, getState) => {
		const credentials = await readCredentials();
		if (!credentials) return null;
		await clearCredentials();
		// Several calls can meet their 401 together.
		if (selectSession(getState()).status === "signedOut") return credentials;
		dispatch(sessionEnded({ expired }));
		dispatch(api.util.resetApiState());
		await Promise.allSettled([
			clearOfflineCopy(credentials.userId),
			...[...endHandlers].map(async handler => handler()),
		]);
		return credentials;
	};

/** Signs out here at once. Telling the server may fail, as it does with no signal. */
export const signOut = () => async dispatch => {
	const credentials = await dispatch(endSession({ expired: false }));
	if (!credentials) return;
	await callApi({ ...post("/auth/sign-out"), token: credentials.token }).catch(() => {});
};
