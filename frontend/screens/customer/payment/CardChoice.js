import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox, ChoiceField, Field, Summary } from "../../../components";
import { space } from "../../../theme";

/** The remembered card or another, and consent to remember a new one. */
export const CardChoice = ({ remembered, newCard, rememberCard, onChange }) => {
	const { t } = useTranslation();
	const options = remembered && [
		{
			value: "remembered",
			icon: "card",
			title: remembered.last4
				? t("payment.cardEnding", remembered)
				: t("payment.rememberedCard"),
		},
		{ value: "new", icon: "add", title: t("payment.anotherCard") },
	];
	return (
		<View style={styles.choice}>
			{options ? (
				<ChoiceField
					label={t("payment.payWith")}
					options={options}
					value={newCard ? "new" : "remembered"}
					onChange={choice => onChange("newCard", choice === "new")}
				/>
			) : (
				<Field label={t("payment.payWith")}>
					<Summary
						icon="card"
						title={t("payment.card")}
						subtitle={t("payment.cardHint")}
					/>
				</Field>
			)}
			{newCard && (
				<Checkbox
					label={t(remembered ? "payment.rememberInstead" : "payment.remember")}
					value={rememberCard}
					onChange={value => onChange("rememberCard", value)}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	choice: { gap: space.tight },
});
