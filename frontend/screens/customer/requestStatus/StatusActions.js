import { useNavigation } from "@react-navigation/native";
import { canMove, unservedCause } from "@roadside/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, ErrorBanner, Text } from "../../../components";
import { formatMoney } from "../../../locales/format";
import {
	useCancelRequestMutation,
	useConfirmArrivalMutation,
	useGetIncidentRequestsQuery,
} from "../../../store/requests";
import { searchAgainFor } from "../orders";

const Cancel = ({ request }) => {
	const { t } = useTranslation();
	const [asking, setAsking] = useState(false);
	const [cancel, { isLoading, error, reset }] = useCancelRequestMutation();
	const close = () => {
		setAsking(false);
		reset();
	};
	return (
		<>
			<Button
				variant="quiet"
				title={t("request.cancel.action")}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				danger
				visible={asking}
				title={t("request.cancel.title")}
				message={t(request.paidAt ? "request.cancel.paid" : "request.cancel.unpaid", {
					price: formatMoney(request.price, request.currency),
				})}
				confirmTitle={t("request.cancel.confirm")}
				cancelTitle={t("request.cancel.keep")}
				loading={isLoading}
				error={error}
				onConfirm={() => cancel({ requestId: request.id })}
				onCancel={close}
			/>
		</>
	);
};

const ConfirmArrival = ({ request }) => {
	const { t } = useTranslation();
	const [confirm, { isLoading, error }] = useConfirmArrivalMutation();
	const allowed = canMove("customer", request.status, "arrived");
	const send = () => confirm({ requestId: request.id });
	return (
		<>
			<ErrorBanner error={error} onRetry={send} />
			{allowed && !error && (
				<Text center variant="small" tone="muted">
					{t("request.arrived.hint")}
				</Text>
			)}
			<Button
				title={t("request.arrived.action")}
				disabled={!allowed}
				loading={isLoading}
				onPress={send}
			/>
		</>
	);
};

/** Leads on to the request that has taken this one's place, if there is one. */
const ChooseAnother = ({ request }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { currentData: others } = useGetIncidentRequestsQuery(request.incidentId);
	const successor = others?.find(
		other => other.id !== request.id && other.paidAt && !unservedCause(other),
	);
	return successor ? (
		<Button
			variant="secondary"
			title={t("request.openSuccessor", { provider: successor.provider.businessName })}
			onPress={() => navigation.setParams({ requestId: successor.id })}
		/>
	) : (
		<Button
			icon="search"
			title={t("request.chooseAnother")}
			onPress={() => navigation.navigate("IncidentLocation", searchAgainFor(request))}
		/>
	);
};

/** What the customer can do next. */
export const StatusActions = ({ request }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id: requestId, status } = request;
	if (unservedCause(request)) return <ChooseAnother request={request} />;
	if (status === "completed" && !request.rating) {
		return (
			<Button
				icon="star"
				title={t("request.rate")}
				onPress={() => navigation.navigate("RateJob", { requestId })}
			/>
		);
	}
	if (request.arrivedAt) {
		return (
			<Button
				variant="secondary"
				title={t("request.home")}
				onPress={() => navigation.popTo("Home")}
			/>
		);
	}
	// Cancel sits above, so that an acceptance moves no other button under the finger.
	return (
		<>
			{canMove("customer", status, "cancelled") && <Cancel request={request} />}
			{request.paidAt && <ConfirmArrival request={request} />}
			{!request.paidAt && request.paymentState !== "processing" && (
				<Button
					title={t("request.continuePayment")}
					onPress={() => navigation.replace("Payment", { requestId })}
				/>
			)}
		</>
	);
};
