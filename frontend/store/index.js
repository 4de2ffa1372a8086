import { combineSlices, configureStore, createSelector } from "@reduxjs/toolkit";
import { onDeadToken } from "../services/http";
import { saveOfflineCopy } from "../services/offlineCopy";
import { api } from "./api";
import { configApi } from "./config";
import { connectionSlice, followDevice } from "./connection";
import { pushSlice } from "./push";
import { serverClockSlice } from "./serverClock";
import { endSession, restoreSession, sessionEnded, sessionSlice } from "./session";
import { vehiclesApi } from "./vehicles";
import { whereaboutsSlice } from "./whereabouts";

const slices = combineSlices(
	api,
	connectionSlice,
	pushSlice,
	whereaboutsSlice,
	serverClockSlice,
	sessionSlice,
);

// Every slice but these two starts afresh when a session ends; the API's is reset next.
const reducer = (state, action) =>
	slices(
		sessionEnded.match(action) ? { api: state.api, connection: state.connection } : state,
		action,
	);

const selectOfflineCopy = createSelector(
	state => state.session.user,
	state => vehiclesApi.endpoints.getVehicles.select()(state).data,
	state => configApi.endpoints.getConfig.select()(state).data,
	(user, vehicles, config) => ({ user, vehicles, config }),
);

const keepOfflineCopy = store => next => action => {
	const before = selectOfflineCopy(store.getState());
	const result = next(action);
	const copy = selectOfflineCopy(store.getState());
	// A reset empties the cache as the app closes, and the copy must outlive that.
	const changed = copy !== before && !api.util.resetApiState.match(action);
	if (copy.user && changed) saveOfflineCopy(copy);
	return result;
};

export const createStore = () =>
	configureStore({
		reducer,
		// These two development checks walk the whole state on every action, long lists included.
		middleware: defaults =>
			defaults({ immutableCheck: false, serializableCheck: false }).concat(
				api.middleware,
				keepOfflineCopy,
			),
	});

/** Restores the session and follows the device and the server. Returns the way to stop. */
export const startStore = ({ dispatch }) => {
	const stops = [
		dispatch(followDevice()),
		onDeadToken(() => dispatch(endSession({ expired: true }))),
		() => dispatch(api.util.resetApiState()),
	];
	dispatch(restoreSession());
	return () => stops.forEach(stop => stop());
};
