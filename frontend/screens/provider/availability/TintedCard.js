import { View } from "react-native";
import { Card } from "../../../components";
import { radius, themedStyles } from "../../../theme";

/** A tint laid over the card colour. Straight on the warm page, green and grey look alike. */
export const TintedCard = props => {
	const styles = useStyles();
	return (
		<View style={styles.backing}>
			<Card {...props} />
		</View>
	);
};

const useStyles = themedStyles(({ colors, shadow }) => ({
	backing: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadow },
}));
