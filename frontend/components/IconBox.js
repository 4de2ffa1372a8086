import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme";
import { Icon } from "./Icon";

export const IconBox = ({ icon, tone = "blue", size = 52, round }) => {
	const { tint, edge } = useTheme().tones[tone];
	const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.31) };
	return (
		<View style={[styles.box, shape, { backgroundColor: tint, borderColor: edge }]}>
			<Icon name={icon} tone={tone} size={Math.round(size / 2)} />
		</View>
	);
};

const styles = StyleSheet.create({
	box: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
