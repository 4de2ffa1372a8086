import { OPEN_STATUSES } from "@roadside/rules";

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

/** Open, and paid for or being charged. */
export const holdsMoney = request =>
	isOpen(request) &&
	(request.status !== "awaiting_payment" || request.paymentState === "processing");

/** The params that reopen Incident location on a request's incident. */
export const searchAgainFor = ({ incident }) => ({
	problemType: incident.problemType,
	note: incident.note,
	vehicleId: incident.vehicleId,
	incident,
});

/** A request in the shape that Incident location hands to Payment. */
export const orderOf = request => {
	const { id, incident, vehicle, provider, providerId, price, currency } = request;
	return {
		...searchAgainFor(request),
		requestId: id,
		vehicle,
		pin: { lat: incident.lat, lng: incident.lng },
		address: incident.address,
		provider: { ...provider, id: providerId, price, currency },
	};
};
