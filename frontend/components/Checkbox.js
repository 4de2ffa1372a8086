import { StyleSheet } from "react-native";
import { space, TOUCH } from "../theme";
import { Text } from "./Text";
import { Tick } from "./Tick";
import { Touchable } from "./Touchable";

export const Checkbox = ({ label, value, onChange, disabled }) => (
	<Touchable
		role="checkbox"
		aria-checked={value}
		disabled={disabled}
		onPress={() => onChange(!value)}
		style={styles.row}
	>
		<Tick square checked={value} />
		<Text style={styles.label}>{label}</Text>
	</Touchable>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: space.gap, minHeight: TOUCH },
	label: { flex: 1 },
});
