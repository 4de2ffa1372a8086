import { useTranslation } from "react-i18next";
import { Banner, Button, RetryBanner, Text } from "../../../components";
import { useOffline } from "../../../hooks/useOffline";
import { formatMoney } from "../../../locales/format";
import { recheckConnection } from "../../../services/connectivity";

// Failures that leave the customer's money where it was, and have words of their own.
const EXPLAINED = ["payment_declined", "provider_unavailable", "lapsed", "not_taken"];

const Notice = ({ payment: { phase, error }, provider, onPay }) => {
	const { t } = useTranslation();
	const offline = useOffline();
	if (phase === "confirming") {
		return (
			<Banner
				role="status"
				aria-live="polite"
				icon={offline ? "offline" : "hourglass"}
				message={t(offline ? "payment.confirmingOffline" : "payment.confirmingHint")}
			/>
		);
	}
	if (offline) return <RetryBanner onRetry={recheckConnection} />;
	if (EXPLAINED.includes(error?.code)) {
		return (
			<Banner
				role="alert"
				aria-live="polite"
				icon="alert"
				tone={error.code === "payment_declined" ? "red" : "amber"}
				title={t(`payment.failed.${error.code}`)}
				message={t("payment.failedHint", {
					context: error.code,
					reason: error.message,
					provider: provider.businessName,
				})}
			/>
		);
	}
	if (error && error.code !== "price_changed")
		return <RetryBanner error={error} onRetry={onPay} />;
	return (
		<Text center variant="small" tone="muted">
			{t("payment.promise")}
		</Text>
	);
};

/** What has happened so far, over the one thing to do next. */
export const PaymentFooter = ({ payment, provider, onPay, onChooseAnother }) => {
	const { t } = useTranslation();
	const offline = useOffline();
	const { phase, price, error } = payment;
	const title =
		phase === "confirming"
			? t("payment.confirming")
			: t("payment.pay", { price: formatMoney(price, provider.currency) });

	return (
		<>
			<Notice {...{ payment, provider, onPay }} />
			{error?.code === "provider_unavailable" ? (
				<Button title={t("request.chooseAnother")} onPress={onChooseAnother} />
			) : (
				<Button
					icon="lock"
					title={title}
					loading={phase !== "idle"}
					disabled={offline && phase === "idle"}
					onPress={onPay}
				/>
			)}
		</>
	);
};
