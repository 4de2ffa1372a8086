import { View } from "react-native";
import { Icon } from "../../../components";
import { themedStyles } from "../../../theme";

const SIZE = 264;
const RINGS = [SIZE, 196, 128];

// Each sits on a ring, at an angle in degrees clockwise from the right.
const NEIGHBOURS = [
	{ icon: "mechanic", tone: "amber", ring: SIZE, angle: 200 },
	{ icon: "fuel", tone: "green", ring: 196, angle: 312 },
	{ icon: "tyre", tone: "blue", ring: SIZE, angle: 24 },
];

const placeOn = ({ ring, angle }) => ({
	transform: [
		{ translateX: (ring / 2) * Math.cos((angle * Math.PI) / 180) },
		{ translateY: (ring / 2) * Math.sin((angle * Math.PI) / 180) },
	],
});

/** The logo inside the rings of a search, with help at hand around it. */
export const Beacon = ({ scale }) => {
	const styles = useStyles();
	return (
		<View
			aria-hidden
			style={[styles.beacon, { height: SIZE * scale, transform: [{ scale }] }]}
		>
			{RINGS.map(size => (
				<View key={size} style={[styles.ring, { width: size, height: size }]} />
			))}
			{NEIGHBOURS.map(neighbour => (
				<View key={neighbour.icon} style={[styles.neighbour, placeOn(neighbour)]}>
					<Icon name={neighbour.icon} tone={neighbour.tone} />
				</View>
			))}
			<View style={styles.logo}>
				<Icon name="towTruck" tone="onFill" size={46} />
			</View>
		</View>
	);
};

const useStyles = themedStyles(({ colors, tones, shadow }) => {
	const centred = { alignItems: "center", justifyContent: "center" };
	return {
		beacon: { ...centred, alignSelf: "center", width: SIZE },
		ring: {
			position: "absolute",
			borderRadius: SIZE / 2,
			borderWidth: 1,
			borderColor: tones.blue.edge,
			backgroundColor: tones.blue.tint,
			opacity: 0.7,
		},
		neighbour: {
			...centred,
			position: "absolute",
			width: 42,
			height: 42,
			borderRadius: 21,
			borderWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.card,
			boxShadow: shadow,
		},
		logo: {
			...centred,
			width: 80,
			height: 80,
			borderRadius: 26,
			backgroundColor: colors.fill,
			boxShadow: `0px 10px 24px -8px ${colors.fill}`,
		},
	};
});
