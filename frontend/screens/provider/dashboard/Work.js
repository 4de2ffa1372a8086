import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components";
import { WorkCard } from "./WorkCard";

/** The job in hand and the requests that wait. Nothing when there are none. */
export const Work = ({ job, waiting }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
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
			{waiting?.length > 0 && (
				<Section title={t("provider.dashboard.waiting")}>{waiting.map(cardOf)}</Section>
			)}
		</>
	);
};
