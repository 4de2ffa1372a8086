import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import {
	Button,
	Card,
	Chip,
	IconButton,
	Row,
	STATUS_EMBLEMS,
	Summary,
} from "../../../components";
import { formatMoney } from "../../../locales/format";
import { space } from "../../../theme";
import { searchAgainFor } from "../orders";
import { REFUND_LOOKS } from "../requestStatus/RefundRow";
import { situationOf, situationWords } from "../requestStatus/situation";
import { useDismissal } from "./useDismissal";

/** How a request ended, and what is left to do: find other help, or rate the job. */
export const EndedRequestCard = ({ request }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id: requestId, refundState, price, currency } = request;
	const { hidden, dismiss } = useDismissal(requestId);
	if (hidden) return null;

	const status = situationOf(request);
	const { title, message } = situationWords(request, status);
	return (
		<Card>
			<Summary
				{...STATUS_EMBLEMS[status]}
				title={title}
				subtitle={message}
				end={
					<IconButton
						variant="bare"
						icon="close"
						tone="muted"
						label={t("home.dismiss")}
						onPress={dismiss}
					/>
				}
			>
				{refundState && (
					<Row style={{ marginTop: space.tight }}>
						<Chip
							{...REFUND_LOOKS[refundState]}
							title={t(`request.refund.${refundState}.title`, {
								price: formatMoney(price, currency),
							})}
						/>
					</Row>
				)}
			</Summary>
			{status === "completed" ? (
				<Button
					variant="secondary"
					icon="star"
					title={t("request.rate")}
					onPress={() => navigation.navigate("RateJob", { requestId })}
				/>
			) : (
				<Button
					icon="search"
					title={t("request.chooseAnother")}
					onPress={() => navigation.navigate("IncidentLocation", searchAgainFor(request))}
				/>
			)}
		</Card>
	);
};
