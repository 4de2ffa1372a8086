import { useNavigation } from "@react-navigation/native";
import { canMove, unservedCause } from "@roadside/rules";
import { useTranslation } from "react-i18next";
import { Button, ErrorBanner, Text } from "../../../components";
import {
	useConfirmArrivalMutation,
	useGetIncidentRequestsQuery,
} from "../../../store/requests";
import { searchAgainFor } from "../orders";
import { CancelRequest } from "./CancelRequest";

const ConfirmArrival = ({ request }) => {
	const { t } = useTranslation();
	const [confirm, { isLoading, error }] = useConfirmArrivalMutation();
	const allowed = canMove("customer", request.status, "arrived");
	// The screen's own banner tells of an outage, and leaves when it ends.
	const refused = error?.retryable === false;
	return (
		<>
			{refused && <ErrorBanner error={error} />}
			{allowed && !refused && (
				<Text center variant="small" tone={error ? "amber" : "muted"} aria-live="polite">
					{t(error ? "request.arrived.unsent" : "request.arrived.hint")}
				</Text>
			)}
			<Button
				title={t("request.arrived.action")}
				disabled={!allowed}
				loading={isLoading}
				onPress={() => confirm({ requestId: request.id })}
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
			{!request.acceptedAt && <CancelRequest request={request} />}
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
