import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { formatMoney } from "../../../locales/format";

export const REFUND_LOOKS = {
	pending: { icon: "hourglass", tone: "amber" },
	succeeded: { icon: "refund", tone: "green" },
	unsure: { icon: "hourglass", tone: "amber" },
	unpaid: { icon: "card", tone: "muted" },
};

const stateOf = ({ refundState, cancelledAt, paymentState }) => {
	if (refundState || !cancelledAt) return refundState;
	return paymentState === "processing" ? "unsure" : "unpaid";
};

/** Where the money is. It says "refunded" only once the payment service has confirmed it. */
export const RefundRow = ({ request }) => {
	const { t } = useTranslation();
	const state = stateOf(request);
	if (!state) return null;
	const price = formatMoney(request.price, request.currency);
	return (
		<Banner
			{...REFUND_LOOKS[state]}
			title={t(`request.refund.${state}.title`, { price })}
			message={t(`request.refund.${state}.message`, { price })}
		/>
	);
};
