import { callApi } from "../services/http";
import { api } from "./api";
import { requestsApi } from "./requests";

const { createIncident, editIncidentNote, createRequest, payRequest, cancelRequest } =
	requestsApi.endpoints;

const LOOK_AGAIN_MS = 1000;

const send = (endpoint, argument) => dispatch =>
	dispatch(endpoint.initiate(argument, { track: false })).unwrap();

export const reportIncident = ({ vehicleId, problemType, pin: { lat, lng } }, note) =>
	send(createIncident, { vehicleId, problemType, lat, lng, note });

/** Brings the note of the `saved` incident up to date, and gives the incident. */
export const saveNote = (saved, note) => {
	const unchanged = (saved.note ?? "") === (note ?? "");
	return unchanged
		? () => saved
		: send(editIncidentNote, { id: saved.id, note: note ?? "" });
};

export const book = booking => send(createRequest, booking);

export const startPayment = choices => send(payRequest, choices);

/**
 * Reads the request until it has left `awaiting_payment`, or `isSettled(request)` while no
 * charge is under way. It goes round the cache, where an earlier attempt's failure could pass
 * for this one's. Resolves to null if `signal` aborts.
 */
export const awaitOutcome = (requestId, isSettled, signal) => async dispatch => {
	while (!signal.aborted) {
		const request = await callApi({ url: `/requests/${requestId}` }).catch(() => null);
		const known =
			request &&
			(request.status !== "awaiting_payment" ||
				(request.paymentState !== "processing" && isSettled(request)));
		if (known && !signal.aborted) {
			dispatch(
				api.util.upsertQueryEntries([
					{ endpointName: "getRequest", arg: requestId, value: request },
				]),
			);
			dispatch(api.util.invalidateTags(["Requests", "Me"]));
			return request;
		}
		await new Promise(resolve => setTimeout(resolve, LOOK_AGAIN_MS));
	}
	return null;
};

/**
 * Cancels the incident's unpaid request, which would otherwise hold its vehicle. If that
 * fails, the server cancels it after 15 minutes.
 */
export const abandonUnpaid = incidentId => dispatch =>
	callApi({ url: "/requests", params: { incidentId, open: true } })
		.then(({ items: [open] }) => {
			const idle =
				open?.status === "awaiting_payment" && open.paymentState !== "processing";
			return idle && dispatch(send(cancelRequest, { requestId: open.id }));
		})
		.catch(() => {});
