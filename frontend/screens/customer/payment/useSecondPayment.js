import { useState } from "react";
import { useGetCurrentRequestsQuery } from "../../../store/requests";
import { holdsMoney } from "../orders";

/**
 * Stands between Pay and a second payment for one vehicle. `guard(pay)` pays at once, or else
 * sets `earlier` to the request already paid for, until `payAnyway` or `close`.
 */
export const useSecondPayment = (vehicleId, ownRequestId) => {
	// Home keeps this list current, so reading it costs no call.
	const { data } = useGetCurrentRequestsQuery(undefined, {
		refetchOnMountOrArgChange: false,
	});
	const [held, setHeld] = useState(null);
	const [waivedId, setWaivedId] = useState(null);
	const earlier = data?.find(
		request =>
			holdsMoney(request) &&
			request.incident.vehicleId === vehicleId &&
			![ownRequestId, waivedId].includes(request.id),
	);

	return {
		earlier: held?.earlier,
		guard: pay => (earlier ? setHeld({ earlier, pay }) : pay()),
		close: () => setHeld(null),
		payAnyway: () => {
			setWaivedId(held.earlier.id);
			setHeld(null);
			held.pay();
		},
	};
};
