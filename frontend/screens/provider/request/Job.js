import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import {
	Button,
	Card,
	ErrorBanner,
	QueryBanner,
	Screen,
	StatusChip,
	Summary,
} from "../../../components";
import { formatMoney, formatTime } from "../../../locales/format";
import { useCompleteRequestMutation } from "../../../store/requests";
import { CallButton } from "../../shared/CallButton";
import { CaseNotice } from "../../shared/CaseNotice";
import { ReportProblem } from "../../shared/ReportProblem";
import { HeartbeatTrouble } from "../availability/HeartbeatTrouble";
import { NavigateButton } from "./NavigateButton";
import { PlaceCard } from "./PlaceCard";
import { RequestSummary } from "./RequestSummary";
import { VehicleFacts } from "./VehicleFacts";

const STAGES = {
	accepted: { icon: "hourglass", tone: "amber" },
	arrived: { icon: "checkCircle", tone: "green" },
};

/** The screen of the job in hand. Only the customer's word on arrival lets it be completed. */
export const Job = ({ request, query }) => {
	const { t } = useTranslation();
	const [complete, completing] = useCompleteRequestMutation();
	const { status, customer, incident } = request;
	const words = {
		name: customer.firstName,
		net: formatMoney(request.providerNet, request.currency),
	};

	return (
		<Screen
			title={t("provider.job.title")}
			subtitle={t(`common.problem.${incident.problemType}`)}
			actions={<StatusChip status={status} />}
			onRefresh={query.refetch}
			footer={
				<>
					<ErrorBanner error={completing.error} />
					<View accessible aria-live="polite">
						<Summary
							{...STAGES[status]}
							size={40}
							title={t(`provider.job.${status}.title`, words)}
							subtitle={t(`provider.job.${status}.hint`, words)}
						/>
					</View>
					<Button
						title={t("provider.job.complete")}
						disabled={status !== "arrived"}
						loading={completing.isLoading}
						onPress={() => complete({ requestId: request.id })}
					/>
				</>
			}
		>
			{!completing.error && <QueryBanner query={query} />}
			<HeartbeatTrouble />
			<CaseNotice request={request} />
			<PlaceCard request={request} action={<NavigateButton point={incident} />} />
			<Card>
				<Summary
					icon="person"
					tone="muted"
					title={customer.firstName}
					subtitle={customer.phone}
					end={<CallButton name={customer.firstName} phone={customer.phone} />}
				/>
				<Divider />
				<VehicleFacts request={request} />
				<Divider />
				<RequestSummary
					request={request}
					subtitle={t("provider.job.since", { time: formatTime(request.acceptedAt) })}
				/>
			</Card>
			<ReportProblem request={request} />
		</Screen>
	);
};
