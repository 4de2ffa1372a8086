import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState, Placeholders, Section } from "../../../components";
import { NotificationBanner } from "../../shared/NotificationBanner";
import { WorkCard } from "./WorkCard";

/** The job in hand and the requests that wait, or else what would bring some. */
export const Work = ({ profile, job, waiting, requestsQuery }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!waiting) return requestsQuery.error ? null : <Placeholders count={1} />;

	const approved = profile.status === "approved";
	const mood = profile.available ? "listening" : "resting";
	const cardOf = request => (
		<WorkCard
			key={request.id}
			request={request}
			onPress={() => navigation.navigate("RequestDetail", { requestId: request.id })}
		/>
	);

	return (
		<>
			{job && <Section title={t("provider.dashboard.current")}>{cardOf(job)}</Section>}
			{waiting.length > 0 && (
				<Section title={t("provider.dashboard.waiting")}>{waiting.map(cardOf)}</Section>
			)}
			{approved && <NotificationBanner />}
			{approved && !job && waiting.length === 0 && (
				<Section title={t("provider.dashboard.requests")}>
					<EmptyState
						icon={profile.available ? "bell" : "moon"}
						tone="muted"
						title={t(`provider.dashboard.${mood}.title`)}
						hint={t(`provider.dashboard.${mood}.hint`)}
					/>
				</Section>
			)}
		</>
	);
};
