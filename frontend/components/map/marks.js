import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { themedStyles, useTheme } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { PIN } from "./layOut";

/** Which marks are drawn over which. */
export const layerOf = ({ form, chosen }) => (form === "dot" ? 1 : chosen ? 3 : 2);
export const PIN_LAYER = 4;

/** Amber while its place is only a guess. */
export const PinMark = ({ rough }) => {
	const { colors } = useTheme();
	return (
		<Svg {...PIN} viewBox="0 0 36 46">
			<Path
				d="M18 44.5C14.5 37 2 30 2 18a16 16 0 0 1 32 0c0 12-12.5 19-16 26.5Z"
				fill={rough ? colors.map.guess : colors.fill}
				stroke={colors.onFill}
				strokeWidth={2.5}
				strokeLinejoin="round"
			/>
			<Circle cx={18} cy={18} r={6} fill={colors.onFill} />
		</Svg>
	);
};

/** A marker in the `form` that `layOut` gave it. Its size is fixed, as that layout assumes. */
export const MarkerMark = ({ form, label, icon, chosen, faded }) => {
	const styles = useStyles();
	if (form === "dot")
		return <View style={[styles.dot, (chosen || icon) && styles.inked]} />;
	if (form === "badge") {
		return (
			<View style={styles.badge}>
				<Icon name={icon} tone="card" size={18} />
			</View>
		);
	}
	return (
		<View style={[styles.tag, chosen && styles.chosen]}>
			<Text
				variant="strong"
				allowFontScaling={false}
				numberOfLines={1}
				tone={chosen ? "card" : faded ? "muted" : "text"}
				style={[styles.price, faded && styles.faded]}
			>
				{label}
			</Text>
		</View>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	dot: {
		width: 12,
		height: 12,
		borderRadius: 6,
		borderWidth: 2,
		borderColor: colors.map.tag,
		backgroundColor: colors.blue,
	},
	inked: { backgroundColor: colors.text },
	badge: {
		width: 34,
		height: 34,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 17,
		borderWidth: 2,
		borderColor: colors.card,
		backgroundColor: colors.text,
	},
	tag: {
		height: 26,
		justifyContent: "center",
		paddingHorizontal: 9,
		borderRadius: 13,
		borderWidth: 1,
		borderColor: colors.map.tagEdge,
		backgroundColor: colors.map.tag,
	},
	chosen: { borderColor: colors.text, backgroundColor: colors.text },
	price: { fontSize: 12.5, lineHeight: 16 },
	faded: { textDecorationLine: "line-through" },
}));
