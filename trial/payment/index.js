import { createFaults } from "../faults.js";
import { paymentApi } from "./api.js";
import { openBank } from "./bank.js";
import { checkoutRouter } from "./checkout.js";
import { PAYMENT_FAULTS } from "./faults.js";
import { MERCHANT_ID, paymentBody, refundBody } from "./shapes.js";
import { openWebhooks } from "./webhooks.js";

/** A payment service that takes no money. `checkoutBase` is where `checkout` is mounted. */
export const openPaymentStandIn = ({ dataDir, keys, checkoutBase, webhookUrls }) => {
	const faults = createFaults(PAYMENT_FAULTS);
	const webhooks = openWebhooks({
		dataDir,
		faults,
		key: keys.webhook,
		urls: webhookUrls,
	});

	const describe = (payment, { isNew = false } = {}) =>
		paymentBody(payment, {
			link: `${checkoutBase}/payment_link/${MERCHANT_ID}/${payment.id}`,
			isNew,
			refunds: bank.refundsOf(payment),
		});
	const announce = (kind, record) =>
		webhooks.send(kind, kind === "payment" ? describe(record) : refundBody(record));
	const bank = openBank({ dataDir, faults, announce });

	return {
		api: paymentApi({ bank, faults, apiKey: keys.api, describe }),
		checkout: checkoutRouter(bank),
		handle: {
			setFaults: chosen => {
				const current = faults.set(chosen);
				webhooks.release();
				return current;
			},
			/** One `{ requestId, charged, refunded }` per attempt, oldest first. */
			ledger: bank.ledger,
			/** Each attempt in full: `{ id, requestId, status, amount, ... }`. */
			list: bank.list,
			/** As the checkout page's buttons do. Takes a payment id or its checkout address. */
			checkOut: (payment, outcome = "approve") =>
				bank.checkOut(payment.split("/").at(-1), outcome),
			faultsStruck: () => ({ ...faults.struck }),
			webhooksWaiting: webhooks.waiting,
		},
		close: () => {
			bank.close();
			webhooks.close();
		},
	};
};
