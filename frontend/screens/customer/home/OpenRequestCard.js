import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ChoiceRow, PROBLEM_EMBLEMS, Row, StatusChip } from "../../../components";
import { space } from "../../../theme";

export const OpenRequestCard = ({ request: { incident, provider, status }, onPress }) => {
	const { t } = useTranslation();
	return (
		<ChoiceRow
			chosen
			{...PROBLEM_EMBLEMS[incident.problemType]}
			title={t("home.open")}
			subtitle={`${t(`common.problem.${incident.problemType}`)} · ${provider.businessName}`}
			onPress={onPress}
		>
			<Row style={styles.status}>
				<StatusChip status={status} />
			</Row>
		</ChoiceRow>
	);
};

const styles = StyleSheet.create({
	status: { marginTop: space.tight },
});
