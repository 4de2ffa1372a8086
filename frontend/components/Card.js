import { View } from "react-native";
import { radius, space, themedStyles, useTheme } from "../theme";
import { Touchable } from "./Touchable";

/** Tappable when given `onPress`, tinted when given a `tone`, outlined when `chosen`. */
export const Card = ({ tone, chosen, style, ...rest }) => {
	const styles = useStyles();
	const { tones } = useTheme();
	const Frame = rest.onPress ? Touchable : View;
	const tinted = tone && {
		backgroundColor: tones[tone].wash,
		borderColor: tones[tone].edge,
	};
	return (
		<Frame
			style={[styles.card, tinted || styles.raised, chosen && styles.chosen, style]}
			{...rest}
		/>
	);
};

const useStyles = themedStyles(({ colors, shadow }) => ({
	card: {
		gap: space.gap,
		padding: space.gutter,
		borderRadius: radius.card,
		borderWidth: 1,
	},
	raised: { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadow },
	// The ring is a shadow, so that choosing a card does not shift what is in it.
	chosen: {
		borderColor: colors.fill,
		boxShadow: `0px 0px 0px 1px ${colors.fill}, ${shadow}`,
	},
}));
