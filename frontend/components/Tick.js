import { View } from "react-native";
import { themedStyles } from "../theme";
import { Icon } from "./Icon";

/** The mark of a radio button, or of a checkbox when `square`. Its parent takes the press. */
export const Tick = ({ checked, square }) => {
	const styles = useStyles();
	return (
		<View style={[styles.tick, square && styles.square, checked && styles.checked]}>
			{checked && <Icon name="check" tone="onFill" size={15} />}
		</View>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	tick: {
		width: 22,
		height: 22,
		borderRadius: 11,
		borderWidth: 1.5,
		borderColor: colors.inputBorder,
		alignItems: "center",
		justifyContent: "center",
	},
	square: { borderRadius: 7 },
	checked: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
