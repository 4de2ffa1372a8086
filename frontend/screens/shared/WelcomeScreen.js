import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner, Button, FormCard, Screen, Summary, Text } from "../../components";
import { useSession } from "../../hooks/useSession";
import { space } from "../../theme";
import { Beacon } from "./account/Beacon";

export const WelcomeScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { expired } = useSession();
	// On a short phone the two buttons must show without scrolling.
	const roomy = useWindowDimensions().height >= 760;

	return (
		<Screen>
			<View style={styles.hero}>
				<Beacon scale={roomy ? 1 : 0.72} />
				<Text center role="heading" variant="hero" style={styles.name}>
					{t("common.appName")}
				</Text>
				<Text center variant="input" tone="muted" style={styles.promise}>
					{t("account.welcome.promise")}
				</Text>
			</View>
			<FormCard>
				{expired && <Banner role="alert" message={t("account.welcome.expired")} />}
				{roomy && !expired && (
					<>
						<Summary
							icon="pin"
							title={t("account.welcome.nearby")}
							subtitle={t("account.welcome.nearbyHint")}
						/>
						<Summary
							icon="shield"
							tone="green"
							title={t("account.welcome.refund")}
							subtitle={t("account.welcome.refundHint")}
						/>
					</>
				)}
				<View style={styles.buttons}>
					<Button
						title={t("account.signUp.title")}
						onPress={() => navigation.navigate("SignUp")}
					/>
					<Button
						variant="secondary"
						title={t("account.signIn.title")}
						onPress={() => navigation.navigate("SignIn")}
					/>
				</View>
			</FormCard>
		</Screen>
	);
};

const styles = StyleSheet.create({
	hero: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingBottom: space.small,
	},
	name: { marginTop: space.gutter },
	promise: { maxWidth: 280 },
	buttons: { gap: space.small },
});
