import { StyleSheet, View } from "react-native";
import { space } from "../theme";
import { Text } from "./Text";

export const Section = ({ title, children }) => (
	<View style={styles.section}>
		<Text role="heading" aria-level={2} variant="label" tone="muted">
			{title}
		</Text>
		{children}
	</View>
);

const styles = StyleSheet.create({
	section: { gap: space.gap, marginTop: space.gap },
});
