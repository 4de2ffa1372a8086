import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import {
	abandonUnpaid,
	awaitOutcome,
	book,
	reportIncident,
	saveNote,
	startPayment,
} from "../store/payments";

// How long a call that got no answer, or a finished checkout, may take to show on the request.
const DOUBT_MS = 10_000;

/** Why a request that was waited for is not paid. Null if the customer just closed checkout. */
const failureOf = ({ status, paymentState, paymentError }, unanswered) => {
	if (status !== "awaiting_payment") return { code: "lapsed" };
	if (paymentState === "failed")
		return { code: "payment_declined", message: paymentError };
	return unanswered ? { code: "not_taken" } : null;
};

/**
 * Takes an order from Pay to paid. `phase` is "idle", "sending", "checkout" (with a
 * `checkoutUrl`) or "confirming", and `pay` does nothing unless it is "idle". Only the
 * server's word on the request leads to `onPaid(requestId)`.
 */
export const usePayment = (order, onPaid) => {
	const dispatch = useDispatch();
	const [state, setState] = useState({ phase: order.requestId ? "confirming" : "idle" });
	const [price, setPrice] = useState(order.provider.price);
	const [requestId, setRequestId] = useState(order.requestId);
	const incident = useRef(order.incident);
	const busy = useRef(Boolean(order.requestId));
	const life = useRef(null);
	const doubtEnds = useRef(0);

	const rest = error => {
		busy.current = false;
		setState({ phase: "idle", error });
	};

	const settle = (id, isSettled, unanswered) =>
		dispatch(awaitOutcome(id, isSettled, life.current.signal)).then(request => {
			if (!request) return;
			if (request.paymentState === "succeeded") {
				setState({ phase: "confirming" });
				onPaid(id);
				return;
			}
			if (request.status !== "awaiting_payment") setRequestId(undefined);
			rest(failureOf(request, unanswered));
		});

	const follow = (id, isSettled, { unanswered, checkoutUrl } = {}) => {
		setState(checkoutUrl ? { phase: "checkout", checkoutUrl } : { phase: "confirming" });
		return settle(id, isSettled, unanswered);
	};

	const doubtIsOver = () => Date.now() >= doubtEnds.current;

	const charge = async (id, choices) => {
		try {
			const { checkoutUrl } = await dispatch(startPayment({ requestId: id, ...choices }));
			doubtEnds.current = checkoutUrl ? Infinity : 0;
			const isSettled = ({ paymentState }) => paymentState === "failed" || doubtIsOver();
			return follow(id, isSettled, { checkoutUrl });
		} catch (error) {
			if (error.code === "wrong_status") return follow(id, () => true);
			if (error.status && error.status < 500) throw error;
			// The call may yet arrive, so a failure on the request may be an earlier attempt's.
			doubtEnds.current = Date.now() + DOUBT_MS;
			const isSettled = ({ paymentState }) =>
				paymentState === "checkout" || doubtIsOver();
			return follow(id, isSettled, { unanswered: true });
		}
	};

	const abandon = () => incident.current && dispatch(abandonUnpaid(incident.current.id));

	const bookProvider = async () => {
		const request = await dispatch(
			book({
				incidentId: incident.current.id,
				providerId: order.provider.id,
				quotedPrice: price,
			}),
		);
		// An order that came from an ended request holds the note of that time.
		incident.current = request.incident;
		setRequestId(request.id);
		return request.id;
	};

	const pay = async ({ note, ...choices }) => {
		if (busy.current) return;
		busy.current = true;
		setState({ phase: "sending" });
		try {
			incident.current ??= await dispatch(reportIncident(order, note));
			const id = requestId ?? (await bookProvider());
			incident.current = await dispatch(saveNote(incident.current, note));
			await (life.current.signal.aborted ? abandon() : charge(id, choices));
		} catch (error) {
			if (error.code === "price_changed") setPrice(error.price);
			rest(error);
		}
	};

	const resume = useEffectEvent(
		() => order.requestId && settle(order.requestId, () => true),
	);
	useEffect(() => {
		const controller = new AbortController();
		life.current = controller;
		resume();
		return () => controller.abort();
	}, []);

	return {
		...state,
		price,
		requestId,
		pay,
		abandon,
		clearError: () => rest(null),
		/** `finished` says that checkout reached its last page, rather than being closed. */
		closeCheckout: finished => {
			doubtEnds.current = Date.now() + (finished ? DOUBT_MS : 0);
			setState(now => (now.phase === "checkout" ? { phase: "confirming" } : now));
		},
	};
};
